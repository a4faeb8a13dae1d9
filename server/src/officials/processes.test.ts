import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { sendMessage } from '@belfry/core/officials/api';
import { createClient } from '@belfry/dev/client';
import { startMailbox } from '@belfry/dev/mailbox/mailbox';
import { replyTo } from '@belfry/dev/mailbox/reply';
import { addOfficial, INES, lastMailTo, MESSAGE, writeTo } from '@belfry/dev/testing/messages';
import { freePort, startServerProcess } from '@belfry/dev/testing/serverProcess';
import { newDatabase } from '@belfry/dev/testing/town';
import { test } from '@belfry/dev/testing/vitest';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished } from 'vitest';
import { openDatabase } from '../db/database';

test('admin receive-mail takes a raw mail on standard input', async ({ town }) => {
  const sent = await writeTo(town, await addOfficial(town));
  const admin = spawn(process.execPath, ['--import', 'tsx', 'server/src/admin.ts', 'receive-mail'], {
    env: { ...process.env, ...town.runtime.settings },
  });
  // A mail server that pipes puts the envelope first.
  admin.stdin.write(`From ${INES.email} Wed Jan  6 18:02:11 2027\n`);
  admin.stdin.end(await replyTo(await lastMailTo(town, INES.email), 'Piped.'));
  expect(await Promise.all([text(admin.stdout), once(admin, 'exit')])).toEqual(['answer\n', [0, null]]);
  expect((await sent.asResident()).entries[1].body).toBe('Piped.');
});

test('with SMTP down, then the server killed mid-send, each message is stored once and all its mail goes out', async () => {
  const [DATABASE_URL, PORT, smtpPort] = await Promise.all([newDatabase(), freePort(), freePort()]);
  const settings = { DATABASE_URL, PORT, SMTP_URL: `smtp://127.0.0.1:${smtpPort}` };
  const db = openDatabase(DATABASE_URL, pino({ level: 'error' }));
  onTestFinished(() => db.close());
  async function startServer() {
    const server = await startServerProcess(settings);
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
  }

  const params = await db.one(
    `insert into officials (name, role, role_rank, email) values ('Inès', 'Mayor', 1, $1) returning id`,
    [INES.email],
  );
  const server = await startServer();
  const senders = Array.from({ length: 12 }, (_, index) => {
    const [device, body] = [createClient(server.url), { ...MESSAGE, replyEmail: `r${index}@home.example` }];
    return () => device.call(sendMessage, { params, body, idempotencyKey: 'once' });
  });
  const accepted = await Promise.all(senders.slice(0, 6).map((send) => send()));
  await expect
    .poll(() => db.run(`select from outgoing_mail where last_error is not null`))
    .toBeGreaterThan(0);

  // This mail server takes a mail's first bytes, and never answers.
  const stalling = new SMTPServer({ disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true });
  await new Promise((midSend) => {
    stalling.onData = midSend;
    stalling.on('error', () => undefined).listen(smtpPort, '127.0.0.1');
  });
  const underWay = senders.slice(6).map((send) => send().catch(() => undefined));
  await Promise.race(underWay);
  await Promise.all([server.stop('SIGKILL'), ...underWay]);
  stalling.server.close();
  expect(await db.run(`select from conversations where status <> 'received'`)).toBe(0);

  // A dead process's jobs are released after half a minute, which the test does not sit through.
  await db.run(`update job_runners set seen_at = seen_at - interval '30 seconds'`);
  const abandoned = `update graphile_worker._private_jobs set locked_at = locked_at - interval '30 seconds' where locked_at is not null`;
  expect(await db.run(abandoned)).toBeGreaterThan(0);
  const mailbox = await startMailbox(Number(smtpPort));
  onTestFinished(() => mailbox.close());
  await startServer();

  const retried = await Promise.all(senders.map((send) => send()));
  expect(retried.slice(0, 6)).toEqual(accepted);
  const statuses = () => db.rows(`select status, count(*) from conversations group by status`);
  await expect.poll(statuses, { timeout: 40_000 }).toEqual([{ status: 'passed_on', count: 12 }]);
  const expected = retried.flatMap(({ ref }, index) => [
    `${INES.email} [${ref}]`,
    `r${index}@home.example [${ref}]`,
  ]);
  await expect
    .poll(() => mailbox.mails.map(({ to, subject }) => `${to} ${subject.split(' ')[0]}`).sort())
    .toEqual(expected.sort());
}, 120_000);
