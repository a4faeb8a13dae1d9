import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Role } from '@belfry/core/auth/api';
import type { FeatureKey } from '@belfry/core/catalogue/catalogue';
import type { FeatureState } from '@belfry/core/config/availability';
import { listFeatures, publishFeatures, updateTown } from '@belfry/core/config/staffApi';
import { millis, type Instant } from '@belfry/core/time/days';
import { openContext } from '@belfry/server/context';
import type { Database } from '@belfry/server/db/database';
import type { Logger } from '@belfry/server/log';
import { listen } from '@belfry/server/server';
import { Hono } from 'hono';
import { pino } from 'pino';
import { createClient, type Client } from '../client';
import { DEMO_TOWN } from '../demo/demo';
import { signInDirectly } from '../logins';
import { startMailbox, type CaughtMail, type Mailbox } from '../mailbox/mailbox';
import { dropDatabase, ensureDatabase } from '../postgres';
import { startDevServer, type DevServer } from '../server';

export interface TownOptions {
  /** Environment variables. With DATABASE_URL, this is a second server on another town's database. */
  settings?: Record<string, string | undefined>;
  /** False leaves the town as a new deployment finds it. */
  setUp?: boolean;
  web?: Hono;
  log?: Logger;
}

/** The real server on a database and an SMTP server of its own. */
export interface TestTown extends DevServer {
  url: string;
  db: Database;
  mailbox: Mailbox;
  staff: Client;
  /** A new device each time. */
  guest(headers?: Record<string, string>): Client;
  signedIn(role: Role, email?: string): Promise<Client>;
  setFeature(key: FeatureKey, state: FeatureState): Promise<void>;
  /** Moves the server's clock, which runs on from there. `staff` stays signed in. */
  setTime(instant: Instant): Promise<void>;
  /** Waits until no job is due or running. A job that failed and waits for its next try is not due. */
  jobsDone(): Promise<void>;
  /** Runs a recurring job now. */
  runJob(name: string): Promise<void>;
  /** What this address has received, once the jobs are done. */
  mailsTo(address: string): Promise<CaughtMail[]>;
}

/** Named after the run's template, so that the run drops it at its end. */
const newDatabaseName = (): string => `${process.env.BELFRY_TEST_TEMPLATE}_${randomBytes(4).toString('hex')}`;

export const newDatabase = (): Promise<string> =>
  ensureDatabase(newDatabaseName(), process.env.BELFRY_TEST_TEMPLATE);

/** With no tables yet. */
export const emptyDatabase = (): Promise<string> => ensureDatabase(newDatabaseName());

export async function jobsDoneIn(db: Database): Promise<void> {
  const busy = `select from graphile_worker.jobs where locked_at is not null or (attempts = 0 and run_at <= now()) limit 1`;
  while (await db.run(busy)) await sleep(15);
}

export async function startTown(options: TownOptions = {}): Promise<TestTown> {
  const { settings, setUp = true, web = new Hono(), log = pino({ level: 'error' }) } = options;
  const [mailbox, server] = await Promise.all([startMailbox(), listen(0, '127.0.0.1')]);
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const databaseUrl = settings?.DATABASE_URL ?? (await newDatabase());
  let clockOffset = 0;
  const devServer = await startDevServer({
    server,
    web,
    log,
    clock: () => new Date(Date.now() + clockOffset),
    settings: {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: url,
      SMTP_URL: mailbox.smtpUrl,
      ...settings,
    },
  });
  const { runtime } = devServer;

  const bearerOf = async (role: Role, email?: string): Promise<Record<string, string>> => ({
    Authorization: `Bearer ${(await signInDirectly(runtime, role, email)).token}`,
  });
  const staff = createClient(url, await bearerOf('staff'));
  if (setUp && !settings?.DATABASE_URL) await staff.call(updateTown, { body: DEMO_TOWN });

  const jobsDone = (): Promise<void> => jobsDoneIn(runtime.db);

  return {
    ...devServer,
    url,
    db: runtime.db,
    mailbox,
    staff,
    jobsDone,
    guest: (headers) => createClient(url, headers),
    signedIn: async (role, email) => createClient(url, await bearerOf(role, email)),
    async setFeature(key, state) {
      const { revision } = await staff.call(listFeatures);
      await staff.call(publishFeatures, { body: { revision, changes: [{ key, state }] } });
    },
    async setTime(instant) {
      clockOffset = millis(instant) - Date.now();
      Object.assign(staff.headers, await bearerOf('staff'));
    },
    async runJob(name) {
      const job = runtime.modules
        .flatMap((module) => module.jobs ?? [])
        .find((candidate) => candidate.name === name);
      if (!job) throw new Error(`There is no job called ${name}.`);
      await job.run(await openContext(runtime), {} as never);
      await jobsDone();
    },
    async mailsTo(address) {
      await jobsDone();
      return mailbox.mails.filter((mail) => mail.to === address);
    },
    async stop() {
      server.closeAllConnections();
      await devServer.stop();
      await mailbox.close();
      // Dropped now, its pages never have to reach the disk.
      if (!settings?.DATABASE_URL) await dropDatabase(new URL(databaseUrl).pathname.slice(1));
    },
  };
}
