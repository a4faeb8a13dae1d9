import type { Role } from '@belfry/core/auth/api';
import { availabilityOf, type Availability } from '@belfry/core/config/availability';
import { settingIn } from '@belfry/core/config/featureSetting';
import { readConfiguration, type Configuration } from './config/revisions';
import type { Cache } from './db/cache';
import type { Database, Db } from './db/database';
import type { Logger } from './log';
import type { Mailer } from './mail/mailer';
import type { ServerModule } from './module';
import type { PaymentProcessor } from './payments/processor';
import type { PushRelay } from './push/relay';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface Dependencies {
  db: Database;
  mailer: Mailer;
  push: PushRelay | null;
  payments: PaymentProcessor | null;
  clock: () => Date;
  settings: Settings;
  log: Logger;
}

export interface Runtime extends Dependencies {
  modules: readonly ServerModule[];
}

/** What one request, job or command works with: the services, one moment, and the town as configured then. */
export interface Context extends Omit<Runtime, 'db' | 'clock'>, Configuration {
  db: Db;
  cache: Cache;
  now: Date;
}

const CONFIGURATION = ['configuration', ['config_revisions']] as const;

/** The town's configuration, if this process has it without asking. */
export const configurationAtHand = ({ db }: Runtime): Configuration | undefined =>
  db.cache.ready(...CONFIGURATION);

export async function openContext(runtime: Runtime): Promise<Context> {
  const { db, mailer, push, payments, settings, log, modules } = runtime;
  const { revision, town, features } = await db.cache.get(...CONFIGURATION, () => readConfiguration(db));
  const now = runtime.clock();
  return {
    db,
    cache: db.cache,
    mailer,
    push,
    payments,
    settings,
    log,
    modules,
    revision,
    town,
    features,
    now,
  };
}

/** Runs `work` with a context whose queries commit or roll back together. */
export const inTransaction = <Given extends Context, Result>(
  context: Given,
  work: (context: Given) => Promise<Result>,
): Promise<Result> => context.db.transaction((db) => work({ ...context, db }));

/** A feature's availability right now; by default, to a guest. */
export const availabilityIn = (
  { features, now }: Pick<Context, 'features' | 'now'>,
  key: string,
  role: Role | null = null,
  appVersion?: string | null,
): Availability => availabilityOf(settingIn(features, key), { now, role, appVersion });
