import { Refusal } from '@belfry/core/api/refusal';
import { HOUR, MINUTE } from '@belfry/core/time/days';
import { LRUCache } from 'lru-cache';
import type { Runtime } from '../context';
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

export function createLimiter({ db, settings }: Pick<Runtime, 'db' | 'settings'>): Limiter {
  // Once someone is over a limit, their flood no longer reaches the database.
  const blockedUntil = new LRUCache<string, number>({ max: 10_000 });
  return async (limits) => {
    if (limits.length === 0) return;
    const now = Date.now();
    const keys = limits.map(([{ name }, whom]) => `${name}:${keyedHash(settings, whom)}`);
    const wait = Math.max(...keys.map((key) => blockedUntil.get(key) ?? 0)) - now;
    if (wait > 0) throw new TooManyRequests(wait);
    const usedUp = await db.first<{ key: string; expire: number }>(
      `select * from count_request($1, $2, $3, $4)`,
      [keys, limits.map(([{ most }]) => most), limits.map(([{ per }]) => per), now],
    );
    if (!usedUp) return;
    blockedUntil.set(usedUp.key, usedUp.expire);
    throw new TooManyRequests(usedUp.expire - now);
  };
}
