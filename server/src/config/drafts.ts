import type { Draft } from '@belfry/core/config/changes';
import type { Db } from '../db/database';

export const findDraft = (db: Db, userId: string): Promise<{ draft: Draft } | undefined> =>
  db.first(`select draft from config_drafts where user_id = $1`, [userId]);

export const keepDraft = (db: Db, userId: string, draft: Draft): Promise<number> =>
  db.run(
    `insert into config_drafts (user_id, draft) values ($1, $2)
     on conflict (user_id) do update set draft = excluded.draft`,
    [userId, draft],
  );

/** What a script or another window publishes under the same account leaves a different draft alone. */
export const deletePublishedDraft = (db: Db, userId: string, published: Draft): Promise<number> =>
  db.run(`delete from config_drafts where user_id = $1 and draft = $2`, [userId, published]);
