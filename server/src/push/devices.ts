import type { Role } from '@belfry/core/auth/api';
import type { Language } from '@belfry/core/i18n/language';
import { topics, type PushPlatform, type registerDevice, type Topic } from '@belfry/core/notifications/api';
import type { Db } from '../db/database';
import type { Call } from '../http/route';

export async function saveDevice(call: Call<typeof registerDevice>): Promise<void> {
  const { db, deviceId, body, language, appVersion, user, now } = call;
  // A phone that takes a new device id keeps its token, and must not be told everything twice.
  await db.run(`delete from devices where push_token = $1 and id <> $2`, [body.pushToken, deviceId]);
  await db.run(
    `insert into devices (id, push_token, platform, topics, language, app_version, user_id, last_seen)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict (id) do update
       set (push_token, platform, topics, language, app_version, user_id, last_seen) = ($2, $3, $4, $5, $6, $7, $8)`,
    [deviceId, body.pushToken, body.platform, body.topics, language, appVersion, user?.id, now],
  );
}

export async function saveTopics(db: Db, deviceId: string, chosen: readonly Topic[]): Promise<void> {
  await db.run(`update devices set topics = $2 where id = $1`, [deviceId, chosen]);
}

export async function deleteDevice(db: Db, deviceId: string): Promise<void> {
  await db.run(`delete from devices where id = $1`, [deviceId]);
}

export async function deleteTokens(db: Db, tokens: readonly string[]): Promise<void> {
  await db.run(`delete from devices where push_token = any($1)`, [tokens]);
}

const COUNTS = topics.map((topic) => `count(*) filter (where '${topic}' = any(topics)) as ${topic}`).join();

export const countSubscribers = (db: Db): Promise<Record<Topic, number>> =>
  db.one(`select ${COUNTS} from devices`);

/** One device, or those subscribed to a topic. */
export type Audience = { deviceId: string; topic?: null } | { deviceId?: null; topic: Topic };

export interface Recipient {
  id: string;
  pushToken: string;
  platform: PushPlatform;
  language: Language;
  appVersion: string | null;
  role: Role | null;
}

export const selectRecipients = (
  db: Db,
  { deviceId, topic }: Audience,
  afterId: string | null,
  limit: number,
): Promise<Recipient[]> =>
  db.rows(
    `select id, push_token, platform, language, app_version, (select role from users where id = user_id)
     from devices
     where ($1::uuid is null or id = $1) and ($2::text is null or $2 = any(topics))
       and ($3::uuid is null or id > $3)
     order by id limit $4`,
    [deviceId, topic, afterId, limit],
  );
