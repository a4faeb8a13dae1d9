import { invalidField } from '@belfry/core/api/refusal';
import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { CanteenView, Menu } from '@belfry/core/canteen/api';
import type { MenuInput } from '@belfry/core/canteen/staffApi';
import type { Day } from '@belfry/core/time/days';
import { onViolation } from '../db/constraints';
import { countRows } from '../db/counts';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';
import { findSchool, speller } from './schools';

/** About a term. */
const MENUS_AHEAD = 60;

export async function schoolsFrom(db: Db, day: Day = '-infinity'): Promise<(string | null)[]> {
  const rows = await db.rows<Pick<Menu, 'school'>>(
    `select distinct school from canteen_menus where day >= $1 order by school`,
    [day],
  );
  return rows.map(({ school }) => school);
}

export async function selectCanteen(db: Db, today: Day, wanted = ''): Promise<CanteenView> {
  const served = await schoolsFrom(db, today);
  const schools = served.filter((name) => name !== null);
  const school = (served.length === 1 && !wanted ? served[0] : findSchool(schools, wanted)) ?? null;
  const menus = await db.rows<Menu>(
    `select distinct on (day) * from canteen_menus where day >= $1 and (school is null or school = $2)
     order by day, school nulls last limit $3`,
    [today, school, MENUS_AHEAD],
  );
  return { schools, school, hasCommonMenus: served.includes(null), menus };
}

export const selectMenus = (db: Db, query: SearchQuery): Promise<Page<Menu>> =>
  selectPage(
    db,
    {
      sql: `select *, coalesce(school, '') as school_key from canteen_menus
            where contains_search(
              concat_ws(' ', day, to_char(day, 'DD/MM/YYYY'), school, jsonb_path_query_array(dishes, '$[*].name')), $1)`,
      values: [query.q],
      orderBy: ['day', 'school_key'],
      descending: true,
    },
    query,
  );

export const allMenus = (db: Db): AsyncIterable<Menu> =>
  cursor(db, `select * from canteen_menus order by day, school nulls first`);

export const countMenus = async (db: Db, today: Day): Promise<{ all: number; upcoming: number }> => ({
  all: await countRows(db, 'canteen_menus'),
  upcoming: await countRows(db, 'canteen_menus where day >= $1', [today]),
});

export const findMenu = (db: Db, id: string): Promise<Menu | undefined> =>
  db.first(`select * from canteen_menus where id = $1`, [id]);

const sameDay = onViolation('canteen_menus_day_coalesce_idx', () =>
  invalidField('day', {
    en: 'This day already has a menu. Open it from the list to change it.',
    fr: 'Ce jour a déjà un menu. Ouvrez-le depuis la liste pour le modifier.',
  }),
);

async function valuesOf(db: Db, input: MenuInput): Promise<unknown[]> {
  const school = speller(await schoolsFrom(db))(input.school);
  return [input.day, school, JSON.stringify(input.dishes), input.note];
}

export const insertMenu = async (db: Db, input: MenuInput): Promise<Menu> =>
  db
    .one<Menu>(
      `insert into canteen_menus (day, school, dishes, note) values ($1, $2, $3, $4) returning *`,
      await valuesOf(db, input),
    )
    .catch(sameDay);

export const updateMenu = async (db: Db, id: string, input: MenuInput): Promise<Menu | undefined> =>
  db
    .first<Menu>(
      `update canteen_menus set day = $1, school = $2, dishes = $3, note = $4 where id = $5 returning *`,
      [...(await valuesOf(db, input)), id],
    )
    .catch(sameDay);

export const deleteMenu = (db: Db, id: string): Promise<number> =>
  db.run(`delete from canteen_menus where id = $1`, [id]);
