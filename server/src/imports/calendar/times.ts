import { clockTimeOf, dayOf, instantAt, isTimeZone, millis } from '@belfry/core/time/days';
import ICAL from 'ical.js';
import type { Block } from '../files/calendar';
import type { Session } from '../session';
import { parseBlock } from './events';

/**
 * What a clock shows, counted in milliseconds as though it hung in UTC. Rules repeat on the clock, so that
 * 18:30 stays 18:30 in summer, and nothing depends on the server's zone.
 */
export type Wall = number;

export interface Zone {
  instantOf(wall: Wall): number;
  wallOf(instant: number): Wall;
}

export interface Moment {
  wall: Wall;
  zone: Zone;
  isDate: boolean;
}

const UTC: Zone = { instantOf: (wall) => wall, wallOf: (instant) => instant };

const namedZone = (name: string): Zone => ({
  instantOf(wall) {
    const shown = new Date(wall).toISOString();
    return instantAt(shown.slice(0, 10), shown.slice(11, 16), name).getTime();
  },
  wallOf: (instant) => millis(`${dayOf(new Date(instant), name)}T${clockTimeOf(new Date(instant), name)}Z`),
});

const wallIn = ({ year, month, day, hour, minute }: ICAL.Time): Wall =>
  Date.UTC(year, month - 1, day, hour, minute);

/** One that the file defines itself, as Outlook does its "Romance Standard Time". */
function definedZone(timezone: ICAL.Timezone): Zone {
  const timeAt = (time: number): ICAL.Time => ICAL.Time.fromJSDate(new Date(time), true);
  return {
    instantOf: (wall) => wall - timezone.utcOffset(timeAt(wall)) * 1000,
    wallOf: (instant) => wallIn(timeAt(instant).convertToZone(timezone)),
  };
}

/** Makes the function that reads a time of this calendar. One with no zone is on the town's clocks. */
export function momentReader(
  definitions: Iterable<Block>,
  { town: { timeZone: townZone }, note }: Session,
): (time: ICAL.Time, tzid?: string) => Moment {
  const zones = new Map([[townZone, namedZone(townZone)]]);

  function findZone(tzid: string): Zone {
    if (isTimeZone(tzid)) return namedZone(tzid);
    for (const block of definitions) {
      // Clocks change yearly. Any other rule would be expanded without limit.
      if (/FREQ=(?!YEARLY)|BY(HOUR|MINUTE|SECOND)/i.test(block.text)) continue;
      const definition = parseBlock(block);
      if (definition.getFirstPropertyValue('tzid') === tzid)
        return definedZone(new ICAL.Timezone(definition));
    }
    note({
      en: `The time zone “${tzid}” is unknown, so its times are read on the town’s clocks.`,
      fr: `Le fuseau « ${tzid} » est inconnu : ses horaires sont lus à l’heure de la commune.`,
    });
    return namedZone(townZone);
  }

  return (time, tzid = townZone) => {
    const { isDate } = time;
    if (!isDate && time.zone === ICAL.Timezone.utcTimezone) return { wall: wallIn(time), zone: UTC, isDate };
    const name = isDate ? townZone : tzid;
    const zone = zones.get(name) ?? findZone(name);
    zones.set(name, zone);
    return { wall: wallIn(time), zone, isDate };
  };
}

/** What the clocks of `zone` show at a moment. A date is the same everywhere. */
export const wallAt = (moment: Moment, zone: Zone): Wall =>
  moment.isDate || moment.zone === zone ? moment.wall : zone.wallOf(moment.zone.instantOf(moment.wall));
