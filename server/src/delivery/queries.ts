import type { DeliveryFailure } from '@belfry/core/delivery/staffApi';
import type { Context } from '../context';
import { readPushHealth } from '../push/health';

/** A mail is kept only until it has left, so one that is still there after a failed try is held up. */
export const findMailFailure = ({ db }: Context): Promise<DeliveryFailure | undefined> =>
  db.first(
    `select waiting, since, last_error as error
     from outgoing_mail, (select count(*) as waiting, min(queued_at) as since from outgoing_mail) as queue
     where last_failed_at is not null order by last_failed_at desc limit 1`,
  );

export async function findPushFailure(context: Context): Promise<DeliveryFailure | undefined> {
  const { configured, failing, waiting, lastFailedAt, lastError } = await readPushHealth(context);
  if (!configured || !failing) return undefined;
  const { since } = await context.db.one<{ since: string }>(
    `select coalesce(min(created_at), $1) as since from outgoing_pushes join notifications using (id)`,
    [lastFailedAt],
  );
  return { waiting, since, error: lastError ?? '' };
}
