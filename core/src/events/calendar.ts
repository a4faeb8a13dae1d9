import { addDays, after, DAY, dayOf, instantAt, millis, type Day } from '../time/days';
import type { TownEvent } from './api';

/** YYYY-MM. */
export type Month = string;

type Timed = Pick<TownEvent, 'startsAt' | 'endsAt'>;

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const firstDayOf = (month: Month): Day => `${month}-01`;
export const nextMonth = (month: Month): Month => monthOf(addDays(firstDayOf(month), 31));
export const previousMonth = (month: Month): Month => monthOf(addDays(firstDayOf(month), -1));

export const startOfDay = (day: Day, timeZone: string): Date => instantAt(day, '00:00', timeZone);

/** The town's first and last day of an event. One that ends at midnight does not reach into the next day. */
export function daysOf({ startsAt, endsAt }: Timed, timeZone: string): { first: Day; last: Day } {
  const lastMoment = millis(endsAt) > millis(startsAt) ? after(endsAt, -1) : startsAt;
  return { first: dayOf(startsAt, timeZone), last: dayOf(lastMoment, timeZone) };
}

/** An event on one of its days. */
export interface DayEntry<Event extends Timed = TownEvent> {
  day: Day;
  event: Event;
}

/** A month day by day, with an event over several days on each. Within a day, events keep their order. */
export function entriesIn<Event extends Timed>(
  month: Month,
  events: readonly Event[],
  timeZone: string,
): DayEntry<Event>[] {
  const spans = events.map((event) => ({ event, ...daysOf(event, timeZone) }));
  return Array.from({ length: 31 }, (_, index) => addDays(firstDayOf(month), index))
    .filter((day) => monthOf(day) === month)
    .flatMap((day) =>
      spans.filter(({ first, last }) => first <= day && day <= last).map(({ event }) => ({ day, event })),
    );
}

/** 24 real hours before the start, whatever the clocks do in between. */
export const reminderTimeOf = ({ startsAt }: Pick<Timed, 'startsAt'>): number => millis(startsAt) - DAY;

/** Why it is too late for a reminder, if it is. */
export function tooLateToRemind(event: Timed, now: Date): 'over' | 'started' | 'soon' | null {
  if (millis(event.endsAt) <= now.getTime()) return 'over';
  if (millis(event.startsAt) <= now.getTime()) return 'started';
  return reminderTimeOf(event) <= now.getTime() ? 'soon' : null;
}
