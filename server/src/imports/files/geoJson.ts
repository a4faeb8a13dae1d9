import { JSONParser, TokenizerError, TokenParserError, type ParsedElementInfo } from '@streamparser/json';
import type { Refusal } from '@belfry/core/api/refusal';
import { z } from 'zod';
import { mapped, type NewSpool } from '../spool';
import { badFile, tooManyCells } from './refusals';
import { addRow, MOST_CELLS, MOST_COLUMNS, padded, type Sheet, type SheetRow } from './sheet';
import type { Text } from './text';

const feature = z.object({ properties: z.record(z.string(), z.unknown()).catch({}) });

const notGeoJson = (): Refusal =>
  badFile({
    en: 'This JSON is not a GeoJSON collection of features. Export it as GeoJSON or CSV.',
    fr: 'Ce JSON n’est pas une collection GeoJSON. Exportez-le en GeoJSON ou en CSV.',
  });

const notJson = (line: number): Refusal =>
  badFile({
    en: `This file is not valid JSON at line ${line}. Export it again.`,
    fr: `Ce fichier n’est pas du JSON valide à la ligne ${line}. Exportez-le à nouveau.`,
  });

const textOf = (value: unknown): string =>
  [value]
    .flat()
    .filter((part) => typeof part !== 'object' && typeof part !== 'function')
    .join('; ');

type Bounds = [west: number, south: number, east: number, north: number];

function including(point: readonly unknown[], bounds?: Bounds): Bounds {
  const [x = NaN, y = NaN] = point.map((value) =>
    typeof value === 'number' ? value : parseFloat(textOf(value)),
  );
  const [west, south, east, north] = bounds ?? [x, y, x, y];
  return [Math.min(west, x), Math.min(south, y), Math.max(east, x), Math.max(north, y)];
}

/** A point as it is, and the middle of any other shape. */
const middleOf = ([west, south, east, north]: Bounds): string =>
  `POINT (${(west + east) / 2} ${(south + north) / 2})`;

/** Brackets, commas and values in one feature, its points aside. */
const MOST_TOKENS = 200_000;

/** Each point and each feature is dropped from its list as soon as it is parsed, so no list grows. */
function featureParser(onFeature: (value: unknown, bounds?: Bounds) => void): JSONParser {
  const parser = new JSONParser({ stringBufferSize: 64 * 1024 });
  let bounds: Bounds | undefined;
  let tokens = 0;
  parser.onToken = () => {
    if (++tokens > MOST_TOKENS) throw tooManyCells();
  };
  parser.onValue = ({ value, key, parent, stack }: ParsedElementInfo) => {
    const keyAt = (depth: number): unknown => (depth === stack.length ? key : stack[depth]?.key);
    if (stack.length === 0 && !z.object({ features: z.tuple([]) }).safeParse(value).success)
      throw notGeoJson();
    if (keyAt(1) === 0) throw notGeoJson();
    if (keyAt(1) !== 'features') return;
    if (stack.length === 2) {
      onFeature(value, bounds);
      [bounds, tokens] = [undefined, 0];
    } else if (keyAt(3) === 'geometry' && keyAt(4) === 'coordinates' && Array.isArray(value)) {
      if (value.length > 0) bounds = including(value, bounds);
      tokens -= Math.max(2 * value.length + 2, 3);
    } else return;
    if (Array.isArray(parent)) parent.pop();
  };
  return parser;
}

/** A line at a time, since the parser does not tell on which it failed. */
async function parse(text: Text, parser: JSONParser): Promise<void> {
  let line = 1;
  try {
    for await (const piece of text.pieces()) {
      for (const [part] of piece.matchAll(/[^\n]+\n?|\n/g)) {
        parser.write(part);
        if (part.endsWith('\n')) line += 1;
      }
    }
    if (!parser.isEnded) parser.end();
  } catch (error) {
    throw error instanceof TokenizerError || error instanceof TokenParserError ? notJson(line) : error;
  }
}

/** One row for each feature: its properties, then its position in a column called "geometry". */
export async function readGeoJson(text: Text, newSpool: NewSpool): Promise<Sheet> {
  const names = new Set<string>();
  const rows = newSpool<SheetRow>();
  // The header is known only at the end. Until then, each position stands first in its row.
  rows.push({ line: 1, cells: ['geometry'] });
  const parser = featureParser((value, bounds) => {
    const properties = feature.safeParse(value).data?.properties;
    if (!properties) throw notGeoJson();
    for (const name of Object.keys(properties)) names.add(name);
    if (names.size >= MOST_COLUMNS || rows.length * names.size > MOST_CELLS) throw tooManyCells();
    const cells = [bounds ? middleOf(bounds) : '', ...[...names].map((name) => textOf(properties[name]))];
    addRow(rows, { line: rows.length, cells });
  });
  await parse(text, parser);

  const header = [...names];
  const inOrder = ({ line, cells: [position = '', ...values] }: SheetRow, index: number): SheetRow => ({
    line,
    cells: [...(index === 0 ? header : padded(values, header.length)), position],
  });
  return { name: '', typed: true, rows: mapped(rows, inOrder) };
}
