import { departuresFrom } from '@belfry/core/config/compare';
import { useEffect, useRef } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useEditor } from './editor';

/** Half an address is not yet a mistake. */
const TYPING_PAUSE = 700;

/** A form with no Save: a field goes to the draft as soon as it is valid, and otherwise shows its error. */
export function useLiveForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  initial: Values,
  onChange: (changed: Partial<Values>, all: Values) => void,
): ApiForm<Values> {
  const form = useApiForm({
    schema,
    initial: initial as DefaultValues<Values>,
    onSubmit: async () => undefined,
  });
  const { setMistaken } = useEditor();
  useEffect(() => () => setMistaken(false), [setMistaken]);
  const accepted = useRef(initial);
  const showErrors = useRef<ReturnType<typeof setTimeout>>(undefined);

  function accept(typed: Values): void {
    const faulty = schema.safeParse(typed).error?.issues.map((issue) => String(issue.path[0])) ?? [];
    setMistaken(faulty.length > 0);
    clearTimeout(showErrors.current);
    showErrors.current = setTimeout(() => void form.trigger(), faulty.length > 0 ? TYPING_PAUSE : 0);

    const lastGood = Object.fromEntries(faulty.map((name) => [name, accepted.current[name]]));
    const values = schema.safeParse({ ...typed, ...lastGood }).data;
    if (!values) return;
    onChange(departuresFrom(accepted.current, values), values);
    accepted.current = values;
  }

  useEffect(() =>
    form.subscribe({ formState: { values: true }, callback: ({ values, name }) => name && accept(values) }),
  );
  return form;
}
