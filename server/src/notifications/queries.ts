import type { Page } from '@belfry/core/api/shapes';
import type { Role } from '@belfry/core/auth/api';
import { featureKeys, type FeatureKey } from '@belfry/core/catalogue/catalogue';
import { isListed } from '@belfry/core/config/availability';
import type { listUpdates, Update } from '@belfry/core/notifications/api';
import { availabilityIn, type Context } from '../context';
import type { Db } from '../db/database';
import { NEWEST_FIRST, selectPage } from '../db/pages';
import type { Call } from '../http/route';

/** The features whose notifications this viewer sees; by default, a guest. */
export const listedFeatures = (context: Context, role?: Role, appVersion?: string | null): FeatureKey[] =>
  featureKeys.filter((key) => isListed(availabilityIn(context, key, role, appVersion)));

export function selectUpdates(call: Call<typeof listUpdates>): Promise<Page<Update>> {
  const { db, deviceId, query, user, appVersion } = call;
  return selectPage(
    db,
    {
      sql: `select id, topic, feature, title, body, link, created_at from notifications
            where (device_id = $1 or (topic is not null and topic <> all($2)))
              and (feature is null or feature = any($3))`,
      values: [deviceId, query.muted.split(','), listedFeatures(call, user?.role, appVersion)],
      ...NEWEST_FIRST,
    },
    query,
  );
}

export async function deleteNotification(db: Db, id: string): Promise<void> {
  await db.run(`delete from notifications where id = $1`, [id]);
}

export async function deleteNotificationsOf(db: Db, deviceId: string): Promise<void> {
  await db.run(`delete from notifications where device_id = $1`, [deviceId]);
}

export async function deleteNotificationsBefore(db: Db, instant: Date): Promise<void> {
  await db.run(`delete from notifications where created_at < $1`, [instant]);
}
