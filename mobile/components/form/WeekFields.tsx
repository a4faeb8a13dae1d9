import { monthWeeks, type MonthWeek } from '@belfry/core/time/periods';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { defineStrings } from '@/services/i18n';
import type { Option } from '../Chips';
import { MultiChoiceField } from './ChoiceFields';
import type { FieldProps } from './Field';

const monthWeekStrings = defineStrings('monthWeeks', {
  en: { week1: 'First', week2: 'Second', week3: 'Third', week4: 'Fourth', 'week-1': 'Last' },
  fr: { week1: 'Premier', week2: 'Deuxième', week3: 'Troisième', week4: 'Quatrième', 'week-1': 'Dernier' },
});

export function useMonthWeekOptions(): Option<MonthWeek>[] {
  const t = useStrings(monthWeekStrings);
  return monthWeeks.map((value) => ({ value, label: t(`week${value}`) }));
}

/** Holds days of the week, Monday being 1. */
export function WeekdaysField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const formats = useFormats();
  const options = [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: formats.weekday(value, 'short') }));
  return <MultiChoiceField {...props} options={options} />;
}
