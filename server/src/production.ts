import { fileURLToPath } from 'node:url';
import type { Dependencies } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import type { Logger } from './log';
import { createSmtpMailer } from './mail/mailer';
import { createGorushRelay } from './push/gorush';
import type { Settings } from './settings';

/** Beside src/ in the checkout, and beside the bundle's folder in a build. */
export const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

/** Migrates the database and connects the real services that the settings name. */
export async function connect(settings: Settings, log: Logger): Promise<Dependencies> {
  await migrate(settings.DATABASE_URL, MIGRATIONS, log);
  return {
    db: openDatabase(settings.DATABASE_URL, log),
    mailer: createSmtpMailer(settings),
    push: createGorushRelay(settings),
    payments: null,
    clock: () => new Date(),
    settings,
    log,
  };
}
