import { parseArgs } from 'node:util';
import { openContext, type Runtime } from '@belfry/server/context';
import { migrate } from '@belfry/server/db/migrate';
import { MIGRATIONS } from '@belfry/server/production';
import { surviveUnhandledRejections } from '@belfry/server/program';
import { pino } from 'pino';
import { openDemo } from './demo/demo';
import { fillTown } from './demo/fillTown';
import { launch } from './launch';
import { createAccount } from './logins';
import { appUrl } from './metro';
import { portOf } from './ports';
import { ensureDatabase } from './postgres';
import { startDevServer } from './server';

const serverUrl = `http://localhost:${portOf('PORT')}`;

async function fillIfEmpty(runtime: Runtime): Promise<void> {
  const { town } = await openContext(runtime);
  if (town.name) console.log(`The database already holds ${town.name}, so --demo adds nothing.`);
  else await fillTown(await openDemo(runtime, serverUrl));
}

await launch(async ({ server, web, mailbox }) => {
  const { values } = parseArgs({ options: { demo: { type: 'boolean' } } });
  const log = pino({ level: 'warn' });
  surviveUnhandledRejections(log);
  const databaseUrl = process.env.DATABASE_URL || (await ensureDatabase('belfry_dev'));
  await migrate(databaseUrl, MIGRATIONS, log);
  const settings = { DATABASE_URL: databaseUrl, PUBLIC_URL: serverUrl, SMTP_URL: mailbox.smtpUrl };
  const { runtime, stop } = await startDevServer({ server, web, log, settings });
  await createAccount(runtime, 'staff');
  if (values.demo) await fillIfEmpty(runtime);
  const pages = { 'Staff console': `${appUrl}/staff`, API: `${serverUrl}/api/v1/openapi.json` };
  return { runtime, stop, pages };
});
