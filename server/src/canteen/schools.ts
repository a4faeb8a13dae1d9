import { keyword, wordsOf } from '../imports/cells/text';

/** Makes the function that gives a school its first spelling, so that "ECOLE JEAN-MOULIN" is no second school. */
export function speller(known: readonly (string | null)[]): (school: string | null) => string | null {
  const spellings = new Map<string, string>();
  const spell = (school: string | null): string | null => {
    if (school === null) return null;
    const key = keyword(school);
    if (!spellings.has(key)) spellings.set(key, school);
    return spellings.get(key) ?? school;
  };
  known.forEach(spell);
  return spell;
}

const holds = (name: string, part: string): boolean =>
  wordsOf(part).every((word) => wordsOf(name).includes(word));

/** The list of schools may say "École Jean Moulin" where the caterer says "Jean-Moulin". In doubt, there is no match. */
export function findSchool(schools: readonly string[], wanted: string): string | undefined {
  if (keyword(wanted) === '') return undefined;
  const alike = schools.filter((school) => holds(school, wanted) || holds(wanted, school));
  return alike.length === 1 ? alike[0] : alike.find((school) => keyword(school) === keyword(wanted));
}
