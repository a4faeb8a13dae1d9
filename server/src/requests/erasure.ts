import { retentionStart } from '@belfry/core/privacy/retention';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { recurringJob } from '../jobs/job';
import { cancelMail } from '../mail/outbox';
import { cancelOwnRequest } from './decide';
import { openAt } from './queries';

async function anonymise(db: Db, condition: string, values: unknown[]): Promise<void> {
  const erased = await db.rows<{ id: string }>(
    `update requests set device_id = null, name = null, email = null, phone = null, note = '', answer = ''
     where device_id is not null and ${condition} returning id`,
    values,
  );
  await cancelMail(
    db,
    erased.map(({ id }) => id),
  );
}

/** Nobody would come to what is still open, so it is cancelled first, which frees a hall. */
export async function eraseRequestsOf(context: Context, deviceId: string): Promise<void> {
  const open = await context.db.rows<{ id: string }>(
    `select id from requests where device_id = $1 and ${openAt('$2')} for update`,
    [deviceId, context.now],
  );
  for (const { id } of open) await cancelOwnRequest(context, { id, deviceId });
  await anonymise(context.db, 'device_id = $1', [deviceId]);
}

export const anonymiseClosed = recurringJob('anonymise-closed-requests', '37 2 * * *', (context) =>
  anonymise(context.db, 'closes_at < $1', [retentionStart(context)]),
);
