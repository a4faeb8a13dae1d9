import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import { useShallow } from 'zustand/react/shallow';
import { useSavedDrafts } from '@/store/draftStore';
import { savedStore } from '@/store/savedStore';
import { unshelve } from '../files/fileShelf';
import type { Attachment } from './attachments';

/** A create that the server has not acknowledged. It is plain data, so the queue needs no feature's code. */
export interface QueuedItem {
  /** Its Idempotency-Key. */
  id: string;
  feature: FeatureKey;
  title: string;
  createdAt: string;
  path: string;
  body: object;
  /** Each file goes to `path` first; the body's `field` then lists the ids that they got. */
  upload?: { path: string; field: string; files: readonly Attachment[] };
  uploadedIds: readonly string[];
  /** The form that it came from, and what that held. */
  form: { href: string; draftKey: string; values?: object };
  /** A refused item moves again only when its sender asks. */
  state: 'waiting' | 'refused';
  reason?: string;
  /** How often the server has put it off, and until when, in milliseconds. */
  putOff?: { times: number; until: number };
}

const useOutboxStore = savedStore<{ items: QueuedItem[] }>('outbox', { items: [] });

export const queuedItems = (): QueuedItem[] => useOutboxStore.getState().items;

export const useQueued = (feature: FeatureKey): QueuedItem[] =>
  useOutboxStore(useShallow(({ items }) => items.filter((item) => item.feature === feature)));

const without = (id: string): QueuedItem[] => queuedItems().filter((item) => item.id !== id);

/** Resolves once the item is on the disk. */
export const addItem = async (item: QueuedItem): Promise<void> =>
  useOutboxStore.setState({ items: [...without(item.id), item] });

export const changeItem = (id: string, change: Partial<QueuedItem>): void =>
  void useOutboxStore.setState({
    items: queuedItems().map((item) => (item.id === id ? { ...item, ...change } : item)),
  });

/** Deletes the files that neither the queue nor a draft refers to. One that resists is tried again at the next start. */
export function sweepFiles(): Promise<void> {
  const inUse = (): string => JSON.stringify([queuedItems(), useSavedDrafts.getState().drafts]);
  return unshelve((key) => !inUse().includes(key)).catch(() => undefined);
}

export function removeItem(id: string): void {
  useOutboxStore.setState({ items: without(id) });
  void sweepFiles();
}

/** For "Erase my data": forgets what waits, every draft, and their files. */
export function eraseUnsent(): Promise<void> {
  useOutboxStore.setState({ items: [] });
  useSavedDrafts.setState({ drafts: {} });
  return sweepFiles();
}
