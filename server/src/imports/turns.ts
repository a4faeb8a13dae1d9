import { setImmediate as breathe } from 'node:timers/promises';

/** Milliseconds of work after which residents' requests get their turn. */
const TURN = 10;

export async function eachInTurns<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let turnStart = performance.now();
  for (const item of items) {
    if (performance.now() - turnStart > TURN) turnStart = await breathe().then(() => performance.now());
    work(item);
  }
}

/** What is made from one piece is freed before the next, and residents' requests get their turn between two. */
export async function* piecesOf<Whole extends { length: number; slice(start: number, end: number): Whole }>(
  whole: Whole,
  size = 500,
): AsyncGenerator<Whole> {
  for (let start = 0; start < whole.length; start += size) {
    yield whole.slice(start, start + size);
    await breathe();
  }
}
