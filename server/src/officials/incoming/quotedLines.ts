import { fold } from '@belfry/core/text/search';
import { tokensIn, withoutSecrets } from '../letters/tokens';

/** Fewer words than these could be the author's own by chance. */
const ENOUGH_WHEN_MARKED = 3;
const ENOUGH_TO_OPEN = 4;
const ENOUGH_TO_SKIP_AHEAD = 7;

/** A line without its quote marks, or the stars that stand for bold type. */
export const bare = (line = ''): string =>
  line
    .replace(/^[>\s]+/, '')
    .replaceAll('*', '')
    .trimEnd();

/**
 * A line's words, each behind one space. Mail programs re-wrap a quote, restyle its punctuation and
 * rewrite its links, but they leave its words in order.
 */
export const wordsOf = (line: string): string =>
  (
    fold(withoutSecrets(line).replace(/[<[](mailto|tel|https?):[^\s<>[\]]*[>\]]/gi, '')).match(
      /[\p{L}\p{N}\p{Extended_Pictographic}]+/gu,
    ) ?? []
  )
    .map((word) => ` ${word}`)
    .join('');

interface Line {
  text: string;
  words: string;
  count: number;
  /** Behind a ">". Outlook quotes without any mark. */
  marked: boolean;
}

interface Letter {
  words: string;
  lineEnds: Set<number>;
}

/** How far into one of our letters a quote has come. */
interface Place {
  letter: Letter;
  at: number;
  marked: boolean;
}

function letterOf(text: string): Letter {
  const lines = text.split('\n').map(wordsOf);
  let end = 0;
  return { words: `${lines.join('')} `, lineEnds: new Set(lines.map((words) => (end += words.length))) };
}

const follows = ({ letter, at }: Place, line: Line): boolean => letter.words.startsWith(`${line.words} `, at);

function seek(letter: Letter, line: Line, from = 0): Place | undefined {
  const start = letter.words.indexOf(`${line.words} `, from);
  return start < 0 ? undefined : { letter, at: start + line.words.length, marked: line.marked };
}

function continuation(place: Place, line: Line, next?: Line): Place | undefined {
  if (!follows(place, line)) return undefined;
  const moved = { ...place, at: place.at + line.words.length };
  if (line.marked) return moved;
  // In a marked quote, a line loses its mark only when it is the wrapped end of the one before.
  if (place.marked && place.letter.lineEnds.has(place.at)) return undefined;
  // An inline "Yes" just before our own "Yes, …": the quote goes on from where it was.
  return next && follows(place, next) && !follows(moved, next) ? undefined : moved;
}

/** Where a quote begins, or goes on after a part that its author cut. */
function beginning(letters: readonly Letter[], line: Line, place?: Place): Place | undefined {
  const ahead = place && seek(place.letter, line, place.at);
  if (line.marked) {
    if (ahead || line.count < ENOUGH_WHEN_MARKED) return ahead;
    return letters.map((letter) => seek(letter, line)).find(Boolean);
  }
  const opened = letters.find(({ words }) => words.startsWith(`${line.words} `));
  if (opened && line.count >= ENOUGH_TO_OPEN) return seek(opened, line);
  return !place?.marked && line.count >= ENOUGH_TO_SKIP_AHEAD ? ahead : undefined;
}

/** For each line of a reply, whether it repeats one of the texts that we sent. When in doubt, it is the author's. */
export function findQuotedLines(texts: readonly string[], sent: readonly string[]): boolean[] {
  const letters = sent.map(letterOf);
  const lines = texts.map((text): Line => {
    const words = wordsOf(text);
    return { text, words, count: words.split(' ').length - 1, marked: text.trimStart().startsWith('>') };
  });
  const worded = lines.filter(({ count }) => count > 0);
  let wordedSeen = 0;
  let place: Place | undefined;
  let inQuote = false;

  return lines.map((line) => {
    if (line.count === 0)
      return inQuote && (line.marked || !line.text.trim() || tokensIn(line.text).length > 0);
    const next = worded[++wordedSeen];
    const reached = (place && continuation(place, line, next)) ?? beginning(letters, line, place);
    place = reached ?? place;
    inQuote = reached !== undefined;
    return inQuote;
  });
}
