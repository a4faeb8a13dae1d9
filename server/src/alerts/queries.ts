import type { Alert } from '@belfry/core/alerts/api';
import type { SentAlert } from '@belfry/core/alerts/staffApi';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';
import { listedFeatures } from '../notifications/queries';

const VISIBLE = 'select * from alerts where (feature is null or feature = any($1))';
const latestFirst = { orderBy: ['sent_at', 'id'], descending: true };

export const selectCurrentAlerts = (context: Context, query: PageQuery): Promise<Page<Alert>> =>
  selectPage(
    context.db,
    {
      sql: `${VISIBLE} and not withdrawn and ends_at > $2`,
      values: [listedFeatures(context), context.now],
      ...latestFirst,
    },
    query,
  );

export const findAlert = (context: Context, id: string): Promise<Alert | undefined> =>
  context.db.first(`${VISIBLE} and id = $2`, [listedFeatures(context), id]);

export const selectAllAlerts = (db: Db, query: PageQuery): Promise<Page<SentAlert>> =>
  selectPage(db, { sql: 'select * from alerts', ...latestFirst }, query);

export const markWithdrawn = (db: Db, id: string): Promise<SentAlert | undefined> =>
  db.first(`update alerts set withdrawn = true where id = $1 returning *`, [id]);
