import { countOpen } from '@belfry/core/config/api';
import { test, townFor } from '@belfry/dev/testing/vitest';
import { pino } from 'pino';
import { expect } from 'vitest';

const WITHIN_A_SECOND = { timeout: 1000, interval: 20 };

const cutConnections = (db, applications) =>
  db.run(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and pid <> pg_backend_pid() and usename = current_user
       and application_name like $1`,
    [applications],
  );

test('a second server obeys a change, also when its listener or all its connections were cut', async () => {
  const log = pino({ level: 'silent' });
  const first = await townFor({ log });
  const second = await townFor({ log, settings: { DATABASE_URL: first.runtime.settings.DATABASE_URL } });
  const statusOn = async (server) =>
    (await server.guest().attempt(countOpen, { params: { feature: 'news' } })).status;
  const isCaching = async () => {
    const read = () => second.db.cache.get('probe', [], async () => ({}));
    return (await read()) === (await read());
  };

  await expect.poll(isCaching).toBe(true);
  expect(await statusOn(second)).toBe(200);
  await first.setFeature('news', 'off');
  expect(await statusOn(first)).toBe(404);
  await expect.poll(() => statusOn(second), WITHIN_A_SECOND).toBe(404);

  expect(await cutConnections(first.db, 'belfry listener')).toBe(2);
  await first.setFeature('news', 'paused');
  await expect.poll(() => statusOn(second), WITHIN_A_SECOND).toBe(423);

  await expect.poll(isCaching).toBe(true);
  expect(await statusOn(second)).toBe(423);
  await cutConnections(first.db, '%');
  await first.setFeature('news', 'on');
  await expect.poll(() => statusOn(second), WITHIN_A_SECOND).toBe(200);

  await expect.poll(isCaching).toBe(true);
  expect(await statusOn(second)).toBe(200);
  await first.setFeature('news', 'off');
  await expect.poll(() => statusOn(second), WITHIN_A_SECOND).toBe(404);
});
