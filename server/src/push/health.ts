import type { Context } from '../context';

export interface PushHealth {
  /** False without PUSH_RELAY_URL. */
  configured: boolean;
  /** Whether the latest batch met a problem. */
  failing: boolean;
  /** Notifications that have not reached all their devices yet. */
  waiting: number;
  lastFailedAt: string | null;
  /** A short code, such as ECONNREFUSED or HTTP 503. */
  lastError: string | null;
}

export const readPushHealth = ({ db, push }: Context): Promise<PushHealth> =>
  db.one(
    `select $1::boolean as configured, failing, last_failed_at, last_error,
       (select count(*) from outgoing_pushes) as waiting
     from push_health`,
    [push !== null],
  );

export async function recordPushHealth({ db, now }: Context, problem: string | undefined): Promise<void> {
  await (problem
    ? db.run(`update push_health set failing = true, last_failed_at = $1, last_error = $2`, [now, problem])
    : db.run(`update push_health set failing = false where failing`));
}
