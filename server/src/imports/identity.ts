import { randomUUID } from 'node:crypto';
import { fold } from '@belfry/core/text/search';
import type { Session } from './session';

/** Values that together name an item, whatever their case and accents. Null when they say too little about this one. */
export type Identity<Item> = (item: Item) => readonly unknown[] | null;

export type Lined<Item> = Item & { line: number };
export type Matched<Item> = Lined<Item> & { id: string; isNew: boolean; before?: Partial<Item> };

/** Node 20 has no `Map.groupBy`. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOfItem: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOfItem(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/** Five decimals of a degree are about a metre, so a position survives a spreadsheet's rounding. */
const comparable = (value: unknown): string =>
  typeof value === 'number' ? value.toFixed(5) : fold(String(value ?? ''));

const keyOf = <Item>(identity: Identity<Item>, item: Item): string | undefined =>
  identity(item)?.map(comparable).join('\0');

const isBlank = (value: unknown): boolean =>
  value === null || value === undefined || value === '' || (Array.isArray(value) && value.length === 0);

/** A blank cell or a missing column erases nothing. */
function laidOver<Item extends object>(stored: object, item: Item): Item {
  const merged = Object.assign({}, stored, item);
  for (const key in item) {
    if (isBlank(item[key]) && key in stored) merged[key] = (stored as typeof merged)[key];
  }
  return merged;
}

/**
 * Gives each item the id of the stored one that it stands for, or a new id. A stored item is taken only once,
 * so twins stay two; those that nothing tells apart pair up in order.
 */
export function matchItems<Item extends object>(
  items: readonly Lined<Item>[],
  stored: readonly (Partial<Item> & { id: string })[],
  identities: readonly Identity<Item>[],
): Matched<Item>[] {
  const free = new Set(stored.toReversed());
  const pairs = new Map<Item, (typeof stored)[number]>();
  for (const identity of identities) {
    const candidates = groupBy(free, (candidate) => keyOf(identity, candidate as Partial<Item> as Item));
    candidates.delete(undefined);
    for (const item of candidates.size > 0 ? items : []) {
      const match = pairs.has(item) ? undefined : candidates.get(keyOf(identity, item))?.pop();
      if (!match) continue;
      pairs.set(item, match);
      free.delete(match);
    }
  }
  return items.map((item) => {
    const match = pairs.get(item);
    return match
      ? { ...laidOver(match, item), id: match.id, isNew: false, before: match }
      : { ...item, id: randomUUID(), isNew: true };
  });
}

export function withoutRepeats<Item>(
  items: readonly Lined<Item>[],
  identity: Identity<Item>,
  session: Session,
): Lined<Item>[] {
  const firstLines = new Map<string | undefined, number>();
  return items.filter((item) => {
    const key = keyOf(identity, item);
    const first = firstLines.get(key);
    if (first)
      session.leaveOut(item.line, { en: `It repeats line ${first}.`, fr: `Doublon de la ligne ${first}.` });
    else if (key !== undefined) firstLines.set(key, item.line);
    return !first;
  });
}
