import { follows, seek, type Letter, type Line, type Place } from './quotePlace';
import { textBetween } from './words';

/** Fewer words than these could be the author's own by chance. */
const ENOUGH = 3;

interface TypedOn {
  typed: string;
  /** Past our words in that line. */
  place: Place;
}

/** The most that a line of the quote can hold from here: our words up to the end of our own line. */
function restOfLine({ letter, at }: Place): string[] {
  const end = [...letter.lineEnds].find((lineEnd) => lineEnd > at) ?? at;
  return letter.words.slice(at, end).split(' ').slice(1);
}

function sharedStart(words: readonly string[], ours: readonly string[]): number {
  const differs = ours.findIndex((word, index) => word !== words[index]);
  return differs < 0 ? ours.length : differs;
}

function typedFrom(place: Place, line: Line, later: readonly Line[]): TypedOn | undefined {
  const resumesAt = (point: Place): boolean =>
    later.some((other) => other.marked === line.marked && follows(point, other));
  if (line.marked !== place.marked || resumesAt(place)) return undefined;
  const [rest, words] = [restOfLine(place), line.words.split(' ').slice(1)];

  for (let count = Math.min(rest.length, words.length - 1); count > 0; count--) {
    const ours = rest.slice(0, count);
    const [first, last] = [
      sharedStart(words, ours),
      sharedStart(words.slice(-count).reverse(), [...ours].reverse()),
    ];
    if (first + last < count) continue;
    const past = { ...place, at: place.at + ours.join(' ').length + 1 };
    // A word that could be either's is left to the author.
    if ((count === rest.length && count >= ENOUGH) || resumesAt(past))
      return { place: past, typed: textBetween(line.text, count - last, count - first) };
  }
  return undefined;
}

/** Where a marked line begins in our letters, for a quote that its author cut down to that line. */
function openingOf(letters: readonly Letter[], line: Line): Place | undefined {
  if (!line.marked) return undefined;
  const words = line.words.split(' ', ENOUGH + 1).join(' ');
  const found = letters.map((letter) => seek(letter, { ...line, words })).find(Boolean);
  return found && { ...found, at: found.at - words.length };
}

/** What an author typed into a line of our quote, before our words, after them or in their midst. */
export const findTypedWords = (
  letters: readonly Letter[],
  line: Line,
  later: readonly Line[],
  place?: Place,
): TypedOn | undefined =>
  [place, openingOf(letters, line)].map((from) => from && typedFrom(from, line, later)).find(Boolean);
