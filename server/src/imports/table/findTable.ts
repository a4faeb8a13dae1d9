import { IMPORT_MAX_ROWS } from '@belfry/core/imports/staffApi';
import { tooManyCells, tooManyRows } from '../files/refusals';
import { HEADER_WITHIN, isFilled, MOST_COLUMNS, type Sheet, type SheetRow } from '../files/sheet';
import { sliced } from '../spool';
import { inTurns } from '../turns';
import type { Columns } from './columns';
import { recogniser, type Mapping } from './mapping';

/** A sheet without what stands above its header. */
export interface Table extends Sheet {
  header: SheetRow;
  /** Each column's first value. */
  examples: string[];
  mapping: Mapping;
  /** The higher, the better the table suits these columns. */
  fit: number;
}

const indexOfMost = (counts: readonly number[]): number => counts.indexOf(Math.max(...counts));

/** The row in which most names are known. One name alone may be a title's or a value, so then it is the first full row. */
function headerIndexIn(rows: readonly SheetRow[], recognise: (headers: string[]) => Mapping): number {
  const widths = rows.map(({ cells }) => cells.filter(isFilled).length);
  const known = rows.map(({ cells }) => recognise(cells).size);
  return indexOfMost(known.some((count) => count > 1) ? known : widths);
}

export async function findTable(sheet: Sheet, columns: Columns): Promise<Table | undefined> {
  const top = [...sliced(sheet.rows, 0, HEADER_WITHIN)];
  if (top.some(({ cells }) => cells.findLastIndex(isFilled) >= MOST_COLUMNS)) throw tooManyCells();
  const recognise = recogniser(columns);
  const headerIndex = headerIndexIn(top, (cells) => recognise(cells.slice(0, MOST_COLUMNS)));
  const [first, rows] = [top[headerIndex], sliced(sheet.rows, headerIndex + 1)];
  if (!first || rows.length === 0) return undefined;
  if (rows.length > IMPORT_MAX_ROWS) throw tooManyRows();

  const header = { ...first, cells: first.cells.slice(0, MOST_COLUMNS) };
  const examples: string[] = [];
  for await (const { cells } of inTurns(rows)) {
    cells.forEach((cell, index) => {
      if (index < MOST_COLUMNS && examples[index] === undefined && isFilled(cell)) examples[index] = cell;
    });
  }
  const mapping = recognise(header.cells, (index) => examples[index] === undefined);
  const missing = Object.entries(columns).filter(([key, column]) => column.required && !mapping.has(key));
  return { ...sheet, header, rows, examples, mapping, fit: mapping.size - missing.length * MOST_COLUMNS };
}
