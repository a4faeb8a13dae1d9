import type { officialInput, StaffOfficial } from '@belfry/core/officials/staffApi';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field, useField } from '@/components/form/Field';
import { Input } from '@/components/Input';
import { Select } from '@/components/Select';
import { commonStrings } from '@/constants/strings';
import type { FormOf } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { useOtherOfficials } from '../staff.service';
import { editorStrings } from './strings';

export interface FieldsProps {
  form: FormOf<typeof officialInput>;
  /** As saved. A new one has none. */
  official?: StaffOfficial;
}

interface ColleagueProps extends FieldsProps {
  name: 'coverId' | 'successorId';
  label: string;
  /** What choosing no official means. */
  nobody: string;
}

export function ColleagueField({ official, nobody, ...props }: ColleagueProps): ReactNode {
  const { field, frame } = useField(props);
  const colleagues = useOtherOfficials(official?.id).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Field {...frame}>
      <Select<unknown>
        label={frame.label}
        options={[{ value: null, label: nobody }, ...colleagues]}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

const namesIn = (typed: string): string[] =>
  typed
    .split(',')
    .map((name) => name.trim())
    .filter(Boolean);

export function NeighbourhoodsField({ form }: FieldsProps): ReactNode {
  const t = useStrings(editorStrings);
  const label = useStrings(commonStrings)('optional', { label: t('neighbourhoods') });
  const { field, fieldState } = useController({ control: form.control, name: 'neighbourhoods' });
  const [typed, setTyped] = useState('');
  const written = field.value?.join(', ') ?? '';
  // It is about the list, or about one of its names.
  const error = [fieldState.error].flat().find(Boolean)?.message;
  return (
    <Field label={label} hint={t('neighbourhoodsHint')} error={error}>
      <Input
        aria-label={label}
        // "Old Town, " is one name, and must stay on screen as it was typed.
        value={namesIn(typed).join(', ') === written ? typed : written}
        onChangeText={(text) => {
          setTyped(text);
          field.onChange(namesIn(text));
        }}
      />
    </Field>
  );
}
