import { IMPORT_MAX_ROWS } from '@belfry/core/imports/staffApi';
import { DAY, dayOf, todayIn, millis, type Day } from '@belfry/core/time/days';
import { instant } from '@belfry/core/validation/fields';
import { objectionTo } from '../cells/positions';
import type { Block, Calendar } from '../files/calendar';
import { badFile } from '../files/refusals';
import { LeftOut, readEach } from '../readEach';
import type { Session } from '../session';
import type { List } from '../spool';
import { inTurns } from '../turns';
import { detailsOf, parseBlock, type Details } from './events';
import { except, scheduleOf, type Schedule } from './schedule';
import { momentReader, type Moment } from './times';

interface Times {
  /** With `uid`, it names this occurrence even after a move: when it was first planned. Null unless the event repeats. */
  recurrenceId: string | null;
  allDay: boolean;
  /** The town's day on which it starts. */
  day: Day;
  /** An all-day event runs from the town's midnight to the midnight after its last day. */
  startsAt: string;
  endsAt: string;
}

/** One time that an event takes place. */
export interface Occurrence extends Details, Times {
  line: number;
}

interface Entry extends Schedule {
  details: Details;
  cancelled: boolean;
}

const unreadable = new LeftOut({
  en: 'This event cannot be read. Check its dates and its repeat rule.',
  fr: 'Cet événement est illisible. Vérifiez ses dates et sa règle de répétition.',
});

/** Counting dates does not catch rules that search for decades and find none. */
const MOST_TIME_ON_RULES = 10_000;
const tooIntricate = {
  en: 'These events’ repeat rules take too long to work out. Give them an end date, or split the file.',
  fr: 'Les règles de répétition sont trop longues à calculer. Donnez-leur une date de fin, ou scindez le fichier.',
};

/** The end of next year: a town plans by calendar years, and imports each new one. */
const horizonOf = (session: Session): Day => `${Number(todayIn(session).slice(0, 4)) + 1}-12-31`;

type ReadMoment = ReturnType<typeof momentReader>;

/** Makes the function that reads an event or says why it cannot, and that holds all the events to the limits. */
function entryReader(readMoment: ReadMoment, session: Session): (block: Block) => Entry | LeftOut {
  const horizon = millis(horizonOf(session)) + DAY - 1000;
  const most = session.formats.number(IMPORT_MAX_ROWS);
  let [count, timeOnRules] = [0, 0];

  function entryOf(block: Block): Entry | LeftOut {
    try {
      const event = parseBlock(block);
      const schedule = scheduleOf(event, readMoment, horizon);
      count += schedule.starts.length;
      const cancelled = /^cancelled$/i.test(String(event.getFirstPropertyValue('status')));
      return { details: detailsOf(event), cancelled, ...schedule };
    } catch (thrown) {
      return thrown instanceof LeftOut ? thrown : unreadable;
    }
  }

  return (block) => {
    if (timeOnRules > MOST_TIME_ON_RULES) throw badFile(tooIntricate);
    const startedAt = performance.now();
    const entry = entryOf(block);
    if (/^RRULE/im.test(block.text)) timeOnRules += performance.now() - startedAt;
    if (count <= IMPORT_MAX_ROWS) return entry;
    throw badFile({
      en: `With their repeats, these events come to more than ${most} dates.`,
      fr: `Avec leurs répétitions, ces événements dépassent ${most} dates.`,
    });
  };
}

/** By an event's UID, its dates that other events, anywhere in the file, move or cancel. */
async function replacedDates(
  events: List<Block>,
  readEntry: ReturnType<typeof entryReader>,
): Promise<Map<string, Moment[]>> {
  const replaced = new Map<string, Moment[]>();
  for await (const block of inTurns(events)) {
    const entry = /^RECURRENCE-ID/im.test(block.text) && readEntry(block);
    if (!entry || entry instanceof LeftOut || !entry.replaces) continue;
    const key = entry.details.uid;
    if (!replaced.get(key)?.push(entry.replaces)) replaced.set(key, [entry.replaces]);
  }
  return replaced;
}

const isStorable = (time: number): boolean => instant.safeParse(new Date(time).toJSON()).success;

function instantOf({ wall, zone }: Moment, later = 0): string {
  if (!isStorable(wall + later)) throw unreadable;
  const time = zone.instantOf(wall + later);
  if (!isStorable(time)) throw unreadable;
  return new Date(time).toJSON();
}

function timesOf(start: Moment, { duration, replaces, repeats }: Entry, timeZone: string): Times {
  const startsAt = instantOf(start);
  return {
    recurrenceId: replaces ? instantOf(replaces) : repeats ? startsAt : null,
    allDay: start.isDate,
    day: dayOf(startsAt, timeZone),
    startsAt,
    endsAt: instantOf(start, duration),
  };
}

function noteHorizon(session: Session): void {
  const horizon = session.formats.day(horizonOf(session));
  session.note({
    en: `Repeating dates are imported up to ${horizon}. Import the file again next year for later ones.`,
    fr: `Les dates qui se répètent sont importées jusqu’au ${horizon}. Réimportez le fichier l’an prochain pour les suivantes.`,
  });
}

/** Every occurrence from each event's first to the horizon, with exceptions and moved dates applied. */
export async function readOccurrences(calendar: Calendar, session: Session): Promise<List<Occurrence>> {
  const { town } = session;
  const readMoment = momentReader(calendar.zones, session);
  const replaced = await replacedDates(calendar.events, entryReader(readMoment, session));
  const readEntry = entryReader(readMoment, session);
  let [length, cutShort] = [0, false];

  const events = await readEach(calendar.events, session, async (block) => {
    const entry = readEntry(block);
    if (entry instanceof LeftOut) throw entry;
    const { details, starts, replaces } = entry;
    cutShort ||= entry.cutShort;
    if (entry.cancelled)
      throw new LeftOut({ en: 'It is marked as cancelled.', fr: 'Il est marqué comme annulé.' });
    const objection = details.position && objectionTo(details.position, town);
    if (objection) {
      session.warn(block.line, objection);
      details.position = null;
    }
    const kept = replaces ? starts : except(starts, replaced.get(details.uid) ?? []);
    const times: Times[] = [];
    for await (const start of inTurns(kept)) times.push(timesOf(start, entry, town.timeZone));
    length += times.length;
    return { details, times };
  });
  if (cutShort) noteHorizon(session);

  return {
    length,
    *[Symbol.iterator]() {
      for (const { line, details, times } of events) {
        for (const time of times) yield { line, ...details, ...time };
      }
    },
  };
}
