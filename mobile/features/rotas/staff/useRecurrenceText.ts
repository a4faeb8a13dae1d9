import type { Recurrence } from '@belfry/core/rotas/recurrence';
import { useMonthWeekOptions } from '@/components/form/WeekFields';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { rotasStaffStrings } from './strings';

/** "Every 2 weeks · Tue", "Every month · First, Third · Wed", "26 dates". */
export function useRecurrenceText(): (rule: Recurrence) => string {
  const t = useStrings(rotasStaffStrings);
  const formats = useFormats();
  const monthWeekOptions = useMonthWeekOptions();
  return ({ repeats, dates, everyWeeks, monthWeeks, weekdays }) => {
    if (repeats === 'dates') return t('dateCount', { count: dates.length });
    const chosenWeeks = monthWeekOptions.filter(({ value }) => monthWeeks.includes(value));
    return [
      repeats === 'cycle' ? t('everySoManyWeeks', { weeks: everyWeeks }) : t(repeats),
      repeats === 'monthly' && chosenWeeks.map(({ label }) => label).join(', '),
      weekdays.map((weekday) => formats.weekday(weekday, 'short')).join(', '),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
