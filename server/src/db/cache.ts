import { LRUCache } from 'lru-cache';

/** Remembers reads in this process until a table that they came from changes. */
export interface Cache {
  /**
   * Each of `tables` needs `call watch_table(...)` in its migration. A value that also depends on
   * something else, such as the time, passes that as `edition`.
   */
  get<Value>(
    key: string,
    tables: readonly string[],
    load: () => Promise<Value>,
    edition?: number,
  ): Promise<Value>;
  /** What `get` would give, if that is already at hand. */
  ready<Value>(key: string, tables: readonly string[], edition?: number): Value | undefined;
  changed(table: string): void;
  /** Vouches that every change is being heard, until this `performance.now()`. Past it, nothing is cached. */
  trustUntil(time: number): void;
  clear(): void;
}

interface Entry {
  version: string;
  value: Promise<unknown>;
  loaded?: unknown;
}

const MOST_BYTES = 24 * 1024 * 1024;
const USUAL_BYTES = 16 * 1024;

const bytesOf = (value: unknown): number =>
  USUAL_BYTES + (typeof value === 'object' && value && 'byteLength' in value ? Number(value.byteLength) : 0);

export function createCache(): Cache {
  const entries = new LRUCache<string, Entry>({ maxSize: MOST_BYTES });
  const changeCounts = new Map<string, number>();
  let trustedUntil = 0;
  const isTrusted = (): boolean => performance.now() < trustedUntil;
  // Counts only grow, so their sum moves whenever one does.
  const versionOf = (tables: readonly string[], edition: number): string =>
    `${edition}:${tables.reduce((sum, table) => sum + (changeCounts.get(table) ?? 0), 0)}`;
  return {
    get<Value>(key: string, tables: readonly string[], load: () => Promise<Value>, edition = 0) {
      if (!isTrusted()) return load();
      const version = versionOf(tables, edition);
      const known = entries.get(key);
      if (known?.version === version) return known.value as Promise<Value>;
      const entry = { version, value: load() };
      entries.set(key, entry, { size: USUAL_BYTES });
      entry.value.then(
        (loaded) =>
          entries.peek(key) === entry && entries.set(key, { loaded, ...entry }, { size: bytesOf(loaded) }),
        () => entries.peek(key) === entry && entries.delete(key),
      );
      return entry.value;
    },
    ready<Value>(key: string, tables: readonly string[], edition = 0) {
      const known = isTrusted() ? entries.get(key) : undefined;
      return known?.version === versionOf(tables, edition) ? (known.loaded as Value) : undefined;
    },
    changed: (table) => void changeCounts.set(table, (changeCounts.get(table) ?? 0) + 1),
    trustUntil: (time) => void (trustedUntil = time),
    clear: () => entries.clear(),
  };
}
