import { MEGABYTE } from '@belfry/core/files/api';
import { Parser } from 'saxen';
import { openPromise, type Entry } from 'yauzl';
import { inTurns } from '../../turns';
import { tooManyCells, unknownFormat } from '../refusals';
import { LONGEST_ROW } from '../sheet';

export type Attributes = Partial<Record<string, string>>;

/** Elements are named without their prefix. */
interface XmlListener {
  open(name: string, attributes: () => Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

/** Goes through one XML part of a workbook as it is unpacked. */
export type ReadPart = (name: string, listener: XmlListener) => Promise<void>;

const MOST_UNPACKED_BYTES = 64 * MEGABYTE;
const MOST_PARTS = 10_000;
const DEEPEST = 100;

const unprefixed = (name: string): string => name.slice(name.indexOf(':') + 1);

async function parseXml(pieces: AsyncIterable<string>, listener: XmlListener): Promise<void> {
  const parser = new Parser();
  let [depth, sinceTag] = [0, 0];
  parser.on('openTag', (name, attributes, decode) => {
    if (++depth > DEEPEST) throw unknownFormat();
    sinceTag = 0;
    listener.open(unprefixed(name), () => {
      const decoded: Attributes = {};
      for (const [key, value] of Object.entries(attributes())) decoded[unprefixed(key)] = decode(value);
      return decoded;
    });
  });
  parser.on('text', (text, decode) => listener.text?.(decode(text)));
  parser.on('cdata', (text) => listener.text?.(text));
  parser.on('closeTag', (name) => {
    depth -= 1;
    listener.close?.(unprefixed(name));
  });
  for await (const piece of inTurns(pieces)) {
    sinceTag += piece.length;
    if (sinceTag > LONGEST_ROW) throw tooManyCells();
    parser.write(piece);
  }
  parser.end();
}

/** A zip bomb is refused by the sizes that it states, which yauzl holds it to. */
export async function withArchive<Result>(
  path: string,
  work: (readPart: ReadPart, has: (name: string) => boolean) => Promise<Result>,
): Promise<Result> {
  const zip = await openPromise(path, { autoClose: false });
  try {
    if (zip.entryCount > MOST_PARTS) throw tooManyCells();
    const parts = new Map<string, Entry>();
    let unpacked = 0;
    for await (const entry of zip.eachEntry()) {
      if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
      parts.set(entry.fileName, entry);
      unpacked += entry.uncompressedSize;
      if (unpacked > MOST_UNPACKED_BYTES) throw tooManyCells();
    }
    const readPart: ReadPart = async (name, listener) => {
      const entry = parts.get(name);
      if (!entry) throw unknownFormat();
      // A part that was read many times over would count only once towards the limit.
      parts.delete(name);
      await parseXml((await zip.openReadStreamPromise(entry)).setEncoding('utf8'), listener);
    };
    return await work(readPart, (name) => parts.has(name));
  } finally {
    zip.close();
  }
}
