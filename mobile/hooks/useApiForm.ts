import { fieldErrors } from '@belfry/core/validation/issues';
import { useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { commonStrings } from '@/constants/strings';
import { toApiError } from '@/services/apiError';
import { refreshAll } from '@/services/queryClient';
import { newUuid } from '@/services/uuid';
import type { DraftPlace } from '@/store/draftStore';
import { currentLanguage } from '@/store/languageStore';
import { openDraft, useDraft } from './useDraft';
import { useKeepOpen } from './useKeepOpen';

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<Values, unknown, unknown> {
  submit(): void;
  sending: boolean;
  /** Why the last try failed. What concerns one field also shows beside it. */
  problem: string | null;
  hasDraft: boolean;
  discardDraft(): void;
}

/** The form of a request's schema. */
export type FormOf<Schema extends z.ZodType<unknown, FieldValues>> = ApiForm<z.input<Schema>>;

interface FormOptions<Schema extends z.ZodType<unknown, FieldValues>> {
  /** The endpoint's own, so that the form refuses what the server would, in the same words. */
  schema: Schema;
  initial: DefaultValues<z.input<Schema>>;
  /** Pass `idempotencyKey` on: it stays the same while the same values are tried again. */
  onSubmit(values: z.output<Schema>, idempotencyKey: string): Promise<unknown>;
  draft?: DraftPlace;
}

export function useApiForm<Schema extends z.ZodType<unknown, FieldValues>>(
  options: FormOptions<Schema>,
): FormOf<Schema> {
  type Values = z.input<Schema>;
  const { schema, initial, onSubmit } = options;
  const form = useForm<Values, unknown, unknown>({
    defaultValues: { ...initial, ...openDraft(options.draft).values },
    resolver: (values) => {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const [path, message] of Object.entries(fieldErrors(result.error, currentLanguage()))) {
        set(errors, path || 'form', { type: 'schema', message });
      }
      return { values: {}, errors };
    },
  });
  const draft = useDraft(form, options.draft);
  const [refusal, setRefusal] = useState<string | null>(null);
  const attempt = useRef({ busy: false, values: '', key: '' });

  async function send(values: unknown): Promise<void> {
    const json = JSON.stringify(values);
    if (json !== attempt.current.values)
      Object.assign(attempt.current, { values: json, key: draft.idempotencyKey() ?? newUuid() });
    try {
      await onSubmit(values as z.output<Schema>, attempt.current.key);
      attempt.current.values = '';
      draft.clear();
      void refreshAll();
    } catch (cause) {
      const { message, fields } = toApiError(cause);
      const beside = Object.entries(fields).filter(([path]) => get(form.getValues(), path) !== undefined);
      for (const [path, text] of beside)
        form.setError(path as Path<Values>, { message: text }, { shouldFocus: true });
      if (beside.length === 0) setRefusal(message);
    }
  }

  // A ref and not state, since a double tap lands twice before React renders once.
  function submit(): void {
    if (attempt.current.busy) return;
    attempt.current.busy = true;
    setRefusal(null);
    void form
      .handleSubmit(send)()
      .finally(() => (attempt.current.busy = false));
  }

  function discardDraft(): void {
    form.reset(initial);
    draft.clear();
  }

  const { errors, isSubmitting, isDirty } = form.formState;
  useKeepOpen(isDirty);
  const invalid: string | null =
    Object.keys(errors).length > 0 ? get(errors, 'form.message', commonStrings()('correct')) : null;
  return {
    ...form,
    submit,
    sending: isSubmitting,
    problem: refusal ?? invalid,
    hasDraft: draft.exists,
    discardDraft,
  };
}
