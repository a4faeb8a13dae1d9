import { randomUUID } from 'node:crypto';
import { fold } from '@belfry/core/text/search';
import { indexesByKey } from './keyIndex';
import type { Lined } from './readEach';
import type { Session } from './session';
import type { List, Spool } from './spool';
import { inTurns } from './turns';

/** Values that together name an item, whatever their case and accents. Null when they say too little about this one. */
export type Identity<Item> = (item: Item) => readonly unknown[] | null;

export type Stored<Item> = Partial<Item> & { id: string };
export type Matched<Item> = Lined<Item> & { id: string; isNew: boolean; before?: Partial<Item> };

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
 * By index, the stored item that each item stands for. A stored item is taken only once, so twins stay two;
 * those that nothing tells apart pair up in order.
 */
export async function pairItems<Item extends object>(
  items: List<Item>,
  stored: List<Stored<Item>>,
  identities: readonly Identity<Item>[],
): Promise<Map<number, number>> {
  const pairs = new Map<number, number>();
  const taken = new Uint8Array(stored.length);
  for (const identity of identities) {
    if (pairs.size === Math.min(items.length, stored.length)) break;
    const waiting = await indexesByKey(items, (item, at) =>
      pairs.has(at) ? undefined : keyOf(identity, item),
    );
    let index = 0;
    for await (const candidate of inTurns(stored)) {
      const key = taken[index] ? undefined : keyOf(identity, candidate as Partial<Item> as Item);
      const match = key === undefined ? undefined : waiting.get(key)?.shift();
      if (match !== undefined) {
        pairs.set(match, index);
        taken[index] = 1;
      }
      index += 1;
    }
  }
  return pairs;
}

/** An item as it is to be saved: over the stored one that it stands for, or under a new id. */
export const matched = <Item extends object>(item: Lined<Item>, before?: Stored<Item>): Matched<Item> =>
  before
    ? Object.assign(laidOver(before, item), { id: before.id, isNew: false, before })
    : Object.assign({}, item, { id: randomUUID(), isNew: true });

export async function withoutRepeats<Item>(
  items: List<Lined<Item>>,
  identity: Identity<Item>,
  session: Session,
): Promise<Spool<Lined<Item>>> {
  const firstLines = new Map<string, number>();
  const kept = session.newSpool<Lined<Item>>();
  for await (const item of inTurns(items)) {
    const key = keyOf(identity, item);
    const first = key === undefined ? undefined : firstLines.get(key);
    if (first !== undefined) {
      session.leaveOut(item.line, { en: `It repeats line ${first}.`, fr: `Doublon de la ligne ${first}.` });
    } else {
      if (key !== undefined) firstLines.set(key, item.line);
      kept.push(item);
    }
  }
  return kept;
}
