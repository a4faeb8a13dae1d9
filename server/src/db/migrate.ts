import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { workerLogger } from '../jobs/workerLogger';
import type { Logger } from '../log';
import { OperatorError } from '../settings';

/** Brings the database up to date. Processes that start together take turns. */
export async function migrate(connectionString: string, dir: string, log: Logger): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `PostgreSQL cannot be reached (${error.message || error.code}): start it, or correct DATABASE_URL.`,
    );
  });
  try {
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
    for (const { name } of applied) log.info({ name }, 'migration applied');
  } finally {
    await client.end();
  }
}
