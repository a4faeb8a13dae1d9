import { emptyFile } from '../files/refusals';
import { deliver, type Destination, type Importer } from '../importer';
import { readEach } from '../readEach';
import type { Session } from '../session';
import { inTurns } from '../turns';
import type { Occurrence } from './occurrences';

interface CalendarReading<Item extends object, Prepared> {
  /** Runs once before the occurrences are read: to look things up, or to `session.ask` something. */
  prepare?(
    occurrences: AsyncIterable<Occurrence>,
    session: Session,
    calendarName: string,
  ): Prepared | Promise<Prepared>;
  /** Null passes the occurrence over without a word; throwing `LeftOut` gives a reason. */
  read(occurrence: Occurrence, prepared: Prepared, session: Session): Item | null;
}

/** An importer for iCalendar files. */
export function calendarImporter<Item extends object, Prepared = undefined>(
  definition: CalendarReading<Item, Prepared> & Destination<Item>,
): Importer {
  return {
    feature: definition.feature,
    kind: definition.kind,
    format: 'calendar',
    async run({ calendar }, session) {
      if (!calendar?.events.length) throw emptyFile();
      // Its libraries are loaded by the first calendar.
      const { readOccurrences } = await import('./occurrences');
      const occurrences = await readOccurrences(calendar, session);
      const prepared = (await definition.prepare?.(inTurns(occurrences), session, calendar.name)) as Prepared;
      const items = await readEach(occurrences, session, (occurrence) =>
        definition.read(occurrence, prepared, session),
      );
      await deliver(definition, items, session);
    },
  };
}
