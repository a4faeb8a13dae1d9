import { COUNT_CAP } from '@belfry/core/api/counts';
import type { Db } from './database';

/** SQL for how many rows there are, up to the cap, in what follows `from`: "reports where is_open". */
export const cappedCount = (source: string): string =>
  `(select count(*) from (select from ${source} limit ${COUNT_CAP}) as counted)`;

export const countRows = async (db: Db, source: string, values?: readonly unknown[]): Promise<number> =>
  (await db.one<{ count: number }>(`select ${cappedCount(source)} as count`, values)).count;
