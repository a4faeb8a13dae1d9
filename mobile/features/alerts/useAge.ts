import { DAY, HOUR, millis, MINUTE, type Instant } from '@belfry/core/time/days';
import { useFormats } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { alertStrings } from './strings';

/** "25 min ago", and past a day, the date. */
export function useAge(): (instant: Instant) => string {
  const t = useStrings(alertStrings);
  const formats = useFormats();
  const now = useNow();
  return (instant) => {
    const age = now.getTime() - millis(instant);
    if (age < MINUTE) return t('justNow');
    if (age < HOUR) return t('minutesAgo', { count: Math.floor(age / MINUTE) });
    return age < DAY ? t('hoursAgo', { count: Math.floor(age / HOUR) }) : formats.dateTime(instant);
  };
}
