import type { List } from './spool';
import { inTurns } from './turns';

type Indexes = [number, ...number[]];

/** Where the items of each key stand in a list, in order. Items with no key are passed over. */
export async function indexesByKey<Item>(
  items: List<Item>,
  keyOf: (item: Item, index: number) => string | undefined,
): Promise<Map<string, Indexes>> {
  const indexes = new Map<string, Indexes>();
  let index = 0;
  for await (const item of inTurns(items)) {
    const key = keyOf(item, index);
    if (key !== undefined) {
      const earlier = indexes.get(key);
      if (earlier) earlier.push(index);
      else indexes.set(key, [index]);
    }
    index += 1;
  }
  return indexes;
}
