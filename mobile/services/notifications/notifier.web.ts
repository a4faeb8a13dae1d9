import type { Note } from '@belfry/core/notifications/api';
import type { Reminder } from '@belfry/core/notifications/reminders';
import { useNoteInPage } from '@/store/noteStore';
import type { Notifier, Tap } from './types';

/** A long timer stands still while the computer sleeps, so the clock is read again this often. */
const CHECK_EVERY = 10_000;

const permissions = { granted: 'granted', denied: 'denied', default: 'unasked' } as const;
const hasSystemNotifications = 'Notification' in window;
const reminders = new Map<string, Reminder>();
let tapListener: ((tap: Tap) => void) | undefined;
let timer: ReturnType<typeof setInterval> | undefined;

function showOutsidePage(note: Note): void {
  try {
    new Notification(note.title, { body: note.body, tag: note.id }).onclick = () => {
      window.focus();
      tapListener?.(note);
    };
  } catch {
    // Browsers on phones let only a service worker do this. The page still shows it.
  }
}

async function display(note: Note): Promise<void> {
  useNoteInPage.setState({ note });
  if (document.hidden) showOutsidePage(note);
}

function showDueReminders(): void {
  for (const reminder of reminders.values()) {
    if (reminder.at > Date.now()) continue;
    reminders.delete(reminder.id);
    void display(reminder);
  }
}

/** A browser cannot wake a closed page, so its reminders fire only while the app is open in a tab. */
export const notifier: Notifier = {
  inPage: true,
  readPermission: async () => (hasSystemNotifications ? permissions[Notification.permission] : 'denied'),
  askPermission: async () => hasSystemNotifications && Notification.requestPermission(),
  display,
  scheduled: async () => [...reminders.values()],
  async schedule(reminder) {
    reminders.set(reminder.id, reminder);
    timer ??= setInterval(showDueReminders, CHECK_EVERY);
  },
  cancel: async (id) => void reminders.delete(id),
  onTap(listener) {
    tapListener = listener;
    return () => void (tapListener = undefined);
  },
};
