import type { Note, Topic } from '@belfry/core/notifications/api';
import type { Reminder } from '@belfry/core/notifications/reminders';

export type NotifyPermission = 'granted' | 'denied' | 'unasked';

export type Tap = Pick<Note, 'id' | 'link'>;

/** The device's own notifications. */
export interface Notifier {
  /** True in a browser: notifications show only while the page is open, and in the page they need no permission. */
  inPage: boolean;
  readPermission(): Promise<NotifyPermission>;
  /** Shows the system's question, unless it has been answered for good. */
  askPermission(): Promise<unknown>;
  display(note: Note): Promise<void>;
  scheduled(): Promise<Reminder[]>;
  /** Replaces the reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports taps, the one that started the app included, perhaps twice. Returns how to stop. */
  onTap(listener: (tap: Tap) => void): () => void;
}

/** How the app takes part in push. The server decides who gets what. */
export interface PushGateway {
  register(token: string, topics: readonly Topic[]): Promise<unknown>;
  setTopics(topics: readonly Topic[]): Promise<unknown>;
  unregister(): Promise<unknown>;
  /** For staff. */
  send(
    topic: Topic,
    title: string,
    body: string,
    options?: { endsAt?: string | null; idempotencyKey?: string },
  ): Promise<unknown>;
}

/** Starts showing the pushes that come, and gives the device's token now and whenever it changes. Returns how to stop. */
export type ReceivePush = (onToken: (token: string) => void) => () => void;
