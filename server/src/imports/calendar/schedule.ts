import { DAY } from '@belfry/core/time/days';
import { day } from '@belfry/core/validation/fields';
import ICAL from 'ical.js';
import { LeftOut } from '../readEach';
import { expandRule } from './recurrence';
import { wallAt, type Moment, type momentReader, type Wall } from './times';

/** When one VEVENT takes place. */
export interface Schedule {
  starts: Moment[];
  /** On the clock. */
  duration: number;
  /** The occurrence of a repeating event that this one replaces. */
  replaces?: Moment;
  repeats: boolean;
  /** Its rule may go on past the horizon. */
  cutShort: boolean;
}

const midnightOf = (wall: Wall): Wall => Math.floor(wall / DAY) * DAY;

/** Without the starts that `exceptions` name. A bare date names whatever starts on that day. */
export function except(starts: readonly Moment[], exceptions: readonly Moment[]): Moment[] {
  const [first] = starts;
  if (!first) return [];
  const walls = (wholeDay: boolean): Wall[] =>
    exceptions
      .filter(({ isDate }) => (isDate || first.isDate) === wholeDay)
      .map((moment) => wallAt(moment, first.zone));
  const [days, times] = [new Set(walls(true).map(midnightOf)), new Set(walls(false))];
  return starts.filter(({ wall }) => !times.has(wall) && !days.has(midnightOf(wall)));
}

function timesIn(property: ICAL.Property): ICAL.Time[] {
  // ical.js would turn 31 February into a day of March.
  const [, , , ...written] = property.toJSON() as unknown[];
  for (const value of written) day.parse(String(value).slice(0, 10));
  return property
    .getValues()
    .map((value: ICAL.Time | ICAL.Period) => (value instanceof ICAL.Period ? value.start : value));
}

export function scheduleOf(
  event: ICAL.Component,
  readMoment: ReturnType<typeof momentReader>,
  horizon: Wall,
): Schedule {
  const moments = (name: string): Moment[] =>
    event
      .getAllProperties(name)
      .flatMap((property) =>
        timesIn(property).map((time) => readMoment(time, property.getFirstParameter('tzid'))),
      );
  const [[start], [end], [replaces]] = [moments('dtstart'), moments('dtend'), moments('recurrence-id')];
  if (!start) throw new LeftOut({ en: 'It has no date.', fr: 'Il n’a pas de date.' });

  const length = event.getFirstPropertyValue('duration') as ICAL.Duration | null;
  const duration = end ? wallAt(end, start.zone) - start.wall : (length?.toSeconds() ?? 0) * 1000;
  if (duration < 0)
    throw new LeftOut({ en: 'It ends before it starts.', fr: 'Il finit avant de commencer.' });

  const rule = replaces ? null : (event.getFirstPropertyValue('rrule') as ICAL.Recur | null);
  const until = rule?.until && readMoment(rule.until);
  const last = until ? wallAt(until, start.zone) + (until.isDate ? DAY - 1000 : 0) : Infinity;
  const repeated = rule ? expandRule(rule, start.wall, Math.min(last, horizon)) : [];
  const walls = new Set([
    start.wall,
    ...repeated,
    ...moments('rdate').map((date) => wallAt(date, start.zone)),
  ]);
  return {
    starts: except(
      [...walls].map((wall) => ({ ...start, wall })),
      moments('exdate'),
    ),
    duration: start.isDate ? Math.max(duration, DAY) : duration,
    replaces,
    repeats: rule !== null || walls.size > 1,
    cutShort: rule !== null && last > horizon && repeated.length !== rule.count,
  };
}
