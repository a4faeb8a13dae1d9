import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { Localized } from '@belfry/core/i18n/language';
import type { Context } from '../context';

/** It shows on a locked screen and passes through the push relay, so it never quotes a resident or an answer. */
export interface Notice {
  feature: FeatureKey | null;
  title: Localized;
  body: Localized;
  /** The app's screen that a tap opens: /messages/<id>. */
  link: string;
}

/** Tells one device, in the caller's transaction. */
export async function notifyDevice({ db, now }: Context, deviceId: string, notice: Notice): Promise<void> {
  await db.run(
    `insert into notifications (device_id, feature, title, body, link, created_at) values ($1, $2, $3, $4, $5, $6)`,
    [deviceId, notice.feature, notice.title, notice.body, notice.link, now],
  );
}
