import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '@belfry/core/time/days';

const TRY_EVERY = 250;
const TRY_FOR = HOUR;

/**
 * Writes down that a mail or a push has left, waiting for the database if need be: a job that failed here
 * would send it again. `write` must be safe to repeat.
 */
export async function recordSent(write: () => Promise<unknown>): Promise<void> {
  const giveUpAt = performance.now() + TRY_FOR;
  for (;;) {
    try {
      await write();
      return;
    } catch (error) {
      if (performance.now() > giveUpAt) throw error;
      await sleep(TRY_EVERY);
    }
  }
}
