import { cleanText, oneLine } from '../cells/text';
import type { ImportFile } from '../files/openFile';
import { emptyFile } from '../files/refusals';
import { isFilled, type SheetRow } from '../files/sheet';
import { deliver, type Destination, type Importer } from '../importer';
import { readEach } from '../readEach';
import { Undecided, type Session } from '../session';
import { mapped, type List } from '../spool';
import { inTurns } from '../turns';
import type { Columns } from './columns';
import { conventionsOf } from './conventions';
import { findTable, type Table } from './findTable';
import { corrected, withoutDbaseSuffix } from './mapping';
import { shortened } from './problems';
import { Row } from './row';

interface TableReading<Key extends string, Item extends object, Prepared> {
  columns: Columns<Key>;
  /** Runs once before the rows are read: to look things up, or to `session.ask` which rows are wanted. */
  prepare?(rows: AsyncIterable<Pick<Row<Key>, 'text'>>, session: Session): Prepared | Promise<Prepared>;
  /**
   * Null passes the row over without a word; `row.leaveOut` gives a reason. Leave blanks blank: they erase nothing.
   * Start no object with a spread: on Node 20, each would get a hidden class of its own, heavier than its values.
   */
  read(row: Row<Key>, prepared: Prepared, session: Session): Item | null;
}

async function tablesIn({ sheets }: ImportFile, columns: Columns): Promise<Table[]> {
  const tables: (Table | undefined)[] = [];
  for await (const sheet of inTurns(sheets)) tables.push(await findTable(sheet, columns));
  return tables.filter((table) => table !== undefined);
}

function chooseTable(tables: Table[], session: Session): Table {
  const name = session.ask({
    key: 'sheet',
    text: { en: 'Which sheet?', fr: 'Quelle feuille ?' },
    choices: tables.map((table) => ({ value: table.name, label: table.name })),
    suggested: tables.toSorted((a, b) => b.fit - a.fit)[0]?.name,
  });
  const table = tables.find((candidate) => candidate.name === name);
  if (!table) throw emptyFile();
  return table;
}

function reportMapping(
  { header, examples, mapping }: Table,
  columns: Columns,
  { report, language }: Session,
): void {
  const shown = (cell = ''): string => shortened(oneLine(cleanText(cell)));
  report.columns = header.cells.map((name, index) => ({
    name: withoutDbaseSuffix(shown(name)),
    example: shown(examples[index]),
  }));
  report.fields = Object.entries(columns).map(([key, { label, required = false }]) => ({
    key,
    label: label[language],
    required,
    column: (mapping.get(key) ?? -1) + 1,
  }));
  const missing = report.fields.find((field) => field.required && field.column === 0);
  if (!missing) return;
  const text = {
    en: `No column was recognised as “${missing.label}” (${missing.key}). Choose it, or give it that name in the file.`,
    fr: `Aucune colonne n’a été reconnue comme « ${missing.label} » (${missing.key}). Choisissez-la, ou donnez-lui ce nom dans le fichier.`,
  };
  throw new Undecided(text, header.line);
}

/** "Total" followed by sums alone, unlike the row of a petrol station of that name. */
function isTotal({ cells }: SheetRow): boolean {
  const [first = '', ...others] = cells.filter(isFilled);
  return (
    /^\s*(grand )?tota(l|ux)( g[eé]n[eé]ral)?[\s:\d]*$/i.test(first) &&
    others.every((cell) => /^(?!0\d)[-\d\s.,€]+$/.test(cell))
  );
}

/** Without the header where it is repeated for printing, a closing total, and rows whose cells have slipped. */
async function dataRows({ header, rows }: Table, session: Session): Promise<List<SheetRow>> {
  const kept = session.newSpool<SheetRow>();
  let toCome = rows.length;
  for await (const row of inTurns(rows)) {
    toCome -= 1;
    if (row.cells.slice(header.cells.length).some(isFilled)) {
      session.leaveOut(row.line, {
        en: 'It has more cells than the header. A text that holds the separator needs quotation marks.',
        fr: 'Elle a plus de cellules que l’en-tête. Un texte qui contient le séparateur doit être entre guillemets.',
      });
    } else if (toCome === 0 && isTotal(row)) {
      session.leaveOut(row.line, { en: 'It is a total.', fr: 'C’est un total.' });
    } else if (header.cells.some((name, column) => name !== row.cells[column])) kept.push(row);
  }
  return kept;
}

const takenAsHeader = {
  en: 'This line is taken as the columns’ names. If it is an item, add a line of names above it.',
  fr: 'Cette ligne est lue comme les noms des colonnes. Si c’est un élément, ajoutez une ligne de noms au-dessus.',
};

/** An importer for CSV, XLSX and GeoJSON. `numbers/transfer.ts` is a short example. */
export function tableImporter<Key extends string, Item extends object, Prepared = undefined>(
  definition: TableReading<Key, Item, Prepared> & Destination<Item>,
): Importer {
  const { feature, kind, columns } = definition;
  return {
    feature,
    kind,
    format: 'table',
    fit: async (file) => Math.max(...(await tablesIn(file, columns)).map(({ fit }) => fit)),
    async run(file, session) {
      const found = chooseTable(await tablesIn(file, columns), session);
      const mapping = corrected(found.mapping, session.options.columns, columns, found.header.cells);
      const table = { ...found, mapping };
      reportMapping(table, columns, session);
      if (found.mapping.size === 0) session.warn(found.header.line, takenAsHeader);

      const conventions = conventionsOf(table, session);
      const reading = { columns, mapping, conventions, session };
      const rows = mapped(await dataRows(table, session), (row) => new Row(row, reading));
      const prepared = (await definition.prepare?.(inTurns(rows), session)) as Prepared;
      const items = await readEach(rows, session, (row) => definition.read(row, prepared, session));
      conventions.reportDoubts();
      await deliver(definition, items, session);
    },
  };
}
