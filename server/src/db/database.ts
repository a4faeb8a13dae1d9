import pg from 'pg';
import type { Logger } from '../log';
import { createBatcher, type Batcher } from './batches';
import { createCache, type Cache } from './cache';
import { listenForChanges, watchChanges } from './changes';
import { createPool } from './connections';

type Values = readonly unknown[];

/**
 * Plain SQL, on the pool or inside a transaction. Rows come back with camelCase keys, timestamps as
 * ISO text, dates as YYYY-MM-DD and counts as numbers, which is how the API carries them.
 */
export interface Db {
  rows<Row>(sql: string, values?: Values): Promise<Row[]>;
  /** The first row, if any. */
  first<Row>(sql: string, values?: Values): Promise<Row | undefined>;
  /** The row of a statement that always gives one. */
  one<Row>(sql: string, values?: Values): Promise<Row>;
  /** How many rows the statement touched. */
  run(sql: string, values?: Values): Promise<number>;
  /** The row, if any, of a query that may travel and commit together with other callers'. */
  batched: Batcher['run'];
  /** Inside a transaction, this joins it. */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
}

export interface Database extends Db {
  /** Whether callers have to wait for their turn. */
  isCrowded(): boolean;
  cache: Cache;
  close(): Promise<void>;
}

const types = new pg.TypeOverrides();
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

const camelCase = (name: string): string =>
  name.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase());

type Client = pg.Pool | pg.PoolClient;

/**
 * Asked for a promise, pg makes a callback that V8 allocates among long-lived objects. Every value sent and every row
 * received then stays in memory until a full collection.
 */
const query = (
  client: Client,
  { name, text, values }: pg.QueryConfig,
): Promise<pg.QueryArrayResult<unknown[]>> =>
  new Promise<pg.QueryArrayResult<unknown[]>>((resolve, reject) =>
    client.query<unknown[]>({ name, text, values, rowMode: 'array' }, (error, result) =>
      error ? reject(error) : resolve(result),
    ),
  ).catch((error: Error) => {
    // The stack then leads to the caller, and not to the socket.
    Error.captureStackTrace(error);
    throw error;
  });

async function select<Row>(client: Client, statement: pg.QueryConfig): Promise<Row[]> {
  const result = await query(client, statement);
  const keys = result.fields.map((field) => camelCase(field.name));
  return result.rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])) as Row);
}

const batcherOn = (client: Client): Batcher => createBatcher((statement) => select(client, statement));

function queriesOn(client: Client, transaction: Db['transaction'], batcher = batcherOn(client)): Db {
  const rows = <Row>(text: string, values: Values = []): Promise<Row[]> =>
    select(client, { text, values: [...values] });
  return {
    rows,
    transaction,
    batched: batcher.run,
    first: async <Row>(sql: string, values?: Values) => (await rows<Row>(sql, values))[0],
    run: async (text, values = []) => (await query(client, { text, values: [...values] })).rowCount ?? 0,
    async one<Row>(sql: string, values?: Values) {
      const [row] = await rows<Row>(sql, values);
      if (!row) throw new Error('The statement returned no row.');
      return row;
    },
  };
}

async function transact<Result>(pool: pg.Pool, work: (db: Db) => Promise<Result>): Promise<Result> {
  const client = await pool.connect();
  const db: Db = queriesOn(client, (inner) => inner(db));
  let broken = false;
  try {
    await client.query('begin');
    const result = await work(db);
    // After a failed statement that `work` swallowed, PostgreSQL answers a commit with a silent rollback.
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

export function openDatabase(connectionString: string, log: Logger): Database {
  const cache = createCache();
  const pool = createPool(
    {
      connectionString,
      types,
      // A connection hears of its own changes before its commit returns, so a process never serves what it has just outdated.
      onConnect: (client) => listenForChanges(client, cache),
    },
    log,
  );
  const stopWatching = watchChanges(connectionString, cache, log);
  const batcher = batcherOn(pool);
  return {
    ...queriesOn(pool, (work) => transact(pool, work), batcher),
    isCrowded: () => pool.waitingCount > 0 || batcher.isBusy(),
    cache,
    async close() {
      await Promise.all([stopWatching(), pool.end()]);
    },
  };
}
