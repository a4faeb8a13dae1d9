import { fold } from '@belfry/core/text/search';
import { tokensIn } from '../letters/tokens';
import { wordsOf } from './quotedLines';

const bare = (line = ''): string =>
  line
    .replace(/^[>\s]+/, '')
    .replaceAll('*', '')
    .trimEnd();

/** "On Mon, Jan 4", "Le lun. 4", "Am 04.01": an opening word, at most two more, then a date. */
const OPENING = /(?<!\p{L})(On|Le|Am|El|Il giorno|Il|Op|Em)\s+(\p{L}+\.?,?\s+){0,2}\d/gu;
const CLOSING =
  /\s((wrote|a\s+écrit|escribió|ha\s+scritto|escreveu)|(schrieb|schreef)\s[^]*|geschrieben)\s*:$/;
const CLOCK_TIME = /\d[:h]\d\d/;
/** "Town Hall <…> wrote:", "Rathaus <…> schrieb am Mo., 4. Jan. 2027, 08:41:" */
const SENDER_FIRST = /^[^<.!?]{0,80}<[^<>\s]+@[^<>\s]+>\s*(wrote|writes|a écrit|(schrieb|hat) am .*)\s*:$/;
const MOST_WRAPPED_LINES = 3;
const LONGEST_SENTENCE = 400;

/** Cuts "On …, … wrote:" from the end of the lines that come before a quote of ours. */
export function withoutAttribution(lines: readonly string[]): string[] {
  const end = lines.findLastIndex((line) => bare(line) !== '') + 1;
  const start = Math.max(0, end - MOST_WRAPPED_LINES);
  const tail = lines.slice(start, end).join('\n');

  // The last opening, so that the author's own "Le 12 me convient." just before it stays.
  const opening = [...tail.matchAll(OPENING)].at(-1)?.index ?? tail.length;
  const sentence = tail.slice(opening).split('\n').map(bare).join(' ');
  const isAttribution =
    sentence.length < LONGEST_SENTENCE &&
    CLOSING.test(sentence) &&
    (CLOCK_TIME.test(sentence) || sentence.includes('@'));
  const isWholeOnLastLine = SENDER_FIRST.test(bare(lines[end - 1]));
  if (isAttribution && !(isWholeOnLastLine && /[.!?]\s*\n/.test(tail.slice(opening))))
    return [...lines.slice(0, start), ...tail.slice(0, opening).split('\n')];
  return lines.slice(0, isWholeOnLastLine ? end - 1 : end);
}

const FIELDS = Object.entries({
  from: /^(from|de|von|da|van|expediteur) ?:/,
  date: /^(sent|date|envoye( le)?|gesendet|datum|enviado( el)?|inviato|verzonden) ?:/,
  to: /^(to|a|pour|an|para|aan) ?:/,
  cc: /^(cc|copie a|kopie) ?:/,
  replyTo: /^(reply[ -]to|repondre a|antwort an) ?:/,
  subject: /^(subject|objet|sujet|betreff|asunto|oggetto|onderwerp) ?:/,
});
const fieldOf = (line?: string): string | undefined => {
  const label = fold(bare(line).slice(0, 20));
  return FIELDS.find(([, pattern]) => pattern.test(label))?.[0];
};

const RULE =
  /^([_-]{8,}|-{2,} ?(original message|message d'origine|(message|mail) original|ursprungliche nachricht|original-?nachricht) ?-{2,})$/;

/** Where a block of "From: … Sent: … Subject: …" that begins at `start` ends, if it describes a letter of ours. */
function endOfHeaderBlock(
  lines: readonly string[],
  start: number,
  subjects: readonly string[],
): number | undefined {
  const values = new Map<string, string>();
  const isOurSubject = (text = ''): boolean => {
    const words = wordsOf(text.slice(text.indexOf(':') + 1).replace(/^.*?(?=\[M-)/, ''));
    return words !== '' && subjects.some((subject) => `${subject} `.startsWith(`${words} `));
  };
  let [field, end] = ['', start];
  for (let index = start; index < lines.length && index <= end + 1; index++) {
    const line = bare(lines[index]);
    if (!line) continue;
    const label = fieldOf(line);
    const longer = `${values.get(field)} ${line}`;
    const isWrapped = index === end && (field === 'subject' ? isOurSubject(longer) : /^\S*@\S*$/.test(line));
    if (isWrapped) values.set(field, longer);
    else if (label && !values.has(label)) values.set((field = label), line);
    else break;
    end = index + 1;
  }
  const isOurs = isOurSubject(values.get('subject')) || tokensIn(values.get('from') ?? '').length > 0;
  return values.size >= 3 && isOurs ? end : undefined;
}

/** Cuts the blocks with which Outlook and webmails introduce a quote, and the rule above each. */
export function withoutHeaderBlocks(lines: readonly string[], ourSubjects: readonly string[]): string[] {
  const subjects = ourSubjects.map(wordsOf);
  const kept: string[] = [];
  let resumeAt = 0;
  for (const [index, line] of lines.entries()) {
    if (index < resumeAt) continue;
    const end = fieldOf(line) === 'from' ? endOfHeaderBlock(lines, index, subjects) : undefined;
    if (end === undefined) {
      kept.push(line);
      continue;
    }
    const above = kept.findLastIndex((earlier) => bare(earlier) !== '');
    if (RULE.test(fold(bare(kept[above])))) kept.length = above;
    resumeAt = end;
  }
  return kept;
}
