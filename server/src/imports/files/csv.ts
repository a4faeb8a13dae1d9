import { Readable } from 'node:stream';
import type { Refusal } from '@belfry/core/api/refusal';
import Papa from 'papaparse';
import type { NewSpool } from '../spool';
import { inTurns } from '../turns';
import { requireSoundAccents } from './accents';
import { badFile, tooManyCells } from './refusals';
import { addRow, LONGEST_ROW, saysSomething, type Sheet, type SheetRow } from './sheet';
import { wholeLines, type Text } from './text';

const DELIMITERS = [';', '\t', ',', '|', '; ', ', '];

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
async function delimiterOf(sample: string): Promise<string> {
  const scores: number[] = [];
  for await (const delimiter of inTurns(DELIMITERS)) scores.push(agreement(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ';';
}

const openQuote = (line: number): Refusal =>
  badFile({
    en: `Line ${line} opens a quotation mark (") and does not close it properly. Correct it and try again.`,
    fr: `La ligne ${line} ouvre un guillemet (") sans bien le refermer. Corrigez-la, puis réessayez.`,
  });

/** It stops counting once past `most`. */
function countOf(part: string, text: string, most = Infinity): number {
  let count = 0;
  for (let at = text.indexOf(part); at >= 0 && count <= most; at = text.indexOf(part, at + 1)) count += 1;
  return count;
}

export async function readCsv(text: Text, newSpool: NewSpool): Promise<Sheet> {
  const delimiter = await delimiterOf(text.start);
  const rows = newSpool<SheetRow>();
  let [line, sinceRow] = [1, 0];

  function step({ data: cells, errors }: Papa.ParseStepResult<string[]>): void {
    // The open quotation mark has swallowed the rows below it.
    if (errors.length > 0 && cells.join().trimEnd().includes('\n')) throw openQuote(line);
    if (!text.isUnicode) requireSoundAccents({ line, cells });
    if (saysSomething(cells)) addRow(rows, { line, cells });
    line += cells.reduce((lines, cell) => lines + countOf('\n', cell), 1);
    sinceRow = 0;
  }

  // Papa Parse reads an unfinished row again with each piece, and makes all of a row's cells before it shows one.
  async function* bearablePieces(): AsyncGenerator<string> {
    for await (const piece of inTurns(wholeLines(text))) {
      if (sinceRow > LONGEST_ROW) throw openQuote(line);
      if (countOf(delimiter, piece, LONGEST_ROW) > LONGEST_ROW) throw tooManyCells();
      sinceRow += piece.length - piece.indexOf('\n');
      yield piece;
    }
  }

  const pieces = Readable.from(bearablePieces());
  await new Promise((complete, error) => {
    Papa.parse<string[]>(pieces.on('error', error), { delimiter, newline: '\n', step, complete, error });
  }).finally(() => pieces.destroy());
  return { name: '', rows };
}
