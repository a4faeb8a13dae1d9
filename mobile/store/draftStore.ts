import { create } from 'zustand';
import { savedStore } from './savedStore';
import { useSessionStore } from './sessionStore';

interface Drafts {
  drafts: Partial<Record<string, object>>;
}

/** What residents have typed and not sent. It survives a restart. */
export const useSavedDrafts = savedStore<Drafts>('drafts', { drafts: {} });

/** What staff have typed and not saved. Like all staff data it never reaches the disk. */
export const useUnsavedDrafts = create<Drafts>(() => ({ drafts: {} }));

export interface DraftPlace {
  key: string;
  /** Survives a restart. Never for staff's forms. */
  saved?: boolean;
}

export const draftStoreOf = (saved?: boolean): typeof useUnsavedDrafts =>
  saved ? useSavedDrafts : useUnsavedDrafts;

export const readDraft = ({ key, saved }: DraftPlace): object | undefined =>
  draftStoreOf(saved).getState().drafts[key];

export const writeDraft = ({ key, saved }: DraftPlace, values: object | undefined): void =>
  void draftStoreOf(saved).setState(({ drafts }) => ({ drafts: { ...drafts, [key]: values } }));

// An expired session keeps them, for the same person to sign in again and carry on.
let author = useSessionStore.getState().session?.user.id;
useSessionStore.subscribe(({ session, expired }) => {
  if (expired || session?.user.id === author) return;
  author = session?.user.id;
  useUnsavedDrafts.setState({ drafts: {} });
});
