import type { Localized } from '@belfry/core/i18n/language';
import type { Session } from './session';
import type { List, Spool } from './spool';
import { inTurns } from './turns';

export type Lined<Item> = Item & { line: number };

/** Throw it while reading a row or an event. It is no Error, whose stack would cost more than reading the row. */
export class LeftOut {
  constructor(readonly text: Localized) {}
}

/** Thrown when a row's meaning depends on its whole column. The row is read again once that has been looked through. */
export class NotYet {
  constructor(readonly ready: Promise<unknown>) {}
}

/** Reads each row or event. One that gives null is passed over; one that throws `LeftOut` is reported. */
export async function readEach<Source extends { line: number }, Item extends object>(
  sources: List<Source>,
  session: Session,
  read: (source: Source) => Item | null | Promise<Item>,
): Promise<Spool<Lined<Item>>> {
  const items = session.newSpool<Lined<Item>>();

  async function readOne(source: Source): Promise<void> {
    session.problems.confirm();
    try {
      const item = await read(source);
      if (item) items.push({ line: source.line, ...item });
    } catch (thrown) {
      if (!(thrown instanceof LeftOut || thrown instanceof NotYet)) throw thrown;
      // Its lesser problems no longer matter, or will be found again.
      session.problems.retract();
      if (thrown instanceof LeftOut) session.leaveOut(source.line, thrown.text);
      else await thrown.ready.then(() => readOne(source));
    }
  }

  let done = 0;
  for await (const source of inTurns(sources)) {
    session.onProgress?.({ step: 'reading', done: ++done, total: sources.length });
    await readOne(source);
  }
  return items;
}
