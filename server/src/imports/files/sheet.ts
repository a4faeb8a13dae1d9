import { IMPORT_MAX_ROWS } from '@belfry/core/imports/staffApi';

export interface SheetRow {
  /** Where it starts in a text editor; its row in a workbook; its place among a GeoJSON file's features. */
  line: number;
  cells: string[];
}

/** What every tabular format comes down to: its rows that are not blank, with titles and header still in. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** The file held numbers as numbers, so 1.234 in a cell is not a thousand and more. */
  typed?: true;
}

/** How many rows the header is looked for in. */
export const HEADER_WITHIN = 30;
export const MOST_ROWS = IMPORT_MAX_ROWS + HEADER_WITHIN;
export const MOST_COLUMNS = 1000;
export const MOST_CELLS = 5_000_000;

/** A ruled line or a row of dashes says nothing. */
export const saysSomething = (cells: readonly string[]): boolean =>
  cells.some((cell) => /[\p{L}\d]/u.test(cell));

export const isFilled = (cell: string): boolean => /\S/.test(cell);
