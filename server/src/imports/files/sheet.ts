import { IMPORT_MAX_ROWS } from '@belfry/core/imports/staffApi';
import type { List, Spool } from '../spool';
import { tooLong, tooManyCells, tooManyRows } from './refusals';

export interface SheetRow {
  /** Where it starts in a text editor; its row in a workbook; its place among a GeoJSON file's features. */
  line: number;
  cells: string[];
}

/** What every tabular format comes down to: its rows that are not blank, with titles and header still in. */
export interface Sheet {
  name: string;
  rows: List<SheetRow>;
  /** The file held numbers as numbers, so 1.234 in a cell is not a thousand and more. */
  typed?: true;
}

/** How many rows the header is looked for in. */
export const HEADER_WITHIN = 30;
export const MOST_ROWS = IMPORT_MAX_ROWS + HEADER_WITHIN;
export const MOST_COLUMNS = 1000;
/** Empty ones included: a spreadsheet has no more. */
export const MOST_CELLS_IN_ROW = 16_384;
export const MOST_CELLS = 5_000_000;
/** In characters. It holds for a calendar's event too. */
export const LONGEST_ROW = 1_000_000;
/** No field takes so much, so the rest of a cell changes nothing. Outlines on a map are often longer. */
const LONGEST_CELL = 100_000;

/** A ruled line or a row of dashes says nothing. */
export const saysSomething = (cells: readonly string[]): boolean =>
  cells.some((cell) => /[\p{L}\d]/u.test(cell));

export const isFilled = (cell: string): boolean => /\S/.test(cell);

export const padded = (cells: readonly string[], width: number): string[] =>
  cells.concat(Array<string>(width - cells.length).fill(''));

export function addRow(rows: Spool<SheetRow>, { line, cells }: SheetRow): void {
  if (cells.length > MOST_CELLS_IN_ROW) throw tooManyCells();
  const kept = cells.map((cell) => cell.slice(0, LONGEST_CELL));
  if (kept.reduce((length, cell) => length + cell.length + 1, 0) > LONGEST_ROW) throw tooLong(line);
  if (rows.push({ line, cells: kept }) > MOST_ROWS) throw tooManyRows();
}
