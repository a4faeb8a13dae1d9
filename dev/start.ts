import { parseArgs } from 'node:util';
import { openContext, type Runtime } from '@belfry/server/context';
import { migrate } from '@belfry/server/db/migrate';
import { MIGRATIONS } from '@belfry/server/production';
import { runProgram, stopSignal } from '@belfry/server/program';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { pino } from 'pino';
import { openDemo } from './demo/demo';
import { fillTown } from './demo/fillTown';
import { createAccount, testLogins } from './logins';
import { startMailbox } from './mailbox/mailbox';
import { createMailboxPage } from './mailbox/page';
import { appUrl, startMetro } from './metro';
import { EVERY_INTERFACE, listenOn, portOf } from './ports';
import { ensureDatabase } from './postgres';
import { startDevServer } from './server';

const serverUrl = `http://localhost:${portOf('PORT')}`;

async function fillIfEmpty(runtime: Runtime): Promise<void> {
  const { town } = await openContext(runtime);
  if (town.name) console.log(`The database already holds ${town.name}, so --demo adds nothing.`);
  else await fillTown(await openDemo(runtime, serverUrl));
}

await runProgram(async () => {
  const { values } = parseArgs({ options: { demo: { type: 'boolean' } } });
  const log = pino({ level: 'warn' });
  const server = await listenOn('PORT', process.env.HOST ?? EVERY_INTERFACE);
  const mailboxServer = await listenOn('MAILBOX_PORT', '127.0.0.1');
  const databaseUrl = process.env.DATABASE_URL || (await ensureDatabase('belfry_dev'));
  await migrate(databaseUrl, MIGRATIONS, log);
  const metro = await startMetro();
  const stopping = Promise.race([stopSignal(), metro.exited]);

  const mailbox = await startMailbox();
  const { runtime, stop } = await startDevServer({
    server,
    log,
    settings: { DATABASE_URL: databaseUrl, PUBLIC_URL: serverUrl, SMTP_URL: mailbox.smtpUrl },
    // Mailed links lead to the server, which in production serves the app too.
    web: new Hono().get('*', (http) => http.redirect(http.req.url.replace(/^https?:\/\/[^/]+/, appUrl))),
  });
  mailboxServer.on('request', getRequestListener(createMailboxPage(mailbox, runtime).fetch));
  await createAccount(runtime, 'staff');
  if (values.demo) await fillIfEmpty(runtime);
  await metro.ready();

  console.log(`
Belfry is running. Ctrl-C stops it.

  App            ${appUrl}
  Staff console  ${appUrl}/staff
  Dev mailbox    http://localhost:${portOf('MAILBOX_PORT')}
  API            ${serverUrl}/api/v1/openapi.json

  Test logins    ${testLogins.staff} (staff), ${testLogins.parent} (parent)
                 Their codes arrive in the dev mailbox.
`);

  await stopping;
  await Promise.all([metro.stop(), stop()]);
  process.exit();
});
