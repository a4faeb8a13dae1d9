import type { Role, User } from '@belfry/core/auth/api';
import { after, DAY } from '@belfry/core/time/days';
import type { Context } from '../context';
import type { BatchQuery } from '../db/batches';
import type { Db } from '../db/database';
import { hash, newToken } from '../secrets';

const LIFETIME: Record<Role, number> = { parent: 90 * DAY, staff: 14 * DAY };

export async function openSession({ db, now }: Context, userId: string): Promise<string> {
  const token = newToken();
  await db.run(`insert into sessions (token_hash, user_id, created_at) values ($1, $2, $3)`, [
    hash(token),
    userId,
    now,
  ]);
  return token;
}

const FIND_SESSION: BatchQuery = {
  name: 'find-session',
  sql: `select turn, known.* from json_array_elements_text(batch) with ordinality as asked(token, turn), lateral (
          select users.id, email, display_name, role, users.created_at, sessions.created_at as signed_in_at
          from sessions join users on users.id = user_id where token_hash = token limit 1
        ) as known`,
};

/** Read on every request, so that a role taken away is gone at once. */
export async function findSessionUser({ db, now }: Context, token: string): Promise<User | null> {
  const user = await db.batched<User & { signedInAt: string }>(FIND_SESSION, hash(token));
  return user && now < after(user.signedInAt, LIFETIME[user.role]) ? user : null;
}

export const deleteSession = (db: Db, token: string): Promise<number> =>
  db.run(`delete from sessions where token_hash = $1`, [hash(token)]);

export const deleteSessionsOf = (db: Db, userId: string): Promise<number> =>
  db.run(`delete from sessions where user_id = $1`, [userId]);

export const deleteExpiredSessions = ({ db, now }: Context): Promise<number> =>
  db.run(
    `delete from sessions using users where users.id = user_id
     and sessions.created_at < case role when 'staff' then $1 else $2 end::timestamptz`,
    [after(now, -LIFETIME.staff), after(now, -LIFETIME.parent)],
  );
