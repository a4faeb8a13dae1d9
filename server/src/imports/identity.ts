import { hash, randomUUID } from 'node:crypto';
import { fold } from '@belfry/core/text/search';
import type { Session } from './session';
import { eachInTurns } from './turns';

/** Values that together name an item, whatever their case and accents. Null when they say too little about this one. */
export type Identity<Item> = (item: Item) => readonly unknown[] | null;

export type Lined<Item> = Item & { line: number };
export type Stored<Item> = Partial<Item> & { id: string };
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

/** A digest, since the values of 50,000 items would be one more copy of the file. */
function keyOf<Item>(identity: Identity<Item>, item: Item): string | undefined {
  const values = identity(item);
  return values ? hash('sha256', values.map(comparable).join('\0'), 'base64') : undefined;
}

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
 * The stored item that each item stands for. A stored item is taken only once, so twins stay two;
 * those that nothing tells apart pair up in order.
 */
export async function pairItems<Item extends object>(
  items: readonly Item[],
  stored: readonly Stored<Item>[],
  identities: readonly Identity<Item>[],
): Promise<Map<Item, Stored<Item>>> {
  const free = new Set(stored.toReversed());
  const pairs = new Map<Item, Stored<Item>>();
  for (const identity of identities) {
    if (free.size === 0 || pairs.size === items.length) break;
    const candidates = new Map<string | undefined, Stored<Item>[]>();
    await eachInTurns(free, (candidate) => {
      const key = keyOf(identity, candidate as Partial<Item> as Item);
      if (key && !candidates.get(key)?.push(candidate)) candidates.set(key, [candidate]);
    });
    await eachInTurns(items, (item) => {
      const match = pairs.has(item) ? undefined : candidates.get(keyOf(identity, item))?.pop();
      if (!match) return;
      pairs.set(item, match);
      free.delete(match);
    });
  }
  return pairs;
}

/** An item as it is to be saved: over the stored one that it stands for, or under a new id. */
export const matched = <Item extends object>(item: Lined<Item>, before?: Stored<Item>): Matched<Item> =>
  before
    ? Object.assign(laidOver(before, item), { id: before.id, isNew: false, before })
    : Object.assign({}, item, { id: randomUUID(), isNew: true });

export async function withoutRepeats<Item>(
  items: readonly Lined<Item>[],
  identity: Identity<Item>,
  session: Session,
): Promise<Lined<Item>[]> {
  const firstLines = new Map<string | undefined, number>();
  const kept: Lined<Item>[] = [];
  await eachInTurns(items, (item) => {
    const key = keyOf(identity, item);
    const first = firstLines.get(key);
    if (first)
      return session.leaveOut(item.line, {
        en: `It repeats line ${first}.`,
        fr: `Doublon de la ligne ${first}.`,
      });
    if (key) firstLines.set(key, item.line);
    kept.push(item);
  });
  return kept;
}
