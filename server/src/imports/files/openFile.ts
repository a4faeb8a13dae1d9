import chardet from 'chardet';
import iconv from 'iconv-lite';
import { readCsv } from './csv';
import { readGeoJson } from './geoJson';
import { unknownFormat } from './refusals';
import type { Sheet } from './sheet';
import { readWorkbook } from './workbook';

/** A file holds either sheets or the text of a calendar. */
export interface ImportFile {
  sheets: Sheet[];
  calendar: string | null;
}

const ZIP = 'PK\x03\x04';
/** A PDF, a web page, or the control bytes of an old .xls or a picture. */
const OTHER_FORMAT = /^\s*(%PDF|<[!?h])|[\x01-\x08]/i;
const JSON_START = /^\s*(\[\s*)?\{|"FeatureCollection"[,\s]/;

function decode(bytes: Buffer): string {
  try {
    return iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8');
  } catch {
    throw unknownFormat();
  }
}

/** Goes by the content, since a file's name and media type are often wrong. */
export async function openFile(bytes: Buffer): Promise<ImportFile> {
  if (bytes.toString('latin1', 0, ZIP.length) === ZIP)
    return { sheets: await readWorkbook(bytes), calendar: null };
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const start = text.slice(0, 1000);
  if (OTHER_FORMAT.test(start)) throw unknownFormat();
  if (/^\s*BEGIN:VCALENDAR/im.test(start)) return { sheets: [], calendar: text };
  return { sheets: [JSON_START.test(start) ? readGeoJson(text) : readCsv(text)], calendar: null };
}
