import { IMPORT_MAX_BYTES } from '@belfry/core/imports/staffApi';
import { decodeBuffer } from 'encoding-sniffer';
import { chardet } from 'jschardet';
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
/** A PDF, a web page, or the control bytes of an old .xls, a picture or unmarked UTF-16. */
const OTHER_FORMAT = /^\s*(%PDF|<[!?h])|[\x01-\x08]|\0.\0.\0/i;
const JSON_START = /^\s*(\[\s*)?\{|"FeatureCollection"[,\s]/;

/** What spreadsheets save in. Among all the world's encodings, a few accents fit too many. */
const DETECTION = {
  includeEncodings: ['utf-8', 'utf-16', 'windows-1252'],
  maxBytes: IMPORT_MAX_BYTES,
};

const decode = (bytes: Buffer): string =>
  decodeBuffer(bytes, {
    transportLayerEncodingLabel: chardet.detect(bytes, DETECTION).encoding ?? undefined,
  });

/** Goes by the content, since a file's name and media type are often wrong. */
export async function openFile(bytes: Buffer): Promise<ImportFile> {
  if (bytes.toString('latin1', 0, ZIP.length) === ZIP)
    return { sheets: await readWorkbook(bytes), calendar: null };
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const start = text.slice(0, 1000);
  if (OTHER_FORMAT.test(start)) throw unknownFormat();
  if (/^\s*BEGIN:VCALENDAR/im.test(start)) return { sheets: [], calendar: text };
  return { sheets: [JSON_START.test(start) ? readGeoJson(text) : await readCsv(text)], calendar: null };
}
