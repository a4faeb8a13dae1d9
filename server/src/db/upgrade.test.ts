import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { listMyMessages, sendMessage } from '@belfry/core/officials/api';
import { listInbox } from '@belfry/core/officials/inboxApi';
import { INES, MESSAGE } from '@belfry/dev/testing/messages';
import { emptyDatabase } from '@belfry/dev/testing/town';
import { townFor } from '@belfry/dev/testing/vitest';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { deviceIdOf } from '../http/caller';
import { MIGRATIONS } from '../production';
import { openDatabase } from './database';
import { migrate } from './migrate';

const log = pino({ level: 'error' });

async function databaseBefore(migration) {
  const [url, folder] = [await emptyDatabase(), await mkdtemp(join(tmpdir(), 'belfry-migrations-'))];
  await cp(MIGRATIONS, folder, {
    recursive: true,
    filter: (path) => path === MIGRATIONS || basename(path) < migration,
  });
  await migrate(url, folder, log).finally(() => rm(folder, { recursive: true }));
  return url;
}

test('a message taken just before an upgrade is kept, found and mailed after it', async () => {
  const [DATABASE_URL, device] = [await databaseBefore('062'), randomUUID()];
  const before = openDatabase(DATABASE_URL, log);
  const official = await before.one(
    `insert into officials (name, role, portfolio, email, role_rank) values ($1, $2, $3, $4, 1) returning id`,
    [INES.name, INES.role, INES.portfolio, INES.email],
  );
  const { receipt } = await before.one(
    `select * from send_message($1, null, $2, $3, 'hash', null, 'en', $4, $5, '{}', now(), 2026, current_date + 9,
       'dispatch-new-messages', 5, null)`,
    [official.id, deviceIdOf(device), MESSAGE.replyEmail, MESSAGE.subject, MESSAGE.body],
  );
  await before.close();

  await migrate(DATABASE_URL, MIGRATIONS, log);
  const town = await townFor({ settings: { DATABASE_URL } });
  const resident = town.guest({ 'X-Device-Id': device });
  const kept = [{ id: receipt.id, ref: 'M-2026-0001', subject: MESSAGE.subject }];
  expect((await resident.call(listMyMessages)).items).toMatchObject(kept);
  expect((await town.staff.call(listInbox, { query: { q: 'barrier' } })).items).toMatchObject(kept);
  expect(await town.mailsTo(INES.email)).toHaveLength(1);

  await resident.call(sendMessage, { params: official, body: MESSAGE });
  expect(await town.mailsTo(INES.email)).toHaveLength(2);
});
