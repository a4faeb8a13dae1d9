import { capitalised } from '@belfry/core/text/capitalised';
import { daysBetween, weekdayOf, type Day } from '@belfry/core/time/days';
import { clockIn, dayIn, wallTimeOf, type WallTime } from '@belfry/core/time/periods';
import { defineStrings } from '@/services/i18n';
import { useFormats, useTown } from './useConfig';
import { useNow } from './useNow';
import { useStrings } from './useStrings';

const clockStrings = defineStrings('townClock', {
  en: { at: '{{day}} at {{time}}', on: '{{date}}', today: 'today', tomorrow: 'tomorrow' },
  fr: { at: '{{day}} à {{time}}', on: 'le {{date}}', today: 'aujourd’hui', tomorrow: 'demain' },
});

export interface TownClock {
  now: WallTime;
  today: Day;
  /** "Today", "Tomorrow", "Saturday 9 January". */
  dayName(day: Day): string;
  /** Inside a sentence: "today at 14:00", "Monday at 09:00", "18 Jan at 09:00". */
  moment(time: WallTime): string;
}

/** The time on the town's clocks, wherever the phone is, and the words for what is near. */
export function useTownClock(): TownClock {
  const t = useStrings(clockStrings);
  const formats = useFormats();
  const now = wallTimeOf(useNow(), useTown().timeZone);
  const today = dayIn(now);
  const nearWord = (day: Day): string | undefined => [t('today'), t('tomorrow')][daysBetween(today, day)];
  return {
    now,
    today,
    dayName: (day) => capitalised(nearWord(day) ?? formats.day(day, 'weekday')),
    moment(time) {
      const day = dayIn(time);
      const name =
        daysBetween(today, day) < 7
          ? formats.weekday(weekdayOf(day))
          : t('on', { date: formats.day(day, 'short') });
      return t('at', { day: nearWord(day) ?? name, time: clockIn(time) });
    },
  };
}
