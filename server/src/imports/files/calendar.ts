import { IMPORT_MAX_ROWS } from '@belfry/core/imports/staffApi';
import { cleanText } from '../cells/text';
import type { List, NewSpool } from '../spool';
import type { Many } from '../turns';
import { tooLong, tooManyRows } from './refusals';
import { LONGEST_ROW } from './sheet';

/** A component, with the line it starts on. Each is parsed apart, so that one bad event spoils no other. */
export interface Block {
  line: number;
  text: string;
}

export interface Calendar {
  name: string;
  events: List<Block>;
  zones: List<Block>;
}

/** Properties that can hold whole files, and that nothing reads. */
const ENCLOSURE = /^(ATTACH|IMAGE|X-ALT-DESC)[;:]/i;

const continues = (line = ''): boolean => /^[ \t]/.test(line);

/** Makes the function that takes a calendar's lines, and then null, and keeps the components of one name. */
function gatherer(name: string, keep: (block: Block) => number): (text: string | null) => void {
  const [begin, end] = [`BEGIN:${name}`, `END:${name}`];
  let open: { line: number; lines: string[]; length: number } | undefined;
  let [line, inEnclosure] = [0, false];

  function close(): void {
    if (!open) return;
    // A space at the end belongs to the value only when the line goes on below.
    const lines = open.lines.map((text, index, all) => (continues(all[index + 1]) ? text : text.trimEnd()));
    const text = `${lines.filter((kept) => kept.trimEnd()).join('\n')}\n`;
    if (keep({ line: open.line, text }) > IMPORT_MAX_ROWS) throw tooManyRows();
    open = undefined;
  }

  return (text) => {
    line += 1;
    const mark = text?.trimEnd().toUpperCase();
    if (text === null || mark === begin) close();
    if (mark === begin) open = { line, lines: [], length: 0 };
    if (text === null || !open) return;
    if (!continues(text)) inEnclosure = ENCLOSURE.test(text) || (inEnclosure && !mark);
    if (inEnclosure) return;
    open.lines.push(text);
    open.length += text.length + 1;
    if (open.length > LONGEST_ROW) throw tooLong(open.line);
    if (mark === end) close();
  };
}

/** No line may straddle two `pieces`. */
export async function readCalendar(pieces: Many<string>, newSpool: NewSpool): Promise<Calendar> {
  const [events, zones] = [newSpool<Block>(), newSpool<Block>()];
  const gatherers = [
    gatherer('VEVENT', (block) => events.push(block)),
    gatherer('VTIMEZONE', (block) => zones.push(block)),
  ];
  let name: string | undefined;
  for await (const piece of pieces) {
    name ??= /^X-WR-CALNAME[^:\n]*:(.{0,1000})/im.exec(piece)?.[1];
    const lines = piece.replace(/\n$/, '').split('\n');
    for (const gather of gatherers) lines.forEach(gather);
  }
  for (const gather of gatherers) gather(null);
  return { name: cleanText(name?.replaceAll('\\', '') ?? ''), events, zones };
}
