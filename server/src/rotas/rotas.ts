import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { RotasItemKey, RotasKey } from '@belfry/core/rotas/api';
import type { RotaInput, StaffRota } from '@belfry/core/rotas/staffApi';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

const FIELDS = `name, note, zone_id, colour, start_time, end_time, address, phone, lat, lng,
  repeats, weekdays, every_weeks, month_weeks, first_day, last_day`;
const PLACEHOLDERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17';
// Left as dates, pg would make them midnights in the server's own zone.
const COLUMNS = `id, ${FIELDS}, dates::text[],
  (select name from rota_zones where rota_zones.id = zone_id) as zone_name`;

const valuesOf = (rota: RotaInput): unknown[] => [
  ...[rota.name, rota.note, rota.zoneId, rota.colour, rota.startTime, rota.endTime],
  ...[rota.address, rota.phone, rota.lat, rota.lng],
  ...[rota.repeats, rota.weekdays, rota.everyWeeks, rota.monthWeeks, rota.firstDay, rota.lastDay, rota.dates],
];

/** With a zone, its own rotas and those of the whole town. */
export const selectRotas = (
  db: Db,
  feature: RotasKey,
  query: SearchQuery & { zoneId?: string },
): Promise<Page<StaffRota>> =>
  selectPage(
    db,
    {
      sql: `select *, coalesce(zone_name, '') as zone_order
            from (select ${COLUMNS} from rotas where feature = $1) as named
            where ($2::uuid is null or zone_id is null or zone_id = $2)
              and contains_search(concat_ws(' ', name, zone_name), $3)`,
      values: [feature, query.zoneId, query.q],
      orderBy: ['zone_order', 'name', 'id'],
    },
    query,
  );

export type SourcedRota = StaffRota & { sourceName: string };

const ALL = `select ${COLUMNS}, coalesce(source_name, name) as source_name from rotas where feature = $1 order by name, id`;

export const allRotas = (db: Db, feature: RotasKey): Promise<SourcedRota[]> => db.rows(ALL, [feature]);

export const eachRota = (db: Db, feature: RotasKey): AsyncIterable<SourcedRota> => cursor(db, ALL, [feature]);

export const findRota = (db: Db, { feature, id }: RotasItemKey): Promise<StaffRota | undefined> =>
  db.first(`select ${COLUMNS} from rotas where feature = $1 and id = $2`, [feature, id]);

export const insertRota = (db: Db, feature: RotasKey, rota: RotaInput): Promise<StaffRota> =>
  db.one(`insert into rotas (${FIELDS}, dates, feature) values (${PLACEHOLDERS}, $18) returning ${COLUMNS}`, [
    ...valuesOf(rota),
    feature,
  ]);

export const updateRota = (
  db: Db,
  { feature, id }: RotasItemKey,
  rota: RotaInput,
): Promise<StaffRota | undefined> =>
  db.first(
    `update rotas set (${FIELDS}, dates) = (${PLACEHOLDERS}) where feature = $18 and id = $19 returning ${COLUMNS}`,
    [...valuesOf(rota), feature, id],
  );

export const deleteRota = (db: Db, { feature, id }: RotasItemKey): Promise<number> =>
  db.run('delete from rotas where feature = $1 and id = $2', [feature, id]);
