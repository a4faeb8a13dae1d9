import type { User } from '@belfry/core/auth/api';
import type { Db } from '../db/database';

/** The account of an address. A new address becomes a parent. */
export const ensureUser = (db: Db, email: string): Promise<User> =>
  db.one(
    `insert into users (email) values ($1) on conflict (email) do update set email = excluded.email
     returning id, email, display_name, role, created_at`,
    [email],
  );
