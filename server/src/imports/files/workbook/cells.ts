import { DAY } from '@belfry/core/time/days';
import { isDateFormat } from 'numfmt';
import type { Spool } from '../../spool';
import { tooManyCells, unknownFormat } from '../refusals';
import { LONGEST_ROW } from '../sheet';
import type { Attributes, ReadPart } from './archive';

/** What a workbook's cells refer to. */
export interface Lookups {
  strings: Spool<string>;
  /** By a style's number, whether it shows a number as a date or a time. */
  dateStyles: readonly boolean[];
  countsFrom1904: boolean;
}

/** XLSX writes a character that XML forbids as _x000D_. */
export const unescaped = (text: string): string =>
  text.replace(/_x([\dA-Fa-f]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** Gives the text of each `element` of a part: a value, or its runs of text put together without phonetic hints. */
export function readTexts(
  readPart: ReadPart,
  part: string,
  element: 'c' | 'si',
  onText: (text: string, attributes: Attributes) => void,
  onRow?: (attributes: Attributes) => void,
): Promise<void> {
  let [text, inText, inHint] = ['', false, false];
  let ofElement: Attributes = {};
  return readPart(part, {
    open(name, attributes) {
      if (name === element) [text, ofElement] = ['', attributes()];
      else if (name === 'row') onRow?.(attributes());
      inHint ||= name === 'rPh';
      inText = !inHint && (name === 'v' || name === 't');
    },
    text(more) {
      if (inText) text += more;
      if (text.length > LONGEST_ROW) throw tooManyCells();
    },
    close(name) {
      inText = false;
      inHint &&= name !== 'rPh';
      if (name === element) onText(unescaped(text).trim(), ofElement);
    },
  });
}

/** The formats that ECMA-376 numbers without spelling them out, from first to last. */
const BUILT_IN_DATES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;
/** Excel's own limits are 65,490 styles, and formats of 255 characters. */
const MOST_STYLES = 200_000;
const LONGEST_FORMAT = 255;

export async function readDateStyles(readPart: ReadPart, part: string): Promise<boolean[]> {
  const dateFormats = new Set<number>();
  const styles: boolean[] = [];
  let inCellStyles = false;
  await readPart(part, {
    open(name, attributes) {
      inCellStyles ||= name === 'cellXfs';
      const { numFmtId, formatCode = '' } = attributes();
      const id = Number(numFmtId);
      if (name === 'numFmt' && isDateFormat(formatCode.slice(0, LONGEST_FORMAT))) dateFormats.add(id);
      if (name === 'xf' && inCellStyles)
        styles.push(dateFormats.has(id) || BUILT_IN_DATES.some(([first, last]) => first <= id && id <= last));
      if (styles.length + dateFormats.size > MOST_STYLES) throw tooManyCells();
    },
    close: (name) => (inCellStyles &&= name !== 'cellXfs'),
  });
  return styles;
}

/** A workbook's dates have no time zone: this takes their clock time as UTC, at times a millisecond short. */
function dateText(time: number): string {
  const [day = '', clock = ''] = new Date(time + 500).toISOString().slice(0, 16).split('T');
  return day < '1900' ? clock : `${day} ${clock}`.replace(' 00:00', '');
}

/** What a cell shows, from what it holds, its type and its style. */
export function cellText(value: string, { t: type = 'n', s: style }: Attributes, lookups: Lookups): string {
  if (value === '' || type === 'e') return '';
  if (type === 's') return lookups.strings.at(Number(value));
  if (type === 'b') return String(value === '1' || value === 'true');
  if (type === 'd') return dateText(Date.parse(value.replace(/T[\d:.]+$/, '$&Z')));
  if (type !== 'n') return value;
  const number = Number(value);
  if (Number.isNaN(number)) throw unknownFormat();
  if (!lookups.dateStyles[Number(style)]) return String(number);
  return dateText(
    Date.parse(lookups.countsFrom1904 && number >= 1 ? '1904-01-01' : '1899-12-30') + number * DAY,
  );
}
