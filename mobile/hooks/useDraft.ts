import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSavedDrafts, useUnsavedDrafts } from '@/store/draftStore';

export interface DraftPlace {
  key: string;
  /** Survives a restart. For residents' forms only. */
  saved?: boolean;
}

const storeOf = (saved?: boolean): typeof useUnsavedDrafts => (saved ? useSavedDrafts : useUnsavedDrafts);

export const readDraft = ({ key, saved }: DraftPlace): object | undefined =>
  storeOf(saved).getState().drafts[key];

export const writeDraft = ({ key, saved }: DraftPlace, values: object | undefined): void =>
  void storeOf(saved).setState(({ drafts }) => ({ drafts: { ...drafts, [key]: values } }));

/** Keeps what is typed in a form, so that leaving it loses nothing. True while there is such a draft. */
export function useDraft<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  place: DraftPlace | undefined,
): boolean {
  const { key, saved } = place ?? {};
  useEffect(() => {
    if (key === undefined) return;
    return subscribe({
      formState: { values: true },
      // A change without a field's name is a reset.
      callback: ({ values, name }) => name && writeDraft({ key, saved }, structuredClone(values)),
    });
  }, [subscribe, key, saved]);
  return storeOf(saved)(({ drafts }) => key !== undefined && drafts[key] !== undefined);
}
