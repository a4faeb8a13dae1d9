import { Refusal } from '@belfry/core/api/refusal';
import { MEGABYTE } from '@belfry/core/files/api';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { tooManyCells, tooManyRows, unknownFormat } from './refusals';
import { MOST_CELLS, MOST_ROWS, saysSomething, type Sheet } from './sheet';

const MOST_UNPACKED_BYTES = 64 * MEGABYTE;
const EXCEL_LAST_ROW = 1_048_576;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The reader fills in every cell up to the farthest one, so one far-off cell could take all the memory. */
function requireModestExtent(xml: string): void {
  let [rows, columns] = [0, 0];
  const addresses = /<(?:\w+:)?(?:row|c)\s[^<>]{0,200}?\br=["']([A-Z]*)(\d+)["']([^<>]*)>/gi;
  for (const [, letters = '', row, rest = ''] of xml.matchAll(addresses)) {
    if (Number(row) > EXCEL_LAST_ROW) throw tooManyRows();
    if (letters === '' || rest.endsWith('/')) continue;
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  if (rows > MOST_ROWS) throw tooManyRows();
  if (rows * columns > MOST_CELLS) throw tooManyCells();
}

/** A copy of the workbook's XML that is known to be of a bearable size. fflate never inflates past a stated size. */
function checkedCopy(bytes: Buffer): Buffer {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      if (unpacked > MOST_UNPACKED_BYTES) throw tooManyCells();
      return true;
    },
  });
  for (const part of Object.values(parts)) requireModestExtent(strFromU8(part));
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

/** A workbook's dates have no time zone: the reader gives their clock time as UTC, at times a millisecond short. */
function textOf(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  const [day = '', time = ''] = new Date(value.getTime() + 500).toISOString().slice(0, 16).split('T');
  return day < '1900' ? time : `${day} ${time}`.replace(' 00:00', '');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    return (await readXlsxFile(checkedCopy(bytes))).map(({ sheet, data }) => ({
      name: sheet,
      typed: true,
      rows: data
        .map((values, index) => ({ line: index + 1, cells: values.map(textOf) }))
        .filter(({ cells }) => saysSomething(cells)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : unknownFormat();
  }
}
