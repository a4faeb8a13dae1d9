import type { Db } from './database';

const ROWS_FETCHED = 250;

let opened = 0;

/** A query's rows, however many, with only a few in memory at a time. `db` must be in a transaction. */
export async function* cursor<Row>(db: Db, sql: string, values?: readonly unknown[]): AsyncGenerator<Row> {
  const name = `cursor_${++opened}`;
  await db.run(`declare ${name} no scroll cursor for ${sql}`, values);
  let rows: Row[];
  do {
    rows = await db.rows<Row>(`fetch ${ROWS_FETCHED} from ${name}`);
    yield* rows;
  } while (rows.length === ROWS_FETCHED);
}
