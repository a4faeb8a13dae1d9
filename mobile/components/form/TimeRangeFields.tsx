import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import { TimeField } from './DateFields';
import type { FieldProps } from './Field';
import { FieldPair } from './FieldPair';

const rangeStrings = defineStrings('timeRange', {
  en: { fullDay: '24 hours later.', nextDay: 'On the next day.' },
  fr: { fullDay: '24 heures plus tard.', nextDay: 'Le lendemain.' },
});

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, 'form'> &
  Record<'from' | 'to', Pick<FieldProps<Values>, 'name' | 'label'>>;

/** Two times of day. It says so when the second falls on the next day. */
export function TimeRangeFields<Values extends FieldValues>({ form, from, to }: Props<Values>): ReactNode {
  const t = useStrings(rangeStrings);
  const [start, end] = useWatch({ control: form.control, name: [from.name, to.name] });
  const hint = start && end && end <= start ? t(end === start ? 'fullDay' : 'nextDay') : null;
  return (
    <FieldPair>
      <TimeField form={form} {...from} />
      <TimeField form={form} {...to} hint={hint} />
    </FieldPair>
  );
}
