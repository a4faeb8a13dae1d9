import { wordsOf } from './words';

export interface Line {
  text: string;
  words: string;
  count: number;
  /** Behind a ">". Outlook quotes without any mark. */
  marked: boolean;
}

export interface Letter {
  words: string;
  lineEnds: Set<number>;
}

/** How far into one of our letters a quote has come. */
export interface Place {
  letter: Letter;
  at: number;
  marked: boolean;
}

export function letterOf(text: string): Letter {
  const lines = text.split('\n').map(wordsOf);
  let end = 0;
  return { words: `${lines.join('')} `, lineEnds: new Set(lines.map((words) => (end += words.length))) };
}

export const follows = ({ letter, at }: Place, line: Line): boolean =>
  letter.words.startsWith(`${line.words} `, at);

export function seek(letter: Letter, line: Line, from = 0): Place | undefined {
  const start = letter.words.indexOf(`${line.words} `, from);
  return start < 0 ? undefined : { letter, at: start + line.words.length, marked: line.marked };
}
