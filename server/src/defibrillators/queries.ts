import type { Page, PageQuery, SearchQuery } from '@belfry/core/api/shapes';
import type { Defibrillator, DefibrillatorStatus } from '@belfry/core/defibrillators/api';
import type { DefibrillatorInput, StaffDefibrillator } from '@belfry/core/defibrillators/staffApi';
import type { Context } from '../context';
import { countRows } from '../db/counts';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

const WITH_ISSUES = `*, array(
  select json_build_object('id', id, 'defibrillatorId', defibrillator_id, 'problem', problem,
    'comment', comment, 'createdAt', created_at, 'handled', handled)
  from defibrillator_issues where defibrillator_id = defibrillators.id order by created_at desc limit 20
) as issues`;

export const selectDefibrillators = (db: Db, query: PageQuery): Promise<Page<Defibrillator>> =>
  selectPage(
    db,
    { sql: `select *, lower(name) as sort_name from defibrillators`, orderBy: ['sort_name', 'id'] },
    query,
  );

/** Those that wait for a check come first. */
export const selectForStaff = (db: Db, query: SearchQuery): Promise<Page<StaffDefibrillator>> =>
  selectPage(
    db,
    {
      sql: `select ${WITH_ISSUES}, status <> 'under_check' as settled, lower(name) as sort_name
            from defibrillators where contains_search(name || ' ' || address, $1)`,
      values: [query.q],
      orderBy: ['settled', 'sort_name', 'id'],
    },
    query,
  );

export const findDefibrillator = (db: Db, id: string): Promise<StaffDefibrillator | undefined> =>
  db.first(`select ${WITH_ISSUES} from defibrillators where id = $1`, [id]);

/** Holds it until the transaction ends, so that a fault report and a verdict cannot cross. */
export const lockDefibrillator = (db: Db, id: string): Promise<Defibrillator | undefined> =>
  db.first(`select * from defibrillators where id = $1 for update`, [id]);

const valuesOf = (input: DefibrillatorInput): unknown[] => [
  input.name,
  input.lat,
  input.lng,
  input.address,
  input.accessHours,
  input.locationNote,
];

export const insertDefibrillator = (
  { db, now }: Context,
  input: DefibrillatorInput,
): Promise<StaffDefibrillator> =>
  db.one(
    `insert into defibrillators (name, lat, lng, address, access_hours, location_note, updated_at)
     values ($1, $2, $3, $4, $5, $6, $7) returning ${WITH_ISSUES}`,
    [...valuesOf(input), now],
  );

export const updateDefibrillator = (
  { db, now }: Context,
  id: string,
  input: DefibrillatorInput,
): Promise<StaffDefibrillator | undefined> =>
  db.first(
    `update defibrillators
     set (name, lat, lng, address, access_hours, location_note, updated_at) = ($1, $2, $3, $4, $5, $6, $7)
     where id = $8 returning ${WITH_ISSUES}`,
    [...valuesOf(input), now, id],
  );

export const saveStatus = ({ db, now }: Context, id: string, status: DefibrillatorStatus): Promise<number> =>
  db.run(`update defibrillators set status = $2, status_set_here = true, updated_at = $3 where id = $1`, [
    id,
    status,
    now,
  ]);

export const deleteDefibrillator = (db: Db, id: string): Promise<number> =>
  db.run(`delete from defibrillators where id = $1`, [id]);

export const countToCheck = (db: Db): Promise<number> =>
  countRows(db, `defibrillators where status = 'under_check'`);

export const allDefibrillators = (db: Db): AsyncIterable<Defibrillator> =>
  cursor(db, `select * from defibrillators order by lower(name), id`);

/** A file's statuses, for the defibrillators on which nobody here has given one. */
export const saveListedStatuses = (
  db: Db,
  items: readonly { id: string; status: DefibrillatorStatus | null }[],
): Promise<number> =>
  db.run(
    `update defibrillators set status = listed.status
     from unnest($1::uuid[], $2::text[]) as listed (id, status)
     where defibrillators.id = listed.id and defibrillators.status <> listed.status and not status_set_here`,
    [items.map(({ id }) => id), items.map(({ status }) => status)],
  );
