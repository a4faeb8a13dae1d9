import { columnOf } from '../db/columnOf';
import type { Db } from '../db/database';

/**
 * Inserts or updates rows in one statement. Only `fields` are written, each to the column of the same
 * name, so a status that is not among them stays as it was set.
 */
export function upsertById<Item extends { id: string }>(
  db: Db,
  table: string,
  fields: readonly (keyof Item & string)[],
  items: readonly Item[],
): Promise<number> {
  const columns = fields.map(columnOf);
  const recordOf = (item: Item): object =>
    Object.fromEntries([['id', item.id], ...fields.map((field, index) => [columns[index], item[field]])]);
  return db.run(
    `insert into ${table} (id, ${columns.join()})
       select id, ${columns.join()} from jsonb_populate_recordset(null::${table}, $1)
       on conflict (id) do update set ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    [JSON.stringify(items.map(recordOf))],
  );
}
