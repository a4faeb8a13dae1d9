import type { SentLetter } from '../letters/post';
import { tokensIn, withTokensJoined } from '../letters/tokens';
import { withoutAttribution } from './attribution';
import { withoutHeaderBlocks } from './headerBlocks';
import { findQuotedLines } from './quotedLines';

const hasText = (line: string): boolean => /[^>\s]/.test(line);

const trimmed = (lines: readonly string[]): string =>
  lines
    .slice(lines.findIndex(hasText), lines.findLastIndex(hasText) + 1)
    .map((line) => line.trimEnd())
    .join('\n');

/**
 * A reply without the text that we sent and its attribution. Nothing else is cut: a signature, a quote of
 * someone else and a sentence that only looks like an attribution are all the author's.
 */
export function ownWordsOf(reply: string, sent: readonly SentLetter[]): string {
  const lines = withoutHeaderBlocks(
    withTokensJoined(reply).split('\n'),
    sent.map(({ subject }) => subject),
  );
  const quoted = findQuotedLines(
    lines,
    sent.map(({ text }) => text),
  );

  const passages: string[][] = [];
  let passage: string[] = [];
  for (const [index, line] of lines.entries()) {
    const typed = quoted[index];
    if (typeof typed !== 'string') passage.push(line);
    else {
      passages.push(withoutAttribution(passage));
      passage = [typed];
    }
  }
  // With the quote deleted, an attribution is still known for ours by the reply address in it.
  const endsOnOurAddress = tokensIn(passage.filter(hasText).slice(-2).join(' ')).length > 0;
  passages.push(endsOnOurAddress ? withoutAttribution(passage) : passage);
  return passages.map(trimmed).filter(Boolean).join('\n\n');
}
