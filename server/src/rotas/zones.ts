import { invalidField } from '@belfry/core/api/refusal';
import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { RotasItemKey, RotasKey, Zone } from '@belfry/core/rotas/api';
import { onViolation } from '../db/constraints';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

type ZoneFields = Omit<Zone, 'id'>;

export const selectZones = (db: Db, feature: RotasKey, query: SearchQuery): Promise<Page<Zone>> =>
  selectPage(
    db,
    {
      sql: `select id, name, streets from rota_zones
            where feature = $1 and contains_search(concat_ws(' ', name, streets), $2)`,
      values: [feature, query.q],
      orderBy: ['name'],
    },
    query,
  );

export const allZoneNames = (
  db: Db,
  feature: RotasKey,
): Promise<{ name: string; sourceName: string | null }[]> =>
  db.rows('select name, source_name from rota_zones where feature = $1 order by name', [feature]);

/** Adds those that are missing, and gives the id of each. */
export async function ensureZones(
  db: Db,
  feature: RotasKey,
  names: readonly string[],
): Promise<Map<string | null, string>> {
  const zones = await db.rows<Zone>(
    `insert into rota_zones (feature, name, source_name) select distinct $1, name, name from unnest($2::text[]) as name
     on conflict (feature, name) do update set name = excluded.name returning id, name`,
    [feature, names],
  );
  return new Map(zones.map(({ name, id }) => [name, id]));
}

export const findZone = (db: Db, { feature, id }: RotasItemKey): Promise<Zone | undefined> =>
  db.first('select id, name, streets from rota_zones where feature = $1 and id = $2', [feature, id]);

const sameName = onViolation('rota_zones_feature_name_key', () =>
  invalidField('name', { en: 'Another zone has this name.', fr: 'Un autre secteur porte ce nom.' }),
);

export const insertZone = (db: Db, feature: RotasKey, { name, streets }: ZoneFields): Promise<Zone> =>
  db
    .one<Zone>(
      'insert into rota_zones (feature, name, streets) values ($1, $2, $3) returning id, name, streets',
      [feature, name, streets],
    )
    .catch(sameName);

export const updateZone = (
  db: Db,
  { feature, id }: RotasItemKey,
  zone: ZoneFields,
): Promise<Zone | undefined> =>
  db
    .first<Zone>(
      'update rota_zones set name = $3, streets = $4 where feature = $1 and id = $2 returning id, name, streets',
      [feature, id, zone.name, zone.streets],
    )
    .catch(sameName);

export const deleteZone = (db: Db, { feature, id }: RotasItemKey): Promise<number> =>
  db.run('delete from rota_zones where feature = $1 and id = $2', [feature, id]);
