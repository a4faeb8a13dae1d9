import type { Choice } from '@belfry/core/attributes/attribute';
import { wordsOf } from '../imports/cells/text';

/** Its words in the singular, each between spaces, so that one phrase holds another only by whole words. */
const phraseOf = (text: string): string =>
  ` ${wordsOf(text)
    .map((word) => word.replace(/s$/, ''))
    .join(' ')} `;

/**
 * Makes the function that gives the choices named in a cell: those that it names exactly or, failing that,
 * those whose name it holds ("École maternelle publique"), the longest name first.
 */
export function choiceFinder(choices: Readonly<Record<string, Choice>>): (text: string) => string[] {
  const names = Object.entries(choices)
    .flatMap(([key, { label, synonyms = [] }]) =>
      [key, label.en, label.fr, ...synonyms].map((name) => ({ key, phrase: phraseOf(name) })),
    )
    .sort((one, other) => other.phrase.length - one.phrase.length);
  return (text) => {
    const cell = phraseOf(text);
    const held = names.filter(({ phrase }) => cell.includes(phrase));
    const exact = held.filter(({ phrase }) => phrase === cell);
    return (exact.length > 0 ? exact : held).map(({ key }) => key);
  };
}
