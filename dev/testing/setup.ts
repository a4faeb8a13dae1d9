import { randomBytes } from 'node:crypto';
import { migrate } from '@belfry/server/db/migrate';
import { MIGRATIONS } from '@belfry/server/production';
import { pino } from 'pino';
import { administer, dropDatabase, ensureDatabase } from '../postgres';

/** Migrates one template for a run of tests, which each town copies. The function it returns drops them all. */
export default async function setUpDatabases(): Promise<() => Promise<void>> {
  const template = `belfry_test_${randomBytes(4).toString('hex')}`;
  const dropAll = async (): Promise<void> => {
    const { rows } = await administer((client) =>
      client.query<{ datname: string }>(`select datname from pg_database where starts_with(datname, $1)`, [
        template,
      ]),
    );
    for (const { datname } of rows) await dropDatabase(datname);
  };
  await migrate(await ensureDatabase(template), MIGRATIONS, pino({ level: 'warn' })).catch(
    async (error: unknown) => {
      await dropAll();
      throw error;
    },
  );
  process.env.BELFRY_TEST_TEMPLATE = template;
  return dropAll;
}
