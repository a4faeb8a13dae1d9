import { fold, matchesSearch } from '../text/search';
import type { Day } from '../time/days';
import type { Official } from './api';

const MAYOR = 1;
const UNNUMBERED_DEPUTY = 100;
const DELEGATE = 1000;
const COUNCILLOR = 1001;

const ORDINALS = [
  'first|premiere?',
  'seconde?|deuxieme',
  'third|troisieme',
  'fourth|quatrieme',
  'fifth|cinquieme',
  'sixth|sixieme',
  'seventh|septieme',
  'eighth|huitieme',
  'ninth|neuvieme',
  'tenth|dixieme',
  'eleventh|onzieme',
  'twelfth|douzieme',
].map((words) => new RegExp(`\\b(${words})\\b`));

/** A role's place in the council's order: the mayor, the deputies by number, delegates, then councillors. */
export function rankOfRole(role: string): number {
  const words = fold(role);
  if (/\b(adjointe?|deputy)\b/.test(words)) {
    const number = Number(
      words.match(/\b\d{1,2}(?!\d)/)?.[0] ?? ORDINALS.findIndex((ordinal) => ordinal.test(words)) + 1,
    );
    return number > 0 ? MAYOR + number : UNNUMBERED_DEPUTY;
  }
  const isDelegate = /\bdeleg/.test(words);
  if (/\b(maire|mayor)\b/.test(words) && !/\b(conseill|council)/.test(words))
    return isDelegate ? UNNUMBERED_DEPUTY : MAYOR;
  return isDelegate ? DELEGATE : COUNCILLOR;
}

/** Whether they are listed under "Mayor and deputies", and not under "Councillors". */
export const isExecutive = ({ role }: Pick<Official, 'role'>): boolean => rankOfRole(role) < DELEGATE;

export const findOfficials = (
  officials: readonly Official[],
  search: string,
  neighbourhood: string | null = null,
): Official[] =>
  officials.filter(
    ({ name, role, portfolio, keywords, neighbourhoods }) =>
      matchesSearch(search, [name, role, portfolio, keywords, ...neighbourhoods]) &&
      (neighbourhood === null || neighbourhoods.some((own) => fold(own) === fold(neighbourhood))),
  );

/** Each neighbourhood once, however staff spelled it, in alphabetical order. */
export function neighbourhoodsOf(officials: readonly Official[]): string[] {
  const names = officials.flatMap((official) => official.neighbourhoods).reverse();
  return [...new Map(names.map((name) => [fold(name), name])).values()].sort((one, other) =>
    one.localeCompare(other),
  );
}

/** Whom "Not sure whom to ask?" leads to: the town's pick or, until it picks, the head of the list. */
export const firstContactOf = (officials: readonly Official[]): Official | undefined =>
  officials.find((official) => official.firstContact) ?? officials[0];

export const isAway = (
  { awayFrom, awayUntil }: Pick<Official, 'awayFrom' | 'awayUntil'>,
  today: Day,
): boolean => awayUntil !== null && today <= awayUntil && (awayFrom === null || awayFrom <= today);
