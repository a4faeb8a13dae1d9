import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLanguage } from '@/store/languageStore';
import { Input } from '../Input';
import { Field, useField, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** `cents` is typed in euros and held in cents. `signed` gets a keypad with a minus. */
  kind?: 'whole' | 'decimal' | 'signed' | 'cents';
}

/** Takes a decimal comma or point. Text that is no number stays text, for the schema to refuse. */
function readNumber(typed: string, inCents: boolean): number | string | null {
  const plain = typed.replace(/\s/g, '').replace(',', '.');
  if (plain === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(`${plain}e${inCents ? 2 : 0}`) : typed;
}

export function NumberField<Values extends FieldValues>({
  kind = 'whole',
  ...props
}: Props<Values>): ReactNode {
  const { field, frame } = useField(props);
  const separator = useLanguage() === 'fr' ? ',' : '.';
  const [typed, setTyped] = useState('');
  const inCents = kind === 'cents';
  const value: unknown = field.value ?? null;
  const written =
    typeof value === 'number'
      ? (inCents ? (value / 100).toFixed(2) : String(value)).replace('.', separator)
      : String(value ?? '');
  return (
    <Field {...frame}>
      <Input
        ref={field.ref}
        aria-label={frame.label}
        inputMode={kind === 'whole' ? 'numeric' : kind === 'signed' ? 'text' : 'decimal'}
        // "12," is 12, and must stay on screen as it was typed.
        value={readNumber(typed, inCents) === value ? typed : written}
        onChangeText={(text) => {
          setTyped(text);
          field.onChange(readNumber(text, inCents));
        }}
      />
    </Field>
  );
}
