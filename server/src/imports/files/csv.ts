import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { piecesOf } from '../turns';
import { badFile, tooManyRows } from './refusals';
import { MOST_ROWS, saysSomething, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [';', '\t', ',', '|', '; ', ', '];
const PIECE_LENGTH = 100_000;

/** How many of the first rows this delimiter cuts cleanly into the same number of cells. */
function agreement(sample: string, delimiter: string): number {
  const rowsByWidth = new Map<number, number>();
  for (const cells of Papa.parse<string[]>(sample, { delimiter }).data) {
    if (cells.length > 1 && !cells.some((cell) => cell.startsWith(' "')))
      rowsByWidth.set(cells.length, (rowsByWidth.get(cells.length) ?? 0) + 1);
  }
  return Math.max(0, ...rowsByWidth.values());
}

/** Papa Parse's own guess is misled by a title above the table, and by decimal commas. */
function delimiterOf(text: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => agreement(text.slice(0, PIECE_LENGTH), delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

export async function readCsv(text: string): Promise<Sheet> {
  const rows: SheetRow[] = [];
  let line = 1;
  function step({ data: cells, errors }: Papa.ParseStepResult<string[]>): void {
    const content = cells.join();
    // The open quotation mark has swallowed the rows below it.
    if (errors.length > 0 && content.trimEnd().includes('\n')) {
      throw badFile({
        en: `Line ${line} opens a quotation mark (") and does not close it properly. Correct it and try again.`,
        fr: `La ligne ${line} ouvre un guillemet (") sans bien le refermer. Corrigez-la, puis réessayez.`,
      });
    }
    if (saysSomething(cells) && rows.push({ line, cells }) > MOST_ROWS) throw tooManyRows();
    line += content.split('\n').length;
  }
  const pieces = Readable.from(piecesOf(text, PIECE_LENGTH));
  const format = { delimiter: delimiterOf(text), newline: '\n' } as const;
  await new Promise((complete, error) => Papa.parse<string[]>(pieces, { ...format, step, complete, error }));
  return { name: '', rows };
}
