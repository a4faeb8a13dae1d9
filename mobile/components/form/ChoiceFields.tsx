import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, type Option } from '../Chips';
import { Choice } from '../Choice';
import { Inline } from '../Layout';
import { Switch } from '../Switch';
import { Field, useField, type FieldProps } from './Field';

const MOST_CHIPS = 8;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<unknown>[];
}

/** One of the options. */
export function ChoiceField<Values extends FieldValues>({ options, ...props }: Props<Values>): ReactNode {
  const { field, frame } = useField(props);
  // Choosing the same option again clears an optional field.
  const choose = (value: unknown): void =>
    field.onChange(props.optional && value === field.value ? null : value);
  return (
    <Field {...frame}>
      <Choice<unknown>
        mostChips={MOST_CHIPS}
        label={frame.label}
        options={options}
        value={field.value}
        onChange={choose}
      />
    </Field>
  );
}

/** Any of the options, kept in their order. */
export function MultiChoiceField<Values extends FieldValues>({
  options,
  ...props
}: Props<Values>): ReactNode {
  const { field, frame } = useField(props);
  const chosen: readonly unknown[] = field.value ?? [];
  const toggle = (toggled: unknown): void =>
    field.onChange(
      options.map(({ value }) => value).filter((value) => chosen.includes(value) !== (value === toggled)),
    );
  return (
    <Field {...frame}>
      <Inline wrap role="group" aria-label={frame.label}>
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            label={label}
            checked={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Inline>
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { field, frame } = useField(props);
  return (
    <Switch
      label={frame.label}
      hint={frame.error ?? frame.hint}
      value={field.value === true}
      onChange={field.onChange}
    />
  );
}
