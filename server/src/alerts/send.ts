import { randomUUID } from 'node:crypto';
import type { Alert } from '@belfry/core/alerts/api';
import { ALERT_BODY_MAX, ALERT_TITLE_MAX, type SentAlert } from '@belfry/core/alerts/staffApi';
import type { User } from '@belfry/core/auth/api';
import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import { after, DAY, type Instant } from '@belfry/core/time/days';
import type { Context } from '../context';
import { notify } from '../notifications/notify';

export interface NewAlert extends Pick<Alert, 'topic' | 'title' | 'body'> {
  /** When it leaves Home: by default, after 24 hours. */
  endsAt?: Instant | null;
  /** The feature that it comes from. While that is off, nobody sees the alert. */
  feature?: FeatureKey;
  /** The screen that a tap opens: by default, the alert's own. */
  link?: string;
}

/** Shows an alert on Home and pushes it to its topic, in the caller's transaction. Text too long for a push is cut. */
export async function sendAlert(context: Context & { user: User }, given: NewAlert): Promise<SentAlert> {
  const { db, now, user } = context;
  const id = randomUUID();
  const { topic, feature = null, link = `/alerts/${id}` } = given;
  const expiresAt = new Date(given.endsAt ?? after(now, DAY));
  const alert = await db.one<SentAlert>(
    `insert into alerts (id, topic, title, body, link, feature, sent_at, sent_by, ends_at)
     values ($1, $2, left($3, ${ALERT_TITLE_MAX}), left($4, ${ALERT_BODY_MAX}), $5, $6, $7, $8, $9) returning *`,
    [id, topic, given.title, given.body, link, feature, now, user.id, expiresAt],
  );
  const title = { en: alert.title, fr: alert.title };
  const body = { en: alert.body, fr: alert.body };
  await notify(context, { topic }, { id, expiresAt, feature, title, body, link });
  return alert;
}
