import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { OperatorError } from '@belfry/server/settings';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** A database on the PostgreSQL that DATABASE_URL names or, without one, on this machine's, reached as psql would. */
export function databaseUrlOf(name: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const host =
    PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ?? 'localhost';
  const url = new URL(
    DATABASE_URL || `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}`,
  );
  url.pathname = name;
  return url.href;
}

/** Runs `work` on the server's maintenance database. */
export async function administer<Result>(work: (client: pg.Client) => Promise<Result>): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrlOf('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `PostgreSQL cannot be reached (${error.message || error.code}): start it, or set DATABASE_URL to its address.`,
    );
  });
  return work(client).finally(() => client.end());
}

/** Creates a database unless it exists, and gives its address. */
export async function ensureDatabase(name: string, template = 'template1'): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query(`select from pg_database where datname = $1`, [name]);
    if (rowCount) return;
    await client
      .query(`create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`)
      .catch((error: Error) => {
        throw new OperatorError(
          `The database ${name} cannot be created (${error.message}): give your PostgreSQL user CREATEDB.`,
        );
      });
  });
  return databaseUrlOf(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
