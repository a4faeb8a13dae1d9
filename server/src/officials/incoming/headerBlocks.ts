import { fold } from '@belfry/core/text/search';
import { tokensIn } from '../letters/tokens';
import { bare, wordsOf } from './words';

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

/** "________", "-----Original Message-----", and Orange's "Message du 04/01/27 08:41". */
const RULE =
  /^([_-]{8,}|-{2,}[a-z' ]*(message|nachricht|mail original|mail d'origine)[a-z' ]*-{2,}|message du [\d/]+ [\d:]+)$/;

function mayBeginBlock(line: string): boolean {
  const field = fieldOf(line);
  if (field === 'date') return /\d{4}.*\d:\d\d/.test(line);
  return field === 'subject' ? line.includes('[M-') : field === 'from';
}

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
    const isWrapped =
      index === end && (field === 'subject' ? isOurSubject(longer) : /^[^\s@]*@\S*$/.test(line));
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
    const end = mayBeginBlock(line) ? endOfHeaderBlock(lines, index, subjects) : undefined;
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
