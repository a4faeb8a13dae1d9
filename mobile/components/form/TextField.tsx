import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormats } from '@/hooks/useConfig';
import { Input, type InputProps } from '../Input';
import { Field, useField, type FieldProps } from './Field';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
const kinds = {
  line: {},
  text: { multiline: true },
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url', placeholder: 'https://' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, InputProps>;

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, Pick<InputProps, 'placeholder' | 'autoFocus'> {
  kind?: keyof typeof kinds;
  /** Shows "100 / 5,000". Longer text is refused by the schema, never cut. */
  countTo?: number;
  /** Enter sends the form. */
  submits?: boolean;
}

export function TextField<Values extends FieldValues>({
  kind = 'line',
  countTo,
  submits,
  placeholder,
  autoFocus,
  ...props
}: Props<Values>): ReactNode {
  const { field, frame } = useField(props);
  const formats = useFormats();
  const value: string = field.value ?? '';
  return (
    <Field
      {...frame}
      aside={countTo ? `${formats.number(value.length)} / ${formats.number(countTo)}` : undefined}
    >
      <Input
        placeholder={placeholder}
        {...kinds[kind]}
        ref={field.ref}
        aria-label={frame.label}
        autoFocus={autoFocus}
        value={value}
        onChangeText={field.onChange}
        onSubmitEditing={submits ? props.form.submit : undefined}
      />
    </Field>
  );
}
