import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { workerLogger } from '../jobs/workerLogger';
import type { Logger } from '../log';
import { OperatorError } from '../settings';

async function connectTo(connectionString: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      error instanceof pg.DatabaseError
        ? `PostgreSQL refused the connection (${message}): correct that, or DATABASE_URL.`
        : `PostgreSQL cannot be reached (${message || code}): start it, or correct DATABASE_URL.`,
    );
  }
}

/** Any other encoding migrates well, then miscounts or refuses what residents write. */
async function requireUtf8(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`select where current_setting('server_encoding') = 'UTF8'`);
  if (!rowCount) {
    throw new OperatorError(
      'DATABASE_URL must name a UTF-8 database: create one with createdb --encoding=UTF8 --template=template0.',
    );
  }
}

/** By SQLSTATE. */
const remedies: Partial<Record<string, string>> = {
  '42501': 'the user in DATABASE_URL must own the database and its tables',
  '0A000': 'install PostgreSQL’s contrib extensions',
};

/** Brings the database up to date. Processes that start together take turns. */
export async function migrate(connectionString: string, dir: string, log: Logger): Promise<void> {
  const client = await connectTo(connectionString);
  try {
    await requireUtf8(client);
    await client.query(`select pg_advisory_lock(hashtext('belfry migrations'))`);
    await runMigrations({ connectionString, logger: workerLogger(log) });
    const applied = await runner({
      dbClient: client,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
    if (applied.length > 0) log.info({ count: applied.length, upTo: applied.at(-1)?.name }, 'migrated');
  } catch (error) {
    const remedy = error instanceof pg.DatabaseError && remedies[error.code ?? ''];
    throw remedy
      ? new OperatorError(`The database cannot be migrated (${error.message}): ${remedy}.`)
      : error;
  } finally {
    await client.end();
  }
}
