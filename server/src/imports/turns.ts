import { setImmediate as breathe } from 'node:timers/promises';

export type Many<Item> = Iterable<Item> | AsyncIterable<Item>;

/** Milliseconds of work after which residents' requests get their turn. */
const TURN = 5;

async function* takeTurns<Item>(items: Many<Item>): AsyncGenerator<Item> {
  let turnStart = performance.now();
  for await (const item of items) {
    if (performance.now() - turnStart > TURN) turnStart = await breathe().then(() => performance.now());
    yield item;
  }
}

/** A list can be gone through this way as often as wanted. */
export const inTurns = <Item>(items: Many<Item>): AsyncIterable<Item> => ({
  [Symbol.asyncIterator]: () => takeTurns(items),
});

/** Few enough to die young: what outlives two of V8's minor collections stays until a full one. */
const BATCH = 100;

export async function* inBatches<Item>(items: Many<Item>): AsyncGenerator<Item[]> {
  const batch: Item[] = [];
  for await (const item of inTurns(items)) {
    if (batch.push(item) === BATCH) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

export async function some<Item>(
  items: AsyncIterable<Item>,
  test: (item: Item) => boolean,
): Promise<boolean> {
  for await (const item of items) if (test(item)) return true;
  return false;
}
