import type { Server } from 'node:http';
import type { Runtime } from '@belfry/server/context';
import { runProgram, stopSignal } from '@belfry/server/program';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { testLogins } from './logins';
import { startMailbox, type Mailbox } from './mailbox/mailbox';
import { createMailboxPage } from './mailbox/page';
import { appUrl, startMetro } from './metro';
import { EVERY_INTERFACE, listenOn, portOf } from './ports';

interface Backend {
  /** Printed under the app's address. */
  pages: Record<string, string>;
  /** Takes the replies written in the dev mailbox. */
  runtime?: Runtime;
  stop?(): Promise<void>;
}

type StartBackend = (given: { server: Server; web: Hono; mailbox: Mailbox }) => Promise<Backend>;

function announce(pages: Backend['pages']): void {
  const all = { App: appUrl, 'Dev mailbox': `http://localhost:${portOf('MAILBOX_PORT')}`, ...pages };
  const lines = Object.entries(all).map(([name, address]) => name.padEnd(15) + address);
  console.log(`
Belfry is running. Ctrl-C stops it.

  ${lines.join('\n  ')}

  Test logins    ${testLogins.staff} (staff), ${testLogins.parent} (parent)
                 Their codes arrive in the dev mailbox.
`);
}

/** Runs a backend with the app and the dev mailbox, until Ctrl-C. */
export const launch = (startBackend: StartBackend): Promise<void> =>
  runProgram(async () => {
    const server = await listenOn('PORT', process.env.HOST ?? EVERY_INTERFACE);
    const mailboxServer = await listenOn('MAILBOX_PORT', '127.0.0.1');
    const mailbox = await startMailbox();
    // Mailed links lead to the server, which in production serves the app too.
    const web = new Hono().get('*', (http) =>
      http.redirect(http.req.url.replace(/^https?:\/\/[^/]+/, appUrl)),
    );
    const { pages, runtime, stop } = await startBackend({ server, web, mailbox });
    mailboxServer.on('request', getRequestListener(createMailboxPage(mailbox, runtime).fetch));

    const metro = await startMetro();
    const stopping = Promise.race([stopSignal(), metro.exited]);
    await metro.ready();
    announce(pages);
    await stopping;
    await Promise.all([metro.stop(), stop?.()]);
    process.exit();
  });
