import { randomUUID } from 'node:crypto';
import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Localized } from '@belfry/core/i18n/language';
import { after, DAY } from '@belfry/core/time/days';
import type { Context } from '../context';
import type { Audience } from '../push/devices';
import { queuePush } from '../push/outbox';

/** It shows on a locked screen and passes through the push relay, so it never quotes a resident or an answer. */
export interface Notice {
  /** While this feature is off, the notice is not pushed, and waits under Updates for its return. */
  feature: FeatureKey | null;
  title: Localized;
  body: Localized;
  /** The app's screen that a tap opens: /messages/<id>. */
  link: string;
}

/** Records a notice for Updates and queues its push, in the caller's transaction. */
export async function notify(
  context: Context,
  audience: Audience,
  { id, expiresAt, feature, title, body, link }: Notice & { id: string; expiresAt: Date },
): Promise<void> {
  await context.db.run(
    `insert into notifications (id, device_id, topic, feature, title, body, link, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [id, audience.deviceId, audience.topic, feature, title, body, link, context.now],
  );
  await queuePush(context, id, audience, expiresAt);
}

/** Tells one device, in the caller's transaction. */
export const notifyDevice = (context: Context, deviceId: string, notice: Notice): Promise<void> =>
  notify(context, { deviceId }, { ...notice, id: randomUUID(), expiresAt: after(context.now, 3 * DAY) });
