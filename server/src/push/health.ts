import type { Context } from '../context';

/** `problem` is a short code for staff, such as ECONNREFUSED or HTTP 503. */
export async function recordPushHealth({ db, now }: Context, problem: string | undefined): Promise<void> {
  await (problem
    ? db.run(`update push_health set failing = true, last_failed_at = $1, last_error = $2`, [now, problem])
    : db.run(`update push_health set failing = false where failing`));
}
