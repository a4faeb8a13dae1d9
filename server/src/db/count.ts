import type { Db } from './database';

/** `source` is what follows `from`: a table, with its condition if it has one. */
export const countRows = async (db: Db, source: string, values?: readonly unknown[]): Promise<number> =>
  (await db.one<{ count: number }>(`select count(*) from ${source}`, values)).count;
