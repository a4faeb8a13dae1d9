import { Refusal } from '@belfry/core/api/refusal';
import { HOUR, MINUTE } from '@belfry/core/time/days';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import type { BatchQuery } from '../db/batches';
import { keyedHash } from '../secrets';

/** At most `most` requests `per` so many milliseconds, counted across all processes. */
export interface Limit {
  name: string;
  most: number;
  per: number;
}

export class TooManyRequests extends Refusal {
  constructor(readonly wait: number) {
    const delay = wait > 2 * HOUR ? `${Math.ceil(wait / HOUR)} h` : `${Math.ceil(wait / MINUTE) || 1} min`;
    super(429, 'rate_limited', {
      en: `That is too many in a short time. Try again in ${delay}.`,
      fr: `Trop de demandes en peu de temps. Réessayez dans ${delay}.`,
    });
  }
}

/** A limit, and whom it counts. */
export type Counted = readonly [Limit, string];

export type Limiter = (limits: readonly Counted[]) => Promise<void>;

const COUNT_REQUEST: BatchQuery = {
  name: 'count-request',
  sql: `select ordinality as turn, key, expire
        from rows from (json_to_recordset(batch) as (keys text[], mosts integer[], periods bigint[], at bigint))
          with ordinality, count_request(keys, mosts, periods, at)`,
};

type Counting = Pick<Context, 'db' | 'settings'>;

const keysOf = (settings: Counting['settings'], limits: readonly Counted[]): string[] =>
  limits.map(([{ name }, whom]) => `${name}:${keyedHash(settings, whom)}`);

/** Takes back a request that was counted. One row at a time, so that it cannot deadlock with a batch. */
export async function uncount({ db, settings }: Counting, limits: readonly Counted[]): Promise<void> {
  for (const key of keysOf(settings, limits))
    await db.run(`update rate_limits set points = points - 1 where key = $1 and points > 0`, [key]);
}

export function createLimiter({ db, settings }: Counting): Limiter {
  // Once someone is over a limit, their flood no longer reaches the database.
  const blockedUntil = new LRUCache<string, number>({ max: 10_000 });
  return async (limits) => {
    if (limits.length === 0) return;
    const now = Date.now();
    const keys = keysOf(settings, limits);
    const wait = Math.max(...keys.map((key) => blockedUntil.get(key) ?? 0)) - now;
    if (wait > 0) throw new TooManyRequests(wait);
    const usedUp = await db.batched<{ key: string; expire: number }>(COUNT_REQUEST, {
      keys,
      mosts: limits.map(([{ most }]) => most),
      periods: limits.map(([{ per }]) => per),
      at: now,
    });
    if (!usedUp) return;
    blockedUntil.set(usedUp.key, usedUp.expire);
    throw new TooManyRequests(usedUp.expire - now);
  };
}
