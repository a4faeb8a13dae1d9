// Its README asks for polyfills on Hermes. All that it needs is Intl's `longOffset`, which Hermes 0.14 has on both phones.
import { TZDate, tzOffset } from '@date-fns/tz';

/** A calendar day, YYYY-MM-DD. Days compare correctly as text. */
export type Day = string;
/** A time on the town's clocks, HH:mm. */
export type ClockTime = string;
/** A moment: a Date, or its ISO 8601 text as the API carries it. */
export type Instant = Date | string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** No input lies outside these days. */
export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

export const millis = (instant: Instant): number => new Date(instant).getTime();

/** The moment `duration` milliseconds after (or, when negative, before) another. */
export const after = (instant: Instant, duration: number): Date => new Date(millis(instant) + duration);

const wallClock = (instant: Instant, timeZone: string): string =>
  after(instant, tzOffset(timeZone, new Date(instant)) * MINUTE).toISOString();

export const dayOf = (instant: Instant, timeZone: string): Day => wallClock(instant, timeZone).slice(0, 10);

export const todayIn = ({ now, town }: { now: Date; town: { timeZone: string } }): Day =>
  dayOf(now, town.timeZone);

export const clockTimeOf = (instant: Instant, timeZone: string): ClockTime =>
  wallClock(instant, timeZone).slice(11, 16);

/** The moment at which the town's clocks show this time on this day. */
export function instantAt(day: Day, time: ClockTime, timeZone: string): Date {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime());
}

export const addDays = (day: Day, count: number): Day =>
  after(day, count * DAY)
    .toISOString()
    .slice(0, 10);

export const daysBetween = (from: Day, to: Day): number => Math.round((millis(to) - millis(from)) / DAY);

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // Newer engines also take "+01:00", which knows nothing of clock changes.
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}
