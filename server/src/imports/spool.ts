import { appendFileSync, readSync } from 'node:fs';
import { MEGABYTE } from '@belfry/core/files/api';
import { LRUCache } from 'lru-cache';
import { openNamelessFile } from '../files/temporary';
import { tooManyCells } from './files/refusals';
import { inTurns, type Many } from './turns';

/** Items that can be gone through more than once. */
export interface List<Item> extends Iterable<Item> {
  readonly length: number;
}

/** Like an array's `map`, but it keeps nothing. */
export const mapped = <From, To>(list: List<From>, change: (item: From, index: number) => To): List<To> => ({
  length: list.length,
  *[Symbol.iterator]() {
    let index = 0;
    for (const item of list) yield change(item, index++);
  },
});

/** Like an array's `slice`, but it keeps nothing. */
export const sliced = <Item>(list: List<Item>, start: number, end = list.length): List<Item> => ({
  length: Math.min(end, list.length) - start,
  *[Symbol.iterator]() {
    let index = 0;
    for (const item of list) {
      if (index >= end) return;
      if (index++ >= start) yield item;
    }
  },
});

interface Page {
  /** The index of its first item. */
  first: number;
  position: number;
  size: number;
}

/** Where the spools of one import keep their pages. A page holds a line of JSON for each item. */
interface PageFile {
  write(first: number, lines: readonly string[]): Page;
  read(page: Page): readonly string[];
}

const PAGE_LENGTH = 8000;
const PAGES_CACHED = 4;

/**
 * A list that is kept on disk. As objects, the rows of a 10 MB file take ten times that, and V8 lets several such
 * heaps pile up before it collects one. Items go through JSON, so what is read is a copy.
 */
export class Spool<Item> implements List<Item> {
  length = 0;
  private readonly pages: Page[] = [];
  private readonly recent = new LRUCache<Page, readonly string[]>({
    max: PAGES_CACHED,
    memoMethod: (page) => this.file.read(page),
  });
  private unwritten: string[] = [];
  private unwrittenLength = 0;

  constructor(private readonly file: PageFile) {}

  /** Gives the new length. */
  push(item: Item): number {
    const line = JSON.stringify(item);
    this.unwritten.push(line);
    this.unwrittenLength += line.length;
    this.length += 1;
    if (this.unwrittenLength >= PAGE_LENGTH) {
      this.pages.push(this.file.write(this.length - this.unwritten.length, this.unwritten));
      [this.unwritten, this.unwrittenLength] = [[], 0];
    }
    return this.length;
  }

  async fill(items: Many<Item>): Promise<this> {
    for await (const item of inTurns(items)) this.push(item);
    return this;
  }

  at(index: number): Item {
    const written = this.length - this.unwritten.length;
    const page = index < written ? this.pageOf(index) : undefined;
    const line = page ? this.recent.memo(page)[index - page.first] : this.unwritten[index - written];
    if (line === undefined) throw new RangeError(`There is no item ${index}.`);
    return JSON.parse(line) as Item;
  }

  *[Symbol.iterator](): Iterator<Item> {
    for (const page of this.pages) {
      for (const line of this.file.read(page)) yield JSON.parse(line) as Item;
    }
    for (const line of this.unwritten) yield JSON.parse(line) as Item;
  }

  private pageOf(index: number): Page | undefined {
    let [low, high] = [0, this.pages.length];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (Number(this.pages[middle]?.first) <= index) low = middle;
      else high = middle;
    }
    return this.pages[low];
  }
}

export type NewSpool = <Item>() => Spool<Item>;

/** A workbook can name one long text in millions of cells. */
const MOST_ON_DISK = 1024 * MEGABYTE;

/** The spools that `work` makes last until it ends. */
export async function withSpools<Result>(work: (newSpool: NewSpool) => Promise<Result>): Promise<Result> {
  const handle = await openNamelessFile();
  const usual = Buffer.allocUnsafe(8 * PAGE_LENGTH);
  const room = (size: number): Buffer =>
    size <= usual.length ? usual.subarray(0, size) : Buffer.allocUnsafe(size);
  let end = 0;
  const file: PageFile = {
    read({ position, size }) {
      const bytes = room(size);
      return bytes.toString('utf16le', 0, readSync(handle.fd, bytes, { position })).split('\n');
    },
    write(first, lines) {
      const text = lines.join('\n');
      const page = { first, position: end, size: 2 * text.length };
      end += page.size;
      if (end > MOST_ON_DISK) throw tooManyCells();
      const bytes = room(page.size);
      bytes.write(text, 'utf16le');
      appendFileSync(handle.fd, bytes);
      return page;
    },
  };
  try {
    return await work(() => new Spool(file));
  } finally {
    await handle.close();
  }
}
