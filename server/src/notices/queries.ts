import type { Page, PageQuery, SearchQuery } from '@belfry/core/api/shapes';
import type { Notice } from '@belfry/core/notices/api';
import { kindOf, type NoticeFeature } from '@belfry/core/notices/kinds';
import type { NoticeInput, StaffNotice } from '@belfry/core/notices/staffApi';
import { todayIn } from '@belfry/core/time/days';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

interface NoticeKey {
  feature: NoticeFeature;
  id: string;
}

const COLUMNS = `*, file_url(photo_id) as photo_url`;
const BY_END = ['ends_on', 'id'];

export const selectShown = (
  context: Context,
  feature: NoticeFeature,
  query: PageQuery,
): Promise<Page<Notice>> =>
  selectPage(
    context.db,
    {
      sql: `select ${COLUMNS} from notices where feature = $1 and ends_on >= $2 and ($3 or starts_on <= $2)`,
      values: [feature, todayIn(context), 'planned' in kindOf(feature).headings],
      orderBy: BY_END,
    },
    query,
  );

export const selectForStaff = (
  db: Db,
  feature: NoticeFeature,
  query: SearchQuery,
): Promise<Page<StaffNotice>> =>
  selectPage(
    db,
    {
      sql: `select ${COLUMNS} from notices where feature = $1 and contains_search(concat_ws(' ', title, place, body), $2)`,
      values: [feature, query.q],
      orderBy: BY_END,
      descending: true,
    },
    query,
  );

export const findNotice = (db: Db, { feature, id }: NoticeKey): Promise<StaffNotice | undefined> =>
  db.first(`select ${COLUMNS} from notices where feature = $1 and id = $2`, [feature, id]);

const WRITTEN = `title, body, place, starts_on, ends_on, lat, lng, photo_id, link, email, attributes`;
const VALUES = `$1, $2, $3, $4, $5, $6, $7, file_id($8), $9, $10, $11`;

function valuesOf(input: NoticeInput): unknown[] {
  const { title, body, place, startsOn, endsOn, lat, lng, photoUrl, link, email, attributes } = input;
  return [title, body, place, startsOn, endsOn, lat, lng, photoUrl, link, email, attributes];
}

export const insertNotice = (db: Db, feature: NoticeFeature, input: NoticeInput): Promise<StaffNotice> =>
  db.one(`insert into notices (${WRITTEN}, feature) values (${VALUES}, $12) returning ${COLUMNS}`, [
    ...valuesOf(input),
    feature,
  ]);

export const updateNotice = (
  db: Db,
  { feature, id }: NoticeKey,
  input: NoticeInput,
): Promise<StaffNotice | undefined> =>
  db.first(
    `update notices set (${WRITTEN}) = (${VALUES}) where feature = $12 and id = $13 returning ${COLUMNS}`,
    [...valuesOf(input), feature, id],
  );

export const markAlerted = ({ db, now }: Context, id: string): Promise<StaffNotice> =>
  db.one(`update notices set alerted_at = $2 where id = $1 returning ${COLUMNS}`, [id, now]);

export const deleteNotice = (db: Db, { feature, id }: NoticeKey): Promise<number> =>
  db.run(`delete from notices where feature = $1 and id = $2`, [feature, id]);

export const allNotices = (db: Db, feature: NoticeFeature): Promise<Notice[]> =>
  db.rows(`select ${COLUMNS} from notices where feature = $1 order by ends_on desc, id desc`, [feature]);
