import { hash } from 'node:crypto';
import type { List } from './spool';
import { inTurns } from './turns';

const NONE = -1;

/**
 * Where the items of each key stand in a list, in order. A Map of 50,000 arrays would leave 15 MB to be collected each
 * time, so this is a hash table in typed arrays, which knows a key by 64 bits of its SHA-256 and its slot by others.
 */
export class KeyIndex {
  private readonly digests: BigUint64Array;
  private readonly firsts: Int32Array;
  private readonly lasts: Int32Array;
  /** By an item's index, that of the next with its key. */
  private readonly nexts: Int32Array;
  private readonly leaders: Int32Array;

  private constructor(length: number) {
    const slots = Math.ceil(1.5 * length) + 1;
    this.digests = new BigUint64Array(slots);
    this.firsts = new Int32Array(slots).fill(NONE);
    this.lasts = new Int32Array(slots).fill(NONE);
    this.nexts = new Int32Array(length).fill(NONE);
    this.leaders = this.nexts.map((_, index) => index);
  }

  /** Items with no key are passed over. */
  static async of<Item>(
    items: List<Item>,
    keyOf: (item: Item, index: number) => string | undefined,
  ): Promise<KeyIndex> {
    const keys = new KeyIndex(items.length);
    let index = 0;
    for await (const item of inTurns(items)) {
      const key = keyOf(item, index);
      if (key !== undefined) keys.add(key, index);
      index += 1;
    }
    return keys;
  }

  /** The index of the first item with the same key as this one. */
  firstLike(index: number): number {
    return this.leaders[index] ?? index;
  }

  /** This index, and those of the later items with its key. */
  *from(start: number): Generator<number, void> {
    for (let index = start; index !== NONE; index = this.nexts[index] ?? NONE) yield index;
  }

  get(key: string): Iterable<number> {
    return this.from(this.firsts[this.find(key).slot] ?? NONE);
  }

  isAlone(index: number): boolean {
    return this.firstLike(index) === index && this.nexts[index] === NONE;
  }

  /** Removes and gives the first index of a key. */
  take(key: string): number | undefined {
    const { slot } = this.find(key);
    const index = this.firsts[slot] ?? NONE;
    if (index === NONE) return undefined;
    this.firsts[slot] = this.nexts[index] ?? NONE;
    return index;
  }

  private add(key: string, index: number): void {
    const { slot, digest } = this.find(key);
    const last = this.lasts[slot] ?? NONE;
    if (last === NONE) this.firsts[slot] = index;
    else this.nexts[last] = index;
    this.leaders[index] = this.firsts[slot] ?? index;
    this.digests[slot] = digest;
    this.lasts[slot] = index;
  }

  /** The key's slot, or the free one that it would take. */
  private find(key: string): { slot: number; digest: bigint } {
    const hex = hash('sha256', key);
    const digest = BigInt(`0x${hex.slice(0, 16)}`);
    let slot = parseInt(hex.slice(-7), 16) % this.lasts.length;
    while (this.lasts[slot] !== NONE && this.digests[slot] !== digest) slot = (slot + 1) % this.lasts.length;
    return { slot, digest };
  }
}
