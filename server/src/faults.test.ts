import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { requestCode } from '@belfry/core/auth/api';
import { sendReport } from '@belfry/core/reports/api';
import { createClient } from '@belfry/dev/client';
import { startMailbox } from '@belfry/dev/mailbox/mailbox';
import { administer } from '@belfry/dev/postgres';
import { startServerProcess } from '@belfry/dev/testing/serverProcess';
import { emptyDatabase, newDatabase } from '@belfry/dev/testing/town';
import { townFor } from '@belfry/dev/testing/vitest';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

async function start(settings) {
  const server = await startServerProcess(settings);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function openMailbox() {
  const mailbox = await startMailbox();
  onTestFinished(() => mailbox.close());
  return mailbox;
}

/** Sends one report as a phone's queue does: again and again, with the same key, until it is acknowledged. */
async function sendUntilAcknowledged(url, text) {
  const [device, idempotencyKey] = [createClient(url), randomUUID()];
  for (let tries = 0; tries < 600; tries += 1) {
    const receipt = await device
      .call(sendReport, { body: { kind: 'problem', category: 'road', text }, idempotencyKey })
      .catch(() => sleep(100));
    if (receipt) return { ref: receipt.ref, text };
  }
  throw new Error('The server did not come back.');
}

/** Queues a job that will wait for a lock, so that it is under way when the database goes. */
async function queueBlockedJob(connectionString) {
  const holder = new pg.Client({ connectionString }).on('error', () => undefined);
  await holder.connect();
  await holder.query(`select graphile_worker.add_job('delete-unpublished-ideas')`);
  await holder.query('begin; lock ideas');
}

/** Drops every connection, the blocked job's first, and refuses new ones for a moment, as a restart does. */
const cutOff = (name) =>
  administer(async (client) => {
    const backends = `from pg_stat_activity where datname = $1 and backend_type = 'client backend'`;
    const blocked = `wait_event is not distinct from 'relation'`;
    const countBlocked = async () =>
      (await client.query(`select ${backends} and ${blocked}`, [name])).rowCount;
    await expect.poll(countBlocked, { interval: 5 }).toBe(1);
    await client.query(`alter database "${name}" allow_connections false`);
    await client.query(`select pg_terminate_backend(pid) ${backends} order by ${blocked} desc`, [name]);
    await sleep(300);
    await client.query(`alter database "${name}" allow_connections true`);
  });

test('killed under load, then cut off from its database, the server loses and doubles nothing', async () => {
  const [mailbox, DATABASE_URL] = [await openMailbox(), await newDatabase()];
  const first = await start({ DATABASE_URL, SMTP_URL: mailbox.smtpUrl });
  const acknowledged = [];
  const senders = Array.from({ length: 6 }, async (_, sender) => {
    for (let count = 0; count < 20; count += 1)
      acknowledged.push(await sendUntilAcknowledged(first.url, `Pothole ${sender}-${count}`));
  });
  const reach = (count) => expect.poll(() => acknowledged.length, { interval: 2 }).toBeGreaterThan(count);

  await reach(20);
  await first.stop('SIGKILL');
  await queueBlockedJob(DATABASE_URL);
  const second = await start(first.settings);
  await reach(60);
  await cutOff(new URL(DATABASE_URL).pathname.slice(1));
  await Promise.all(senders);

  await createClient(second.url).call(requestCode, { body: { email: 'camille@home.example' } });
  await expect.poll(() => mailbox.mails.length).toBe(1);
  expect(await second.stop()).toBe(0);
  const stored = await (
    await townFor({ settings: { DATABASE_URL } })
  ).db.rows('select ref, text from reports order by ref');
  expect(stored).toEqual(acknowledged.toSorted((one, other) => one.ref.localeCompare(other.ref)));
});

test('two processes that start together migrate an empty database, and run each job once', async () => {
  const mailbox = await openMailbox();
  const DATABASE_URL = await emptyDatabase();
  const servers = await Promise.all([0, 1].map(() => start({ DATABASE_URL, SMTP_URL: mailbox.smtpUrl })));
  const addresses = Array.from({ length: 30 }, (_, index) => `parent${index}@home.example`);
  await Promise.all(
    addresses.map((email, index) =>
      createClient(servers[index % 2].url).call(requestCode, { body: { email } }),
    ),
  );
  await expect.poll(() => mailbox.mails.length).toBeGreaterThanOrEqual(addresses.length);
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
  expect(mailbox.mails.map((mail) => mail.to).sort()).toEqual(addresses.sort());
});
