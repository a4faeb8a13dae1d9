import { invalidField } from '@belfry/core/api/refusal';
import type { ImportOptions } from '@belfry/core/imports/staffApi';
import { keyword } from '../cells/text';
import type { Column, Columns } from './columns';

/** For each field that the file has, the index of its column. */
export type Mapping = Map<string, number>;

/** dBase files name a column with its type and width: "Nom,C,254". */
export const withoutDbaseSuffix = (header: string): string =>
  header.replace(/, ?[CNDLFM](?:, ?\d+){0,2}\s*$/i, '');

const LONGEST_HEADER = 120;

/** A header as it stands, and without its remark in brackets. */
function spellingsOf(header: string): string[] {
  const name = withoutDbaseSuffix(header.slice(0, LONGEST_HEADER));
  return [keyword(name), keyword(name.replace(/\(.*\)|\[.*\]/, ''))];
}

const patternsOf = ({ names = [], label }: Column): RegExp[] =>
  [...names, label.en, label.fr].map((name) => new RegExp(`^${name.split('*').map(keyword).join('.*')}s?$`));

/**
 * Makes the function that finds these fields among a row of headers. Exact names go before those with a star,
 * and a column that has values before one that has none.
 */
export function recogniser(
  columns: Columns,
): (headers: readonly string[], isEmpty?: (index: number) => boolean) => Mapping {
  const patterns = Object.entries(columns)
    .flatMap(([key, column]) =>
      patternsOf(column).map((pattern, rank) => ({
        key,
        pattern,
        rank,
        loose: pattern.source.includes('*'),
      })),
    )
    .sort((a, b) => Number(a.loose) - Number(b.loose) || a.rank - b.rank);

  return (headers, isEmpty = () => false) => {
    const mapping: Mapping = new Map();
    const free = new Map(headers.map((header, index) => [index, spellingsOf(header)]));
    for (const empty of [false, true]) {
      for (const { key, pattern } of patterns) {
        for (const [index, spellings] of free) {
          if (mapping.has(key)) break;
          if (isEmpty(index) !== empty || !spellings.some((spelling) => pattern.test(spelling))) continue;
          mapping.set(key, index);
          free.delete(index);
        }
      }
    }
    return mapping;
  };
}

/** The mapping once the clerk's choices are applied. */
export function corrected(
  mapping: Mapping,
  choices: ImportOptions['columns'],
  columns: Columns,
  headers: readonly string[],
): Mapping {
  const result = new Map(mapping);
  for (const [key, choice] of Object.entries(choices)) {
    if (!Object.hasOwn(columns, key)) {
      const keys = Object.keys(columns).join(', ');
      throw invalidField('columns', {
        en: `“${key}” is not one of this list’s fields: ${keys}.`,
        fr: `« ${key} » n’est pas un champ de cette liste : ${keys}.`,
      });
    }
    const named =
      typeof choice === 'string' && choice
        ? headers.findIndex((header) => spellingsOf(header)[0] === spellingsOf(choice)[0])
        : -1;
    const index = named >= 0 ? named : Number(choice) - 1;
    if (index === -1) result.delete(key);
    else if (index in headers) result.set(key, index);
    else {
      throw invalidField('columns', {
        en: `The file has no column “${choice}”.`,
        fr: `Le fichier n’a pas de colonne « ${choice} ».`,
      });
    }
  }
  return result;
}
