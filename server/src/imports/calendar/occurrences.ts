import { Refusal } from '@belfry/core/api/refusal';
import { IMPORT_MAX_ROWS } from '@belfry/core/imports/staffApi';
import { DAY, dayOf, millis, type Day } from '@belfry/core/time/days';
import { instant } from '@belfry/core/validation/fields';
import { objectionTo } from '../cells/positions';
import { badFile, emptyFile } from '../files/refusals';
import { groupBy } from '../identity';
import { LeftOut, readEach, type Session } from '../session';
import { blocksIn, detailsOf, parseBlock, type Details } from './events';
import { except, scheduleOf, type Schedule } from './schedule';
import { momentReader, type Moment } from './times';

/** One time that an event takes place. */
export interface Occurrence extends Details {
  line: number;
  /** With `uid`, it names this occurrence even after a move: when it was first planned. Null unless the event repeats. */
  recurrenceId: string | null;
  allDay: boolean;
  /** The town's day on which it starts. */
  day: Day;
  /** An all-day event runs from the town's midnight to the midnight after its last day. */
  startsAt: string;
  endsAt: string;
}

interface Entry extends Schedule {
  line: number;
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
const horizonOf = ({ now, town }: Session): Day =>
  `${Number(dayOf(now, town.timeZone).slice(0, 4)) + 1}-12-31`;

function readEntries(calendar: string, session: Session): Promise<Entry[]> {
  const blocks = blocksIn(calendar, 'VEVENT');
  if (blocks.length === 0) throw emptyFile();
  const readMoment = momentReader(calendar, session);
  const horizon = millis(horizonOf(session)) + DAY - 1000;
  const most = session.formats.number(IMPORT_MAX_ROWS);
  let count = 0;
  let timeOnRules = 0;
  return readEach(blocks, session, (block) => {
    if (timeOnRules > MOST_TIME_ON_RULES) throw badFile(tooIntricate);
    const startedAt = performance.now();
    try {
      const event = parseBlock(block);
      const schedule = scheduleOf(event, readMoment, horizon);
      count += schedule.starts.length;
      if (count > IMPORT_MAX_ROWS) {
        throw badFile({
          en: `With their repeats, these events come to more than ${most} dates.`,
          fr: `Avec leurs répétitions, ces événements dépassent ${most} dates.`,
        });
      }
      const cancelled = /^cancelled$/i.test(String(event.getFirstPropertyValue('status')));
      return { details: detailsOf(event), cancelled, ...schedule };
    } catch (thrown) {
      throw thrown instanceof LeftOut || thrown instanceof Refusal ? thrown : unreadable;
    } finally {
      if (/^RRULE/im.test(block.text)) timeOnRules += performance.now() - startedAt;
    }
  });
}

function instantOf({ wall, zone }: Moment, later = 0): string {
  const text =
    instant.safeParse(new Date(wall + later).toJSON()).success &&
    new Date(zone.instantOf(wall + later)).toJSON();
  if (!text) throw unreadable;
  return text;
}

function occurrencesOf(entry: Entry, replaced: readonly Moment[], { town, warn }: Session): Occurrence[] {
  const { line, details, starts, duration, replaces, repeats } = entry;
  if (entry.cancelled)
    throw new LeftOut({ en: 'It is marked as cancelled.', fr: 'Il est marqué comme annulé.' });
  const objection = details.position && objectionTo(details.position, town);
  if (objection) warn(line, objection);
  return except(starts, replaced).map((start) => {
    const startsAt = instantOf(start);
    return {
      line,
      ...details,
      position: objection ? null : details.position,
      recurrenceId: replaces ? instantOf(replaces) : repeats ? startsAt : null,
      allDay: start.isDate,
      day: dayOf(startsAt, town.timeZone),
      startsAt,
      endsAt: instantOf(start, duration),
    };
  });
}

/** Every occurrence from each event's first to the horizon, with exceptions and moved dates applied. */
export async function readOccurrences(calendar: string, session: Session): Promise<Occurrence[]> {
  const entries = await readEntries(calendar, session);
  if (entries.some((entry) => entry.cutShort)) {
    const horizon = session.formats.day(horizonOf(session));
    session.note({
      en: `Repeating dates are imported up to ${horizon}. Import the file again next year for later ones.`,
      fr: `Les dates qui se répètent sont importées jusqu’au ${horizon}. Réimportez le fichier l’an prochain pour les suivantes.`,
    });
  }
  const changes = groupBy(
    entries.filter(({ replaces }) => replaces),
    ({ details }) => details.uid,
  );
  const replacedIn = ({ details, replaces }: Entry): Moment[] =>
    replaces ? [] : (changes.get(details.uid)?.flatMap((change) => change.replaces ?? []) ?? []);
  const read = await readEach(entries, session, (entry) => ({
    occurrences: occurrencesOf(entry, replacedIn(entry), session),
  }));
  return read.flatMap(({ occurrences }) => occurrences);
}
