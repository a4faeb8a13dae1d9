import { bare } from './words';

/** "On Mon, Jan 4", "Le lun. 4", "Am 04.01": an opening word, at most two more, then a date. */
const OPENING = /(-{4} )?(?<!\p{L})(On|Le|Am|El|Il giorno|Il|Op|Em)\s+(\p{L}+\.?,?\s+){0,2}\d/gu;
const CLOSING =
  /\s(wrote|a\s+écrit|escribió|ha\s+scritto|escreveu|geschrieben|(schrieb|schreef)\s.*)\s*(:|-{4})$/;
const CLOCK_TIME_OR_ADDRESS = /\d[:h]\d\d|@/;
/** "Town Hall <…> wrote:", "Rathaus <…> schrieb am Mo., 4. Jan. 2027, 08:41:" */
const SENDER_FIRST =
  /^[^<.,!?]{0,80}<[^<>\s@]+@[^<>\s]+>\s*(wrote|writes|a écrit|(schrieb|hat) am .{0,60})\s*:$/;
const MOST_WRAPPED_LINES = 3;
const USUAL_WIDTH = 70;
const LONGEST_SENTENCE = 400;

/** Whether a mail program ended this line because the next word did not fit, and not its author. */
const wasWrapped = (line: string, next = ''): boolean =>
  line.endsWith('<') ||
  next.startsWith('<') ||
  /@\S*>/.test(line) ||
  (/[^.!?:]$/.test(line) && `${line} ${next.split(' ')[0]}`.length > USUAL_WIDTH);

function isAttribution(lines: readonly string[]): boolean {
  const sentence = lines.join(' ');
  return (
    sentence.length < LONGEST_SENTENCE &&
    lines.slice(0, -1).every((line, index) => wasWrapped(line, lines[index + 1])) &&
    CLOSING.test(sentence) &&
    CLOCK_TIME_OR_ADDRESS.test(sentence)
  );
}

/** Cuts "On …, … wrote:" from the end of the lines that come before a quote of ours. */
export function withoutAttribution(lines: readonly string[]): string[] {
  const end = lines.findLastIndex((line) => bare(line) !== '') + 1;
  const start = Math.max(0, end - MOST_WRAPPED_LINES);
  const tail = lines.slice(start, end).join('\n');
  // The last opening, so that the author's own "Le 12 me convient." just before it stays.
  const opening = [...tail.matchAll(OPENING)].at(-1)?.index ?? tail.length;
  if (isAttribution(tail.slice(opening).split('\n').map(bare)))
    return [...lines.slice(0, start), ...tail.slice(0, opening).split('\n')];
  return lines.slice(0, SENDER_FIRST.test(bare(lines[end - 1])) ? end - 1 : end);
}
