import type { Context } from '../context';
import type { Db } from '../db/database';

/** A failed job is tried again within a minute (see recovery.ts), so this is about a week of trying. */
export const MOST_ATTEMPTS = 10_000;

export interface Job<Payload = never> {
  name: string;
  /** A crontab pattern, in UTC. */
  schedule?: string;
  /** May run twice when its process dies, so it must be safe to repeat. It is not in a transaction. */
  run: (context: Context, payload: Payload) => Promise<void>;
}

/** A payload is JSON and holds ids, not people's words: erasure does not look inside it. */
export const job = <Payload>(name: string, run: Job<Payload>['run']): Job<Payload> => ({ name, run });

/** Runs on a schedule, in one process only. */
export const recurringJob = (
  name: string,
  schedule: string,
  run: (context: Context) => Promise<void>,
): Job<unknown> => ({
  name,
  schedule,
  run,
});

export interface Timing {
  /** Lower runs first; mail is at 0. */
  priority?: number;
  runAt?: Date;
}

/** Queues a job. Inside a transaction, it exists only if that commits. */
export async function enqueue<Payload>(
  db: Db,
  { name }: Pick<Job<Payload>, 'name'> & Partial<Job<Payload>>,
  payload: NoInfer<Payload>,
  timing: Timing = {},
): Promise<void> {
  await db.run(
    `select from graphile_worker.add_job($1, $2, run_at => $3, priority => $4, max_attempts => $5)`,
    [name, JSON.stringify(payload), timing.runAt, timing.priority, MOST_ATTEMPTS],
  );
}
