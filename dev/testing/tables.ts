import type { Db } from '@belfry/server/db/database';

/** The tables in which some row matches. All are searched, so that a feature that forgets to erase is caught. */
export async function tablesHolding(db: Db, pattern: string): Promise<string[]> {
  const tables = await db.rows<{ schemaname: string; tablename: string }>(
    `select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const searches = tables.map(
    ({ schemaname, tablename }) =>
      `select '${tablename}' as name from ${schemaname}."${tablename}" as found where found::text ~* $1`,
  );
  return db.transaction(async (within) => {
    await within.run(`set local bytea_output = escape`);
    const holding = await within.rows<{ name: string }>(`${searches.join(' union ')} order by 1`, [pattern]);
    return holding.map(({ name }) => name);
  });
}
