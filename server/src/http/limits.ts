import { Refusal } from '@belfry/core/api/refusal';
import { HOUR, MINUTE } from '@belfry/core/time/days';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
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

export type Limiter = (limit: Limit, whom: string) => Promise<void>;

export function createLimiter({ db, settings }: Pick<Runtime, 'db' | 'settings'>): Limiter {
  const counters = new Map<string, RateLimiterPostgres>();
  return async ({ name, most, per }, whom) => {
    const counter =
      counters.get(name) ??
      new RateLimiterPostgres({
        storeClient: db.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: most,
        duration: per / 1000,
        // Once someone is over the limit, their flood no longer reaches the database.
        inMemoryBlockOnConsumed: most + 1,
      });
    counters.set(name, counter);
    await counter.consume(keyedHash(settings, whom)).catch((error: unknown) => {
      throw error instanceof RateLimiterRes ? new TooManyRequests(error.msBeforeNext) : error;
    });
  };
}
