import { getISOWeek } from 'date-fns/getISOWeek';
import { addDays, daysBetween, weekdayOf, type Day } from '../time/days';
import { isInMonthWeek, type MonthWeek } from '../time/periods';

export const repeatKinds = ['weekly', 'cycle', 'oddWeeks', 'evenWeeks', 'monthly', 'dates'] as const;
export type RepeatKind = (typeof repeatKinds)[number];

/** Which days something falls on. It is all calendar arithmetic, so no time zone can shift it. */
export interface Recurrence {
  repeats: RepeatKind;
  weekdays: readonly number[];
  /** For `cycle`: the seven days that start at `firstDay` come back every so many weeks. */
  everyWeeks: number;
  /** For `monthly`. */
  monthWeeks: readonly MonthWeek[];
  firstDay: Day | null;
  lastDay: Day | null;
  /** For `dates`, which uses nothing else. */
  dates: readonly Day[];
}

/** A day that takes place on another, or not at all. */
export interface Change {
  day: Day;
  movedTo: Day | null;
  reason: string | null;
}

/** The number printed on calendars. Noon is on that day in whatever zone this runs. */
export const weekNumberOf = (day: Day): number => getISOWeek(`${day}T12:00:00`);

export function fallsOn(rule: Recurrence, day: Day): boolean {
  const { repeats, firstDay, lastDay } = rule;
  if (repeats === 'dates') return rule.dates.includes(day);
  if (day < (firstDay ?? day) || day > (lastDay ?? day) || !rule.weekdays.includes(weekdayOf(day)))
    return false;
  switch (repeats) {
    case 'weekly':
      return true;
    case 'cycle':
      return Math.floor(daysBetween(firstDay ?? day, day) / 7) % rule.everyWeeks === 0;
    case 'oddWeeks':
      return weekNumberOf(day) % 2 === 1;
    case 'evenWeeks':
      return weekNumberOf(day) % 2 === 0;
    case 'monthly':
      return rule.monthWeeks.some((week) => isInMonthWeek(day, week));
  }
}

function usualDays(rule: Recurrence, from: Day, to: Day): readonly Day[] {
  if (rule.repeats === 'dates') return rule.dates;
  const days: Day[] = [];
  for (const weekday of rule.weekdays) {
    const first = addDays(from, (weekday + 7 - weekdayOf(from)) % 7);
    for (let day = first; day <= to; day = addDays(day, 7)) days.push(day);
  }
  return days.filter((day) => fallsOn(rule, day));
}

export interface Calendar {
  /** In order, with the changes made. */
  days: Day[];
  changes: Change[];
}

/** The days from `from` to `to`, both included. Of two changes to one day, the later in the list counts. */
export function calendarOf(rule: Recurrence, allChanges: readonly Change[], from: Day, to: Day): Calendar {
  const isWithin = (day: Day | null): day is Day => day !== null && from <= day && day <= to;
  const changed = new Map(
    allChanges.filter(({ day }) => fallsOn(rule, day)).map((change) => [change.day, change]),
  );
  const changes = [...changed.values()].filter(({ day, movedTo }) => isWithin(day) || isWithin(movedTo));
  const kept = usualDays(rule, from, to).filter((day) => !changed.has(day));
  const days = [...kept, ...changes.map(({ movedTo }) => movedTo)].filter(isWithin);
  return {
    days: [...new Set(days)].sort(),
    changes: changes.sort((one, other) => daysBetween(other.day, one.day)),
  };
}
