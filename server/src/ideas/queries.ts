import type { Page, PageQuery } from '@belfry/core/api/shapes';
import type { Idea, IdeasQuery, Proposal } from '@belfry/core/ideas/api';
import type { ProposalsQuery, Review } from '@belfry/core/ideas/staffApi';
import { retentionStart } from '@belfry/core/privacy/retention';
import type { Context } from '../context';
import { countRows } from '../db/counts';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { NEWEST_FIRST, selectPage } from '../db/pages';

export type StoredIdea = Idea & { deviceId: string };

const orders = {
  latest: NEWEST_FIRST,
  popular: { ...NEWEST_FIRST, orderBy: ['support_count', ...NEWEST_FIRST.orderBy] },
};

export const selectPublished = (db: Db, query: IdeasQuery): Promise<Page<Idea>> =>
  selectPage(db, { sql: `select * from ideas where status = 'published'`, ...orders[query.order] }, query);

export const selectIdeasOf = (db: Db, deviceId: string, query: PageQuery): Promise<Page<Idea>> =>
  selectPage(
    db,
    { sql: `select * from ideas where device_id = $1`, values: [deviceId], ...NEWEST_FIRST },
    query,
  );

export const searchIdeas = (db: Db, query: ProposalsQuery): Promise<Page<Idea>> =>
  selectPage(
    db,
    {
      sql: `select * from ideas where ($1::text is null or status = $1) and contains_search(title || ' ' || body, $2)`,
      values: [query.filter, query.q],
      ...NEWEST_FIRST,
    },
    query,
  );

export const allIdeas = (db: Db): AsyncIterable<Idea> =>
  cursor(db, `select * from ideas order by created_at, id`);

export const findIdea = (db: Db, id: string): Promise<StoredIdea | undefined> =>
  db.first(`select * from ideas where id = $1`, [id]);

export const lockIdea = (db: Db, id: string): Promise<StoredIdea | undefined> =>
  db.first(`select * from ideas where id = $1 for no key update`, [id]);

export const insertIdea = (
  { db, now }: Context,
  deviceId: string,
  { title, body }: Proposal,
): Promise<{ id: string }> =>
  db.one(`insert into ideas (device_id, title, body, created_at) values ($1, $2, $3, $4) returning id`, [
    deviceId,
    title,
    body,
    now,
  ]);

export const saveReview = (db: Db, id: string, { status, answer }: Review): Promise<Idea> =>
  db.one(`update ideas set status = $2, answer = $3 where id = $1 returning *`, [id, status, answer]);

export const deleteOwnIdea = (db: Db, id: string, deviceId: string): Promise<{ id: string } | undefined> =>
  db.first(`delete from ideas where id = $1 and device_id = $2 returning id`, [id, deviceId]);

/** The primary key decides, so two taps count once. */
export const insertSupport = (db: Db, id: string, deviceId: string): Promise<number> =>
  db.run(`insert into idea_supports (idea_id, device_id) values ($1, $2) on conflict do nothing`, [
    id,
    deviceId,
  ]);

export const deleteSupport = (db: Db, id: string, deviceId: string): Promise<number> =>
  db.run(`delete from idea_supports where idea_id = $1 and device_id = $2`, [id, deviceId]);

export const selectSupportsOf = (db: Db, deviceId: string, query: PageQuery): Promise<Page<{ id: string }>> =>
  selectPage(
    db,
    {
      sql: `select idea_id as id from idea_supports where device_id = $1`,
      values: [deviceId],
      orderBy: ['id'],
    },
    query,
  );

export const countPending = (db: Db): Promise<number> => countRows(db, `ideas where status = 'pending'`);

export async function eraseIdeasOf({ db }: Context, deviceId: string): Promise<void> {
  await db.run(`delete from idea_supports where device_id = $1`, [deviceId]);
  await db.run(`delete from ideas where device_id = $1`, [deviceId]);
}

export async function deleteOldUnpublished(context: Context): Promise<void> {
  await context.db.run(`delete from ideas where status <> 'published' and created_at < $1`, [
    retentionStart(context),
  ]);
}
