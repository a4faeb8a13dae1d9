import { DAY, HOUR, millis, MINUTE, type Instant } from '@belfry/core/time/days';
import { defineStrings } from '@/services/i18n';
import { useNow } from './useNow';
import { useStrings } from './useStrings';

const strings = defineStrings('ago', {
  en: { days: '{{count}} days ago', hours: '{{count}} h ago', minutes: '{{count}} min ago', now: 'just now' },
  fr: {
    days: 'il y a {{count}} jours',
    hours: 'il y a {{count}} h',
    minutes: 'il y a {{count}} min',
    now: 'à l’instant',
  },
});

/** "25 min ago", kept up to date. */
export function useAgo(): (instant: Instant) => string {
  const t = useStrings(strings);
  const now = useNow();
  return (instant) => {
    const age = now.getTime() - millis(instant);
    if (age >= 2 * DAY) return t('days', { count: Math.floor(age / DAY) });
    if (age >= HOUR) return t('hours', { count: Math.floor(age / HOUR) });
    return age >= MINUTE ? t('minutes', { count: Math.floor(age / MINUTE) }) : t('now');
  };
}
