import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { newUuid } from '@/services/uuid';
import { draftStoreOf, readDraft, writeDraft, type DraftPlace } from '@/store/draftStore';

/** A form's draft carries the key to send it with, so that the server takes it once from whichever form it is sent. */
export function openDraft(place: DraftPlace | undefined): { values: object; idempotencyKey?: string } {
  const { idempotencyKey, ...values }: { idempotencyKey?: string } = (place && readDraft(place)) ?? {};
  return { values, idempotencyKey };
}

interface FormDraft {
  exists: boolean;
  /** That of what the form holds. None until something is typed. */
  idempotencyKey(): string | undefined;
  clear(): void;
}

/** Keeps what is typed in a form, so that leaving it loses nothing. */
export function useDraft<Values extends FieldValues>(
  { subscribe, reset }: Pick<UseFormReturn<Values>, 'subscribe' | 'reset'>,
  place: DraftPlace | undefined,
): FormDraft {
  const { key, saved } = place ?? {};
  const shown = useRef(openDraft(place).idempotencyKey);

  useEffect(() => {
    if (key === undefined) return;
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        // A change without a field's name is a reset.
        if (!name) return;
        shown.current = newUuid();
        writeDraft({ key, saved }, { ...structuredClone(values), idempotencyKey: shown.current });
      },
    });
  }, [subscribe, key, saved]);

  // The same form can be open twice, in the stack or in two tabs. One that lagged would write over the other's text.
  useEffect(() => {
    if (key === undefined) return;
    return draftStoreOf(saved).subscribe(() => {
      const { values, idempotencyKey } = openDraft({ key, saved });
      if (!idempotencyKey || idempotencyKey === shown.current) return;
      shown.current = idempotencyKey;
      reset(values as Values, { keepDefaultValues: true });
    });
  }, [reset, key, saved]);

  return {
    exists: draftStoreOf(saved)(({ drafts }) => key !== undefined && drafts[key] !== undefined),
    idempotencyKey: () => shown.current,
    clear() {
      shown.current = undefined;
      if (place) writeDraft(place, undefined);
    },
  };
}
