import { tokensIn } from '../letters/tokens';
import { follows, letterOf, seek, type Letter, type Line, type Place } from './quotePlace';
import { findTypedWords } from './typedWords';
import { wordsOf } from './words';

/** Fewer words than these could be the author's own by chance. */
const ENOUGH_WHEN_MARKED = 3;
const ENOUGH_TO_OPEN = 4;
const ENOUGH_TO_SKIP_AHEAD = 7;
/** Within so many lines, a quote that its author broke into goes on. */
const LOOK_AHEAD = 20;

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

/**
 * For each line of a reply that repeats one of the texts that we sent, what its author typed on it, which is
 * mostly nothing. Null for the author's own lines, and when in doubt.
 */
export function findQuotedLines(texts: readonly string[], sent: readonly string[]): (string | null)[] {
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
      return inQuote && (line.marked || /^[|\s]*$/.test(line.text) || tokensIn(line.text).length > 0)
        ? ''
        : null;
    const next = worded[++wordedSeen];
    const reached = (place && continuation(place, line, next)) ?? beginning(letters, line, place);
    // A "Yes" typed at the end of a line may happen to be the first word of our next one.
    const isAllOurs =
      reached && (reached.letter.lineEnds.has(reached.at) || (next && follows(reached, next)));
    const typedOn = isAllOurs
      ? undefined
      : findTypedWords(letters, line, worded.slice(wordedSeen, wordedSeen + LOOK_AHEAD), place);
    const quote = typedOn ?? (reached && { place: reached, typed: '' });
    place = quote?.place ?? place;
    inQuote = quote !== undefined;
    return quote?.typed ?? null;
  });
}
