import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { Place, PlaceFields, PlacesKey } from '@belfry/core/places/api';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

interface PlaceKey {
  feature: PlacesKey;
  id: string;
}

const FIELDS =
  'name, description, address, lat, lng, phone, email, website, hours_note, hours, closures, attributes';
const PLACEHOLDERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12';

const valuesOf = (place: PlaceFields): unknown[] => [
  ...[place.name, place.description, place.address, place.lat, place.lng],
  ...[place.phone, place.email, place.website, place.hoursNote],
  ...[place.hours, place.closures, place.attributes].map((value) => JSON.stringify(value)),
];

export const selectPlaces = (db: Db, feature: PlacesKey, query: SearchQuery): Promise<Page<Place>> =>
  selectPage(
    db,
    {
      sql: `select id, ${FIELDS} from places
            where feature = $1 and contains_search(concat_ws(' ', name, address, description), $2)`,
      values: [feature, query.q],
      orderBy: ['name', 'id'],
    },
    query,
  );

/** One that came from no file goes by its own id, so that an export imports back even with names corrected. */
export const allPlaces = (db: Db, feature: PlacesKey): AsyncIterable<Place & { sourceId: string }> =>
  cursor(
    db,
    `select id, ${FIELDS}, coalesce(source_id, id::text) as source_id from places where feature = $1 order by name, id`,
    [feature],
  );

export const findPlace = (db: Db, { feature, id }: PlaceKey): Promise<Place | undefined> =>
  db.first(`select id, ${FIELDS} from places where feature = $1 and id = $2`, [feature, id]);

export const insertPlace = (db: Db, feature: PlacesKey, place: PlaceFields): Promise<Place> =>
  db.one(`insert into places (${FIELDS}, feature) values (${PLACEHOLDERS}, $13) returning id, ${FIELDS}`, [
    ...valuesOf(place),
    feature,
  ]);

export const updatePlace = (
  db: Db,
  { feature, id }: PlaceKey,
  place: PlaceFields,
): Promise<Place | undefined> =>
  db.first(
    `update places set (${FIELDS}) = (${PLACEHOLDERS}) where feature = $13 and id = $14 returning id, ${FIELDS}`,
    [...valuesOf(place), feature, id],
  );

export const deletePlace = (db: Db, { feature, id }: PlaceKey): Promise<number> =>
  db.run('delete from places where feature = $1 and id = $2', [feature, id]);
