import { invalidField } from '@belfry/core/api/refusal';
import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { RotasItemKey, RotasKey, Zone } from '@belfry/core/rotas/api';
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

async function requireFreeName(db: Db, feature: RotasKey, name: string, ownId?: string): Promise<void> {
  const sql = 'select from rota_zones where feature = $1 and name = $2 and id is distinct from $3';
  if (await db.run(sql, [feature, name, ownId]))
    throw invalidField('name', { en: 'Another zone has this name.', fr: 'Un autre secteur porte ce nom.' });
}

export async function insertZone(db: Db, feature: RotasKey, { name, streets }: ZoneFields): Promise<Zone> {
  await requireFreeName(db, feature, name);
  return db.one(
    'insert into rota_zones (feature, name, streets) values ($1, $2, $3) returning id, name, streets',
    [feature, name, streets],
  );
}

export async function updateZone(
  db: Db,
  { feature, id }: RotasItemKey,
  zone: ZoneFields,
): Promise<Zone | undefined> {
  await requireFreeName(db, feature, zone.name, id);
  return db.first(
    'update rota_zones set name = $3, streets = $4 where feature = $1 and id = $2 returning id, name, streets',
    [feature, id, zone.name, zone.streets],
  );
}

export const deleteZone = (db: Db, { feature, id }: RotasItemKey): Promise<number> =>
  db.run('delete from rota_zones where feature = $1 and id = $2', [feature, id]);
