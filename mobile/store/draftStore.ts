import { create } from 'zustand';
import { savedStore } from './savedStore';
import { useSessionStore } from './sessionStore';

export interface Drafts {
  drafts: Partial<Record<string, object>>;
}

/** What residents have typed and not sent. It survives a restart. */
export const useSavedDrafts = savedStore<Drafts>('drafts', { drafts: {} });

/** What staff have typed and not saved. Like all staff data it never reaches the disk. */
export const useUnsavedDrafts = create<Drafts>(() => ({ drafts: {} }));

// An expired session keeps them, for the same person to sign in again and carry on.
let author: string | undefined;
useSessionStore.subscribe(({ session, expired }) => {
  if (expired || session?.user.id === author) return;
  author = session?.user.id;
  useUnsavedDrafts.setState({ drafts: {} });
});
