import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { InfoPage } from '@belfry/core/town-info/api';
import type { InfoPageInput } from '@belfry/core/town-info/staffApi';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

export const selectInfoPages = (db: Db, query: SearchQuery): Promise<Page<InfoPage>> =>
  selectPage(
    db,
    {
      sql: `select * from info_pages where contains_search(title || ' ' || body, $1)`,
      values: [query.q],
      orderBy: ['sort_order', 'id'],
    },
    query,
  );

export const allInfoPages = (db: Db): Promise<InfoPage[]> =>
  db.rows(`select * from info_pages order by sort_order, id`);

export const findInfoPage = (db: Db, id: string): Promise<InfoPage | undefined> =>
  db.first(`select * from info_pages where id = $1`, [id]);

export const insertInfoPage = (db: Db, { title, body, phone }: InfoPageInput): Promise<InfoPage> =>
  db.one(`insert into info_pages (title, body, phone) values ($1, $2, $3) returning *`, [title, body, phone]);

export const updateInfoPage = (db: Db, id: string, page: InfoPageInput): Promise<InfoPage | undefined> =>
  db.first(`update info_pages set title = $2, body = $3, phone = $4 where id = $1 returning *`, [
    id,
    page.title,
    page.body,
    page.phone,
  ]);

export const deleteInfoPage = (db: Db, id: string): Promise<number> =>
  db.run(`delete from info_pages where id = $1`, [id]);

export const saveOrder = (db: Db, ids: readonly string[]): Promise<number> =>
  db.run(
    `update info_pages set sort_order = ranked.position
     from (
       select id, row_number() over (order by array_position($1::uuid[], id), sort_order) as position from info_pages
     ) as ranked
     where ranked.id = info_pages.id`,
    [ids],
  );
