import { fold } from '@belfry/core/text/search';
import { withoutSecrets } from '../letters/tokens';

const WORD = /[\p{L}\p{N}\p{Extended_Pictographic}]+/gu;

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
  (fold(withoutSecrets(line).replace(/[<[](mailto|tel|https?):[^\s<>[\]]*[>\]]/gi, '')).match(WORD) ?? [])
    .map((word) => ` ${word}`)
    .join('');

/** A line as it was typed, less so many of its first and last words and the punctuation that closes the first. */
export function textBetween(line: string, before: number, after: number): string {
  const text = line.normalize();
  const words = wordsOf(text).split(' ').slice(1);
  let seen = 0;
  const spans = [...text.matchAll(WORD)].filter(([word]) => fold(word) === words[seen] && ++seen);
  if (seen < words.length) return text;
  const last = spans[before - 1];
  return text
    .slice(last ? last.index + last[0].length : 0, spans[seen - after]?.index)
    .replace(last ? /^[\s.?!,;:…»”)]+/ : /^[>\s]+/, '');
}
