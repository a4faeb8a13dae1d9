import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Localized } from '@belfry/core/i18n/language';
import { inTransaction, type Context } from '../context';
import type { ImportFile } from './files/openFile';
import { matched, pairItems, withoutRepeats, type Identity, type Matched, type Stored } from './identity';
import type { Lined } from './readEach';
import type { Session } from './session';
import { mapped, type List, type Spool } from './spool';
import { inBatches, inTurns, type Many } from './turns';

/** Where a feature keeps what it imports, whatever the file's format. */
export type Destination<Item extends object> = Shelf<Item> & Saving<Item>;

interface Shelf<Item extends object> {
  feature: FeatureKey;
  /** For a feature with several lists. */
  kind?: { key: string; label: Localized };
  /** For items that span rows, such as the dishes of one menu. */
  combine?(items: Spool<Lined<Item>>, session: Session): Promise<List<Lined<Item>>>;
  /** What is there already, typed in or imported: see `cursor`. */
  stored(context: Context): Many<Stored<NoInfer<Item>>>;
  /** The ways to recognise a stored item in a row, the strictest first. */
  identities: readonly [Identity<Item>, ...Identity<Item>[]];
  /** Rows that share their first identity are one item, and the later ones are reported. By default they are twins. */
  unique?: true;
  /** An item in a few words, for the preview. */
  describe(item: Item, session: Session): string;
}

type Saving<Item> =
  | {
      /** Inserts or updates a batch of items by `id`, in one statement: see `upsertById`. */
      save(context: Context, items: Matched<Item>[]): Promise<unknown>;
    }
  | {
      /** For items that can only be saved all together. */
      saveAll(session: Session, items: List<Item>): Promise<unknown>;
    };

/** One way to fill a feature from a file. `tableImporter` and `calendarImporter` make them. */
export interface Importer extends Pick<Destination<object>, 'feature' | 'kind'> {
  format: 'table' | 'calendar';
  /** How well the file suits it, to tell a feature's kinds apart. */
  fit?(file: ImportFile): Promise<number>;
  run(file: ImportFile, session: Session): Promise<void>;
}

const SAMPLES = 5;

/** The first few new items, then the first few known ones, each with its index. */
async function firstOfEach<Item>(items: List<Item>, pairs: Map<number, number>): Promise<[Item, number][]> {
  const [fresh, known]: [[Item, number][], [Item, number][]] = [[], []];
  const wanted = Math.min(SAMPLES, pairs.size) + Math.min(SAMPLES, items.length - pairs.size);
  let index = 0;
  for await (const item of inTurns(items)) {
    const found = pairs.has(index) ? known : fresh;
    if (found.length < SAMPLES) found.push([item, index]);
    if (fresh.length + known.length === wanted) break;
    index += 1;
  }
  return [...fresh, ...known];
}

/** Pairs what was read with what is stored, reports it and, unless this is a preview, saves it all or nothing. */
export async function deliver<Item extends object>(
  destination: Destination<Item>,
  read: Spool<Lined<Item>>,
  session: Session,
): Promise<void> {
  const { feature, identities } = destination;
  const { report, options } = session;
  const combined = (await destination.combine?.(read, session)) ?? read;
  const items = destination.unique ? await withoutRepeats(combined, identities[0], session) : combined;

  await inTransaction(session, async (context) => {
    // Two imports of one file at once would each find its rows new.
    await context.db.run(`select pg_advisory_xact_lock(hashtext($1))`, [`import ${feature}`]);
    const stored = await session.newSpool<Stored<Item>>().fill(destination.stored(context));
    const pairs = await pairItems<Item>(items, stored, identities);
    function toSave(item: Lined<Item>, index: number): Matched<Item> {
      const pair = pairs.get(index);
      return matched(item, pair === undefined ? undefined : stored.at(pair));
    }
    report.created = items.length - pairs.size;
    report.updated = pairs.size;
    report.samples = (await firstOfEach(items, pairs))
      .map((sample) => toSave(...sample))
      .map((item) => ({ line: item.line, text: destination.describe(item, session), isNew: item.isNew }));
    if (options.dryRun) return;

    const tell = (done: number): void => session.onProgress?.({ step: 'saving', done, total: items.length });
    let done = 0;
    tell(done);
    if ('saveAll' in destination) return void (await destination.saveAll(context, items));
    for await (const batch of inBatches(mapped(items, toSave))) {
      await destination.save(context, batch);
      tell((done += batch.length));
    }
  });
}
