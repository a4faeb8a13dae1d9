import type { Page, SearchQuery } from '@belfry/core/api/shapes';
import type { DocumentInput, DocumentsQuery, TownDocument } from '@belfry/core/documents/api';
import { shelfOf, type DocumentsKey } from '@belfry/core/documents/shelves';
import type { Day } from '@belfry/core/time/days';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

interface Address {
  feature: DocumentsKey;
  id: string;
}

const COLUMNS = `id, title, kind, reference, day, last_day, link, age, place,
  file_url(file_id) as file_url, file_url(cover_id) as cover_url`;
const ORDER = ['age', 'place', 'id'];

/** The `shown` of core's `standingOf`. */
const SHOWN = `feature = $1 and ($3 or day <= $2) and (last_day is null or last_day >= $2)`;
const shownOn = (feature: DocumentsKey, today: Day): unknown[] => [
  feature,
  today,
  shelfOf(feature).datedBy === 'meeting',
];

const matching = (search: string): string => `contains_search(concat_ws(' ', title, reference), ${search})`;

/** By age, which is what the index holds. */
const inYear = (year: string): string =>
  `age between document_age(make_date(${year}, 12, 31)) and document_age(make_date(${year}, 1, 1))`;

export const selectShown = (
  db: Db,
  feature: DocumentsKey,
  today: Day,
  query: DocumentsQuery,
): Promise<Page<TownDocument>> =>
  selectPage(
    db,
    {
      sql: `select ${COLUMNS} from documents where ${SHOWN} and ${matching('$4')} and ($5::int is null or ${inYear('$5')})`,
      values: [...shownOn(feature, today), query.q, query.year],
      orderBy: ORDER,
    },
    query,
  );

/** One step through the index for each year, however many documents there are. */
export const selectYears = (db: Db, feature: DocumentsKey, today: Day): Promise<{ years: number[] }> =>
  db.one(
    `with recursive found (year) as (
       select 2200
       union all
       select (select extract(year from day)::int from documents
               where ${SHOWN} and age > document_age(make_date(found.year, 1, 1)) order by age limit 1)
       from found where year is not null
     )
     select array(select year from found where year < 2200 order by year desc) as years`,
    shownOn(feature, today),
  );

export const selectDocuments = (
  db: Db,
  feature: DocumentsKey,
  query: SearchQuery,
): Promise<Page<TownDocument>> =>
  selectPage(
    db,
    {
      sql: `select ${COLUMNS} from documents where feature = $1 and ${matching('$2')}`,
      values: [feature, query.q],
      orderBy: ORDER,
    },
    query,
  );

export const allDocuments = (db: Db, feature: DocumentsKey): AsyncIterable<TownDocument> =>
  cursor(db, `select ${COLUMNS} from documents where feature = $1 order by ${ORDER.join()}`, [feature]);

export const findDocument = (db: Db, { feature, id }: Address): Promise<TownDocument | undefined> =>
  db.first(`select ${COLUMNS} from documents where feature = $1 and id = $2`, [feature, id]);

const WRITTEN = '(feature, title, kind, reference, day, last_day, link, file_id, cover_id)';
const VALUES = '($1, $2, $3, $4, $5, $6, $7, file_id($8), file_id($9))';

function valuesOf(feature: DocumentsKey, input: DocumentInput): unknown[] {
  const { title, kind, reference, day, lastDay, link, fileUrl, coverUrl } = input;
  return [feature, title, kind, reference, day, lastDay, link, fileUrl, coverUrl];
}

export const insertDocument = (db: Db, feature: DocumentsKey, input: DocumentInput): Promise<TownDocument> =>
  db.one(`insert into documents ${WRITTEN} values ${VALUES} returning ${COLUMNS}`, valuesOf(feature, input));

export const updateDocument = (
  db: Db,
  { feature, id }: Address,
  input: DocumentInput,
): Promise<TownDocument | undefined> =>
  db.first(
    `update documents set ${WRITTEN} = ${VALUES} where feature = $1 and id = $10 returning ${COLUMNS}`,
    [...valuesOf(feature, input), id],
  );

export const deleteDocument = (db: Db, { feature, id }: Address): Promise<number> =>
  db.run(`delete from documents where feature = $1 and id = $2`, [feature, id]);
