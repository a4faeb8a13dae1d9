import { Refusal } from '@belfry/core/api/refusal';
import { mapped, type List, type NewSpool, type Spool } from '../../spool';
import { tooLong, tooManyCells, tooManyRows, unknownFormat } from '../refusals';
import {
  addRow,
  LONGEST_ROW,
  MOST_CELLS,
  MOST_CELLS_IN_ROW,
  MOST_ROWS,
  padded,
  saysSomething,
  type Sheet,
  type SheetRow,
} from '../sheet';
import { withArchive, type Attributes, type ReadPart } from './archive';
import { cellText, readDateStyles, readTexts, unescaped, type Lookups } from './cells';

const MOST_SHEETS = 1000;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** Every row is as wide as the widest. A row or a cell that gives no address follows the one before. */
async function readRows(
  readPart: ReadPart,
  part: string,
  lookups: Lookups,
  rows: Spool<SheetRow>,
): Promise<List<SheetRow>> {
  let row: SheetRow = { line: 0, cells: [] };
  let [column, rowLength, width] = [0, 0, 0];

  function nextRow({ r: number }: Attributes): void {
    if (saysSomething(row.cells)) addRow(rows, row);
    row = { line: Number(number) || row.line + 1, cells: [] };
    [column, rowLength] = [0, 0];
  }

  function addCell(value: string, attributes: Attributes): void {
    const [, letters, line = row.line] = /^([A-Z]{1,3})(\d+)$/i.exec(attributes.r ?? '') ?? [];
    column = letters ? columnNumber(letters) : column + 1;
    row.line = Number(line);
    const text = cellText(value, attributes, lookups);
    if (text === '') return;
    width = Math.max(width, column);
    rowLength += text.length;
    if (row.line > MOST_ROWS) throw tooManyRows();
    if (width > MOST_CELLS_IN_ROW || Math.max(row.line, rows.length) * width > MOST_CELLS)
      throw tooManyCells();
    if (rowLength > LONGEST_ROW) throw tooLong(row.line);
    while (row.cells.length < column) row.cells.push('');
    row.cells[column - 1] = text;
  }

  await readTexts(readPart, part, 'c', addCell, nextRow);
  nextRow({});
  return mapped(rows, ({ line, cells }) => ({ line, cells: padded(cells, width) }));
}

interface Contents {
  /** Each sheet's name, by its part. */
  sheets: Map<string, string>;
  strings?: string;
  styles?: string;
  countsFrom1904: boolean;
}

async function readContents(readPart: ReadPart, has: (part: string) => boolean): Promise<Contents> {
  const contents: Contents = { sheets: new Map(), countsFrom1904: false };
  const sheetParts = new Map<string | undefined, string>();
  await readPart('xl/_rels/workbook.xml.rels', {
    open(_, attributes) {
      const { Id, Type = '', Target = '' } = attributes();
      const part = Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`;
      if (Type.endsWith('/worksheet') && sheetParts.set(Id, part).size > MOST_SHEETS) throw tooManyCells();
      if (Type.endsWith('/sharedStrings') && has(part)) contents.strings = part;
      if (Type.endsWith('/styles') && has(part)) contents.styles = part;
    },
  });
  await readPart('xl/workbook.xml', {
    open(element, attributes) {
      const { id, name, date1904 } = attributes();
      const part = sheetParts.get(id);
      if (element === 'sheet' && name && part) contents.sheets.set(part, unescaped(name));
      contents.countsFrom1904 ||= date1904 === '1' || date1904 === 'true';
    },
  });
  return contents;
}

/** The XLSX libraries hold a whole sheet, or all of a workbook's texts, in memory. This holds a row. */
export async function readWorkbook(path: string, newSpool: NewSpool): Promise<Sheet[]> {
  try {
    return await withArchive(path, async (readPart, has) => {
      const { sheets, strings, styles, countsFrom1904 } = await readContents(readPart, has);
      const dateStyles = styles ? await readDateStyles(readPart, styles) : [];
      const lookups = { strings: newSpool<string>(), dateStyles, countsFrom1904 };
      if (strings) await readTexts(readPart, strings, 'si', (text) => lookups.strings.push(text));
      const read: Sheet[] = [];
      for (const [part, name] of sheets)
        read.push({ name, typed: true, rows: await readRows(readPart, part, lookups, newSpool()) });
      return read;
    });
  } catch (error) {
    // A failed system call, as on a full disk, is no fault of the file.
    throw error instanceof Refusal || (error as NodeJS.ErrnoException).syscall ? error : unknownFormat();
  }
}
