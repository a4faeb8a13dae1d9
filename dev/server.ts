import type { Server } from 'node:http';
import { createApp, runtimeOf } from '@belfry/server/app';
import type { Runtime } from '@belfry/server/context';
import { openDatabase } from '@belfry/server/db/database';
import type { Logger } from '@belfry/server/log';
import { createSmtpMailer } from '@belfry/server/mail/mailer';
import { createGorushRelay } from '@belfry/server/push/gorush';
import { runServer } from '@belfry/server/server';
import { readSettings } from '@belfry/server/settings';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createFakeProcessor, type FakeProcessor } from './payments/fakeProcessor';
import { webhookUrlOf } from './payments/webhookUrl';
import { createFakeRelay, type FakeRelay } from './push/fakeRelay';

export const devSettings = {
  APP_SECRET: 'for-development-only-0123456789abcdef',
  MAIL_FROM: 'Town Hall <hall@town.example>',
  REPLY_ADDRESS: 'replies@town.example',
};

interface DevServerOptions {
  /** Already listening, so that its port can go into the settings. */
  server: Server;
  /** As environment variables. The database is migrated already. */
  settings: Record<string, string | undefined>;
  web: Hono;
  log: Logger;
  clock?: () => Date;
}

export interface DevServer {
  runtime: Runtime;
  payments: FakeProcessor;
  push: FakeRelay;
  stop(): Promise<void>;
}

/** Metro serves the app from another port than the API's. */
export const forAnyOrigin = (site: Hono): Hono =>
  new Hono().use(cors({ maxAge: 600 })).mount('/', site.fetch);

/** The real server, with the stand-ins handed in. */
export async function startDevServer({
  server,
  web,
  log,
  clock = () => new Date(),
  ...options
}: DevServerOptions): Promise<DevServer> {
  const settings = readSettings({ ...devSettings, ...options.settings });
  /** The stand-ins' own routes, under /dev. */
  const standIns = new Hono();
  const payments = createFakeProcessor(webhookUrlOf(server));
  standIns.route('/payments', payments.routes);
  const push = createFakeRelay();
  standIns.route('/push', push.routes);

  const dependencies = {
    db: openDatabase(settings.DATABASE_URL, log),
    mailer: createSmtpMailer(settings),
    push: createGorushRelay(settings) ?? push,
    payments,
    clock,
    settings,
    log,
  };
  const sites = {
    api: forAnyOrigin(createApp(dependencies)),
    web: forAnyOrigin(new Hono().route('/dev', standIns).route('/', web)),
  };
  return {
    runtime: runtimeOf(dependencies),
    payments,
    push,
    stop: await runServer(server, sites, dependencies),
  };
}
