import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Language, Localized } from '@belfry/core/i18n/language';
import { clockTimeOf, dayOf } from '@belfry/core/time/days';
import Papa from 'papaparse';
import type { Context } from '../context';
import { guardText } from './cells/text';
import { piecesOf } from './turns';

export type Cell = string | number | boolean | readonly string[] | null | undefined;
export type ExportContext = Context & { language: Language };

export interface Exporter {
  feature: FeatureKey;
  /** For a feature with several lists. */
  kind?: string;
  csv(context: ExportContext): Promise<Buffer>;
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

/** Given its importer's columns, the export imports back. */
export function csvExporter<Key extends string>({
  columns,
  rows,
  ...list
}: Omit<Exporter, 'csv'> & {
  columns: Partial<Record<Key, { label: Localized }>>;
  /** A column that the rows lack is left out of the file. */
  rows(context: ExportContext): Promise<readonly Partial<Record<NoInfer<Key>, Cell>>[]>;
}): Exporter {
  return {
    ...list,
    async csv(context) {
      const items = await rows(context);
      const keys = (Object.keys(columns) as Key[]).filter((key) => key in (items[0] ?? columns));
      const header = keys.map((key) => columns[key]?.label[context.language]);
      const parts = [Buffer.from(writeCsv([header], context.language))];
      for await (const batch of piecesOf(items)) {
        const cells = batch.map((item) => keys.map((key) => item[key]));
        parts.push(Buffer.from(csvLines(cells, context.language)));
      }
      return Buffer.concat(parts);
    },
  };
}
