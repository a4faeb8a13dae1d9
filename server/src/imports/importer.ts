import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Localized } from '@belfry/core/i18n/language';
import { inTransaction, type Context } from '../context';
import type { ImportFile } from './files/openFile';
import {
  matched,
  pairItems,
  withoutRepeats,
  type Identity,
  type Lined,
  type Matched,
  type Stored,
} from './identity';
import type { Session } from './session';
import { piecesOf } from './turns';

/** Where a feature keeps what it imports, whatever the file's format. */
export interface Destination<Item extends object> {
  feature: FeatureKey;
  /** For a feature with several lists. */
  kind?: { key: string; label: Localized };
  /** For items that span rows, such as the dishes of one menu. */
  combine?(items: Lined<Item>[], session: Session): Lined<Item>[];
  /** What is there already, typed in or imported. */
  stored(context: Context): Promise<Stored<NoInfer<Item>>[]>;
  /** The ways to recognise a stored item in a row, the strictest first. */
  identities: readonly [Identity<Item>, ...Identity<Item>[]];
  /** Rows that share their first identity are one item, and the later ones are reported. By default they are twins. */
  unique?: true;
  /** An item in a few words, for the preview. */
  describe(item: Item, session: Session): string;
  /** Inserts or updates a batch of items by `id`, in one statement: see `upsertById`. */
  save(context: Context, items: Matched<Item>[]): Promise<unknown>;
  /** Infinity for items that can only be saved all together. */
  batchSize?: number;
}

/** One way to fill a feature from a file. `tableImporter` and `calendarImporter` make them. */
export interface Importer extends Pick<Destination<object>, 'feature' | 'kind'> {
  format: 'table' | 'calendar';
  /** How well the file suits it, to tell a feature's kinds apart. */
  fit?(file: ImportFile): number;
  run(file: ImportFile, session: Session): Promise<void>;
}

const SAMPLES = 5;

/** Pairs what was read with what is stored, reports it and, unless this is a preview, saves it all or nothing. */
export async function deliver<Item extends object>(
  destination: Destination<Item>,
  read: Lined<Item>[],
  session: Session,
): Promise<void> {
  const { feature, identities } = destination;
  const { report, options } = session;
  const combined = destination.combine?.(read, session) ?? read;
  const items = destination.unique ? await withoutRepeats(combined, identities[0], session) : combined;

  await inTransaction(session, async (context) => {
    // Two imports of one file at once would each find its rows new.
    await context.db.run(`select pg_advisory_xact_lock(hashtext($1))`, [`import ${feature}`]);
    const pairs = await pairItems<Item>(items, await destination.stored(context), identities);
    const toSave = (item: Lined<Item>): Matched<Item> => matched(item, pairs.get(item));
    report.created = items.length - pairs.size;
    report.updated = pairs.size;
    report.samples = [false, true]
      .flatMap((known) => items.filter((item) => pairs.has(item) === known).slice(0, SAMPLES))
      .map(toSave)
      .map((item) => ({ line: item.line, text: destination.describe(item, session), isNew: item.isNew }));
    if (options.dryRun) return;

    let done = 0;
    for await (const batch of piecesOf(items, destination.batchSize)) {
      session.onProgress?.({ step: 'saving', done, total: items.length });
      await destination.save(context, batch.map(toSave));
      done += batch.length;
    }
  });
}
