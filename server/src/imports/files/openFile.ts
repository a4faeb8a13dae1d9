import { startOf } from '../../files/temporary';
import type { NewSpool } from '../spool';
import { readCalendar, type Calendar } from './calendar';
import { readCsv } from './csv';
import { readGeoJson } from './geoJson';
import { unknownFormat } from './refusals';
import type { Sheet } from './sheet';
import { openText, wholeLines } from './text';
import { readWorkbook } from './workbook/workbook';

/** A file holds either sheets or a calendar. */
export interface ImportFile {
  sheets: Sheet[];
  calendar?: Calendar;
}

const ZIP = 'PK\x03\x04';
/** A PDF, a web page, or the control bytes of an old .xls, a picture or unmarked UTF-16. */
const OTHER_FORMAT = /^\s*(%PDF|<[!?h])|[\x01-\x08]|\0.\0.\0/i;
const JSON_START = /^\s*(\[\s*)?\{|"FeatureCollection"[,\s]/;

/** Goes by the content, since a file's name and media type are often wrong. */
export async function openFile(path: string, newSpool: NewSpool): Promise<ImportFile> {
  if (String(await startOf(path)).startsWith(ZIP)) return { sheets: await readWorkbook(path, newSpool) };
  const text = await openText(path);
  const start = text.start.slice(0, 1000);
  if (OTHER_FORMAT.test(start)) throw unknownFormat();
  if (/^\s*BEGIN:VCALENDAR/im.test(start))
    return { sheets: [], calendar: await readCalendar(wholeLines(text), newSpool) };
  return { sheets: [await (JSON_START.test(start) ? readGeoJson : readCsv)(text, newSpool)] };
}
