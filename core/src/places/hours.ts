import { addDays, weekdayOf, type ClockTime, type Day } from '../time/days';
import {
  dayIn,
  isInMonthWeek,
  joinPeriods,
  periodOn,
  type MonthWeek,
  type Period,
  type WallTime,
} from '../time/periods';

/** The same hours on some days of the week; with `monthWeek`, once a month. */
export interface Span {
  weekdays: number[];
  opens: ClockTime;
  closes: ClockTime;
  monthWeek: MonthWeek | null;
}

/** Its first and last days are both closed. */
export interface Closure {
  from: Day;
  to: Day;
  reason: string | null;
}

export interface Timetable {
  /** None means that the hours are not known, and not that the place is closed. */
  hours: readonly Span[];
  closures: readonly Closure[];
}

const closureOn = ({ closures }: Timetable, day: Day): Closure | undefined =>
  closures.find(({ from, to }) => from <= day && day <= to);

/** The openings that start on a day. A night belongs to the day on which it starts, for closures too. */
export function openingsOn(timetable: Timetable, day: Day): Period[] {
  if (closureOn(timetable, day)) return [];
  const weekday = weekdayOf(day);
  return joinPeriods(
    timetable.hours
      .filter(({ weekdays }) => weekdays.includes(weekday))
      .filter(({ monthWeek }) => monthWeek === null || isInMonthWeek(day, monthWeek))
      .map(({ opens, closes }) => periodOn(day, opens, closes)),
  );
}

const DAYS_LOOKED_AHEAD = 400;

/** The next openings that have not ended, starting with the one under way. */
export function nextOpenings(timetable: Timetable, now: WallTime, count: number): Period[] {
  if (timetable.hours.length === 0) return [];
  const openings: Period[] = [];
  for (let offset = -1; offset <= DAYS_LOOKED_AHEAD && openings.length < count; offset++) {
    openings.push(...openingsOn(timetable, addDays(dayIn(now), offset)).filter(({ end }) => end > now));
  }
  return openings.slice(0, count);
}

/** When a place that is open next shuts, however many openings follow on. Null if not within a week. */
function closingAfter(timetable: Timetable, opening: Period): WallTime | null {
  const aWeekOn = addDays(dayIn(opening.end), 7);
  let closing = opening.end;
  while (dayIn(closing) <= aWeekOn) {
    const next = openingsOn(timetable, dayIn(closing)).find(
      ({ start, end }) => start <= closing && closing < end,
    );
    if (!next) return closing;
    closing = next.end;
  }
  return null;
}

export type OpenState =
  { is: 'unknown' } | { is: 'open'; until: WallTime | null } | { is: 'closed'; opens: WallTime | null };

export function openStateAt(timetable: Timetable, now: WallTime): OpenState {
  const [next] = nextOpenings(timetable, now, 1);
  if (next && next.start <= now) return { is: 'open', until: closingAfter(timetable, next) };
  if (timetable.hours.length === 0 && !closureOn(timetable, dayIn(now))) return { is: 'unknown' };
  return { is: 'closed', opens: next?.start ?? null };
}
