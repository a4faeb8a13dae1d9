import { Refusal } from '@belfry/core/api/refusal';
import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Language, Localized } from '@belfry/core/i18n/language';
import { clockTimeOf, dayOf } from '@belfry/core/time/days';
import pLimit from 'p-limit';
import Papa from 'papaparse';
import { inTransaction, type Context } from '../context';
import type { Streamed } from '../files/download';
import { throughDisk } from '../files/temporary';
import { guardText } from './cells/text';
import { inBatches, type Many } from './turns';

export type Cell = string | number | boolean | readonly string[] | null | undefined;
export type ExportContext = Context & { language: Language; request: Pick<Request, 'signal'> };

export interface Exporter {
  feature: FeatureKey;
  /** For a feature with several lists. */
  kind?: string;
  csv(context: ExportContext): Promise<Streamed>;
}

/** A moment as a spreadsheet reads it. */
export const onTownClocks = (instant: string | null, { town }: Context): Cell =>
  instant && `${dayOf(instant, town.timeZone)} ${clockTimeOf(instant, town.timeZone)}`;

/** What a spreadsheet set to each language expects. */
const conventions = {
  en: { delimiter: ',', decimalMark: '.', yes: 'yes', no: 'no' },
  fr: { delimiter: ';', decimalMark: ',', yes: 'oui', no: 'non' },
};

function csvLines(rows: readonly (readonly Cell[])[], language: Language): string {
  const { delimiter, decimalMark, yes, no } = conventions[language];
  const write = (cell: Cell): string => {
    if (typeof cell === 'number') return String(cell).replace('.', decimalMark);
    if (typeof cell === 'boolean') return cell ? yes : no;
    return guardText([cell ?? ''].flat().join('; '));
  };
  const csv = Papa.unparse(
    rows.map((row) => row.map(write)),
    // LibreOffice splits on commas, semicolons and tabs alike.
    { delimiter, quotes: (text: string) => /[,;\t]/.test(text) },
  );
  return `${csv}\r\n`;
}

/** Without the byte-order mark, Excel does not take the file for UTF-8. */
export const writeCsv: typeof csvLines = (rows, language) => `\uFEFF${csvLines(rows, language)}`;

type Cells<Key extends string> = Partial<Record<Key, Cell>>;

interface CsvExport<Key extends string, Item extends object> extends Omit<Exporter, 'csv'> {
  columns: Partial<Record<Key, { label: Localized }>>;
  /** A list that imports or residents can make long comes from a `cursor`. */
  items(context: ExportContext): Many<Item> | Promise<Many<Item>>;
  /** The cells that are not simply the item's field of the same name. A column that has neither is left out. */
  cells?(item: Item, context: ExportContext): Cells<NoInfer<Key>>;
}

const brokenOff = (): Refusal =>
  new Refusal(400, 'broken_off', {
    en: 'The download was broken off.',
    fr: 'Le téléchargement a été interrompu.',
  });

async function* textOf<Key extends string, Item extends object>(
  { columns, items, cells }: CsvExport<Key, Item>,
  context: ExportContext,
): AsyncGenerator<string> {
  const { language, request } = context;
  const allKeys = Object.keys(columns) as Key[];
  const headerOf = (keys: Key[]): string =>
    writeCsv([keys.map((key) => columns[key]?.label[language])], language);
  let keys: Key[] = [];
  for await (const batch of inBatches(await items(context))) {
    if (request.signal.aborted) throw brokenOff();
    const rows = batch.map((item): Cells<Key> => Object.assign({}, item, cells?.(item, context)));
    if (keys.length === 0) {
      keys = allKeys.filter((key) => rows.some((row) => key in row));
      yield headerOf(keys);
    }
    yield csvLines(
      rows.map((row) => keys.map((key) => row[key])),
      language,
    );
  }
  if (keys.length === 0) yield headerOf(allKeys);
}

/** Each holds a connection to the database, though not while a slow reader downloads it. */
const fewAtATime = pLimit(2);

/** Given its importer's columns, the export imports back. */
export const csvExporter = <Key extends string, Item extends object>(
  definition: CsvExport<Key, Item>,
): Exporter => ({
  feature: definition.feature,
  kind: definition.kind,
  csv: (context) =>
    fewAtATime(() => inTransaction(context, (within) => throughDisk(textOf(definition, within)))),
});
