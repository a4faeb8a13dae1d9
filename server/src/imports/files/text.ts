import { createReadStream } from 'node:fs';
import { DecodeStream } from 'encoding-sniffer';
import { runTool } from '../../files/tools/runTool';

/** A file's text, with every line ending in \n. */
export interface Text {
  /** Enough of it to tell its format. */
  start: string;
  isUnicode: boolean;
  pieces(): AsyncIterable<string>;
}

const START_LENGTH = 100_000;
const PIECE_BYTES = 16 * 1024;

async function* piecesOf(path: string, encoding?: string): AsyncGenerator<string> {
  const decoded: AsyncIterable<string> = createReadStream(path, { highWaterMark: PIECE_BYTES })
    .compose(new DecodeStream({ transportLayerEncodingLabel: encoding }))
    .setEncoding('utf8');
  let endedInReturn = false;
  for await (const piece of decoded) {
    yield (endedInReturn ? piece.replace(/^\n/, '') : piece).replace(/\r\n?/g, '\n');
    endedInReturn = piece.endsWith('\r');
  }
}

export async function openText(path: string): Promise<Text> {
  const encoding = (await runTool('detectEncoding', path)) ?? undefined;
  const pieces = (): AsyncIterable<string> => piecesOf(path, encoding);
  let start = '';
  for await (const piece of pieces()) {
    start += piece;
    if (start.length >= START_LENGTH) break;
  }
  return { start: start.slice(0, START_LENGTH), isUnicode: /^utf/i.test(encoding ?? ''), pieces };
}

/** The text in pieces that no line straddles. */
export async function* wholeLines(text: Text): AsyncGenerator<string> {
  let unfinished = '';
  for await (const piece of text.pieces()) {
    const end = piece.lastIndexOf('\n') + 1;
    if (end > 0) yield unfinished + piece.slice(0, end);
    unfinished = end > 0 ? piece.slice(end) : unfinished + piece;
  }
  if (unfinished) yield unfinished;
}
