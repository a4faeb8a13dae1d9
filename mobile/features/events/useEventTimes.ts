import type { TownEvent } from '@belfry/core/events/api';
import { daysOf, startOfDay, type DayEntry } from '@belfry/core/events/calendar';
import { addDays, millis } from '@belfry/core/time/days';
import { useFormats, useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { eventStrings } from './strings';

interface EventTimes {
  /** On one day: "20:00 – 22:00", "From 18:00", "All day". */
  hoursOf(entry: DayEntry): string;
  /** From start to end. `hours` is null when the dates tell them. */
  periodOf(event: TownEvent): { dates: string; hours: string | null };
}

export function useEventTimes(): EventTimes {
  const t = useStrings(eventStrings);
  const formats = useFormats();
  const { timeZone } = useTown();

  const hoursOf: EventTimes['hoursOf'] = ({ day, event: { startsAt, endsAt } }) => {
    const dayStart = startOfDay(day, timeZone).getTime();
    const dayEnd = startOfDay(addDays(day, 1), timeZone).getTime();
    const [start, end] = [formats.time(startsAt), formats.time(endsAt)];
    if (millis(startsAt) <= dayStart && millis(endsAt) >= dayEnd) return t('allDay');
    if (millis(startsAt) < dayStart) return t('until', { when: end });
    if (millis(endsAt) > dayEnd) return t('from', { when: start });
    return start === end ? start : `${start} – ${end}`;
  };

  const periodOf: EventTimes['periodOf'] = (event) => {
    const { first, last } = daysOf(event, timeZone);
    if (first === last)
      return { dates: formats.day(first, 'weekday'), hours: hoursOf({ day: first, event }) };
    const edge = (instant: string, day: string): string =>
      formats.time(instant) === '00:00' ? formats.day(day, 'weekday') : formats.dateTime(instant, 'weekday');
    return {
      dates: t('period', { start: edge(event.startsAt, first), end: edge(event.endsAt, last) }),
      hours: null,
    };
  };

  return { hoursOf, periodOf };
}
