import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { Procedure } from '@belfry/core/procedures/api';
import type { ProcedureInput } from '@belfry/core/procedures/staffApi';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

const COLUMNS = 'title, situation, description, checklist, place, url, by_appointment';
const VALUES = '$1, $2, $3, $4, $5, $6, $7';

const valuesOf = (input: ProcedureInput): unknown[] => [
  input.title,
  input.situation,
  input.description,
  input.checklist,
  input.place,
  input.url,
  input.byAppointment,
];

export const selectProcedures = (db: Db, query: SearchQuery): Promise<Page<Procedure>> =>
  selectPage(
    db,
    {
      sql: `select * from procedures where contains_search(title, $1)`,
      values: [query.q],
      orderBy: ['title', 'id'],
    },
    query,
  );

export const allProcedures = (db: Db): Promise<Procedure[]> =>
  db.rows(`select * from procedures order by title, id`);

export const findProcedure = (db: Db, id: string): Promise<Procedure | undefined> =>
  db.first(`select * from procedures where id = $1`, [id]);

export const insertProcedure = (db: Db, input: ProcedureInput): Promise<Procedure> =>
  db.one(`insert into procedures (${COLUMNS}) values (${VALUES}) returning *`, valuesOf(input));

export const updateProcedure = (db: Db, id: string, input: ProcedureInput): Promise<Procedure | undefined> =>
  db.first(`update procedures set (${COLUMNS}) = (${VALUES}) where id = $8 returning *`, [
    ...valuesOf(input),
    id,
  ]);

export const deleteProcedure = (db: Db, id: string): Promise<number> =>
  db.run(`delete from procedures where id = $1`, [id]);
