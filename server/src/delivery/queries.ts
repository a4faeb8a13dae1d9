import { CODE_LIFETIME } from '@belfry/core/auth/api';
import type { DeliveryFailure } from '@belfry/core/delivery/staffApi';
import { after } from '@belfry/core/time/days';
import type { Context } from '../context';

/** A mail is kept only until it has left, so one that is still there after a failed try is held up. */
export const findMailFailure = ({ db, now }: Context): Promise<DeliveryFailure | undefined> =>
  db.first(
    `with unsent as (
       select queued_at, last_failed_at, last_error from outgoing_mail
       union all
       select asked_at, last_failed_at, last_error from sign_in_codes where last_error is not null and asked_at >= $1
     )
     select waiting, since, last_error as error
     from unsent, (select count(*) as waiting, min(queued_at) as since from unsent) as queue
     where last_error is not null order by last_failed_at desc limit 1`,
    [after(now, -CODE_LIFETIME)],
  );

export async function findPushFailure({ db, push }: Context): Promise<DeliveryFailure | undefined> {
  if (!push) return undefined;
  return db.first(
    `select waiting, coalesce(since, last_failed_at) as since, last_error as error
     from push_health, (
       select count(*) as waiting, min(created_at) as since from outgoing_pushes join notifications using (id)
     ) as queue
     where failing`,
  );
}
