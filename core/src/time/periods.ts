import { addDays, clockTimeOf, dayOf, type ClockTime, type Day, type Instant } from './days';

/**
 * What the town's clocks show, YYYY-MM-DDTHH:mm. Hours on a door mean the clock on the wall, so they are
 * compared in these terms, as text, and a night of 23 or 25 hours needs no special case.
 */
export type WallTime = string;

export const wallTimeOf = (instant: Instant, timeZone: string): WallTime =>
  `${dayOf(instant, timeZone)}T${clockTimeOf(instant, timeZone)}`;

export const dayIn = (time: WallTime): Day => time.slice(0, 10);
export const clockIn = (time: WallTime): ClockTime => time.slice(11);

/** From `start`, up to but without `end`. */
export interface Period {
  start: WallTime;
  end: WallTime;
}

/** An end that is not after the start is on the next day: 20:00 to 08:00 is a night, 09:00 to 09:00 a full day. */
export const periodOn = (day: Day, from: ClockTime, to: ClockTime): Period => ({
  start: `${day}T${from}`,
  end: `${to > from ? day : addDays(day, 1)}T${to}`,
});

/** 09:00–12:30 */
export const clockRange = ({ start, end }: Period): string => `${clockIn(start)}–${clockIn(end)}`;

export const byStart = (one: Period, other: Period): number =>
  Number(one.start > other.start) - Number(one.start < other.start);

/** In order, with those that touch or overlap made into one. */
export function joinPeriods(periods: readonly Period[]): Period[] {
  const joined: Period[] = [];
  for (const period of [...periods].sort(byStart)) {
    const last = joined.at(-1);
    if (!last || period.start > last.end) joined.push({ ...period });
    else if (period.end > last.end) last.end = period.end;
  }
  return joined;
}

/** The first to the fourth such weekday of a month, and the last. */
export const monthWeeks = [1, 2, 3, 4, -1] as const;
export type MonthWeek = (typeof monthWeeks)[number];

export const isInMonthWeek = (day: Day, week: MonthWeek): boolean =>
  week === -1
    ? addDays(day, 7).slice(0, 7) !== day.slice(0, 7)
    : Math.ceil(Number(day.slice(8)) / 7) === week;
