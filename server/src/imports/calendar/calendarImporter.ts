import { deliver, type Destination, type Importer } from '../importer';
import { readEach, type Session } from '../session';
import { nameOf } from './events';
import { readOccurrences, type Occurrence } from './occurrences';

interface CalendarImport<Item extends object, Prepared> extends Destination<Item> {
  /** Runs once before the occurrences are read: to look things up, or to `session.ask` something. */
  prepare?(
    occurrences: readonly Occurrence[],
    session: Session,
    calendarName: string,
  ): Prepared | Promise<Prepared>;
  /** Null passes the occurrence over without a word; throwing `LeftOut` gives a reason. */
  read(occurrence: Occurrence, prepared: Prepared, session: Session): Item | null;
}

/** An importer for iCalendar files. */
export function calendarImporter<Item extends object, Prepared = undefined>(
  definition: CalendarImport<Item, Prepared>,
): Importer {
  return {
    feature: definition.feature,
    kind: definition.kind,
    format: 'calendar',
    async run(file, session) {
      const calendar = file.calendar ?? '';
      const occurrences = await readOccurrences(calendar, session);
      const prepared = (await definition.prepare?.(occurrences, session, nameOf(calendar))) as Prepared;
      const items = await readEach(occurrences, session, (occurrence) =>
        definition.read(occurrence, prepared, session),
      );
      await deliver(definition, items, session);
    },
  };
}
