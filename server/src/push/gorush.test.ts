import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { createAlert, withdrawAlert } from '@belfry/core/alerts/staffApi';
import { getDeliveryFailures } from '@belfry/core/delivery/staffApi';
import { townFor } from '@belfry/dev/testing/vitest';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { openContext } from '../context';
import { enqueue } from '../jobs/job';
import { sendMail } from '../mail/outbox';
import { listen } from '../server';
import { sendPushBatch } from './outbox';

const body = { topic: 'weather', title: 'Storm', body: 'Stay indoors.' };

/** A town whose relay answers as gorush does. `answer` gives its logs, or nothing for a 503. */
async function townWithRelay(deviceCount, answer) {
  const accepted = [];
  const server = await listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  server.on('request', async (request, response) => {
    const { notifications } = await json(request);
    const logs = request.url === '/api/push' && answer(notifications, accepted.length);
    if (logs) accepted.push(notifications);
    response.writeHead(logs ? 200 : 503).end(JSON.stringify({ counts: 0, logs, success: 'ok' }));
  });
  const town = await townFor({
    log: pino({ level: 'silent' }),
    settings: {
      PUSH_RELAY_URL: `http://127.0.0.1:${server.address().port}/`,
      IOS_APP_ID: 'TEAM123456.example.town',
    },
  });
  await town.db.run(
    `insert into devices (id, push_token, platform, topics, language, last_seen)
     select gen_random_uuid(), md5(n::text), (array['ios', 'android'])[1 + n % 2], '{weather}', 'en', now()
     from generate_series(1, $1) as n`,
    [deviceCount],
  );
  const alert = await town.staff.call(createAlert, { body });
  await town.jobsDone();
  return {
    town,
    alert,
    accepted,
    health: async () => (await town.staff.call(getDeliveryFailures)).push,
    waiting: () => town.db.run('select from outgoing_pushes'),
    runBatch: async (batch) => sendPushBatch.run(await openContext(town.runtime), { id: alert.id, batch }),
  };
}

const failure = (token, error) => ({ type: 'failed-push', token, error });
const starred = (token) => `**********${token.slice(10, -10)}**********`;
const onPlatform = (notifications, number) => notifications.find(({ platform }) => platform === number);

test('gorush gets what Apple and Google need, and the tokens that it reports dead are dropped', async () => {
  const { town, alert, accepted, health } = await townWithRelay(4, (notifications) => [
    failure(starred(onPlatform(notifications, 1).tokens[0]), 'Unregistered'),
    failure(onPlatform(notifications, 2).tokens[0], 'Requested entity was not found.'),
    failure(
      onPlatform(notifications, 2).tokens[1],
      `Quota exceeded for ${onPlatform(notifications, 2).tokens[1]}`,
    ),
  ]);
  const [ios, android] = [onPlatform(accepted[0], 1), onPlatform(accepted[0], 2)];
  const content = { title: 'Storm', message: 'Stay indoors.', data: { id: alert.id, link: alert.link } };
  expect(ios).toMatchObject({ ...content, topic: 'example.town', collapse_id: alert.id });
  expect(android).toMatchObject({
    ...content,
    android: { notification: { tag: alert.id, channel_id: 'town' } },
  });
  expect(await town.db.rows(`select push_token from devices order by platform`)).toEqual([
    { pushToken: android.tokens[1] },
    { pushToken: ios.tokens[1] },
  ]);
  expect(await health()).toMatchObject({ waiting: 0, error: 'Quota exceeded for …' });
});

test('when the relay fails midway, the fan-out resumes by itself and reaches each device once', async () => {
  let down = true;
  const { town, accepted, health, waiting, runBatch } = await townWithRelay(
    1200,
    (_, done) => !(down && done === 1) && [],
  );
  expect(await health()).toMatchObject({ waiting: 1, error: 'HTTP 503' });

  down = false;
  // As after a crash between a batch's commit and the end of its job.
  await runBatch(0);
  await expect.poll(waiting, { timeout: 30_000 }).toBe(0);
  await town.jobsDone();
  expect(await health()).toBeNull();
  const batches = accepted.map((notifications) => notifications.flatMap(({ tokens }) => tokens));
  expect(batches.map(({ length }) => length)).toEqual([500, 500, 200]);
  expect(new Set(batches.flat()).size).toBe(1200);
});

test.for([
  ['withdrawn', (town, alert) => town.staff.call(withdrawAlert, { params: alert })],
  ['over', (town, alert) => town.setTime(alert.endsAt)],
])('a batch that reached nobody waits for another try, until its alert is %s', async ([, end]) => {
  const { town, alert, health, waiting, runBatch } = await townWithRelay(1, ([{ tokens }]) => [
    failure(tokens[0], 'max capacity reached'),
  ]);
  expect(await health()).toMatchObject({ waiting: 1, error: 'max capacity reached' });
  await end(town, alert);
  await runBatch(0);
  expect(await waiting()).toBe(0);
});

test('an alert does not wait for the mail that is queued before it', async () => {
  const { town, accepted } = await townWithRelay(1, () => []);

  // Each mail hangs on this lock, and a single worker is then let go.
  await town.db.transaction(async (db) => {
    await db.run(`lock outgoing_mail`);
    for (let count = 0; count < 12; count += 1) await enqueue(town.db, sendMail, { id: randomUUID() });
    const waiting = `from pg_locks join pg_database on database = pg_database.oid
      where datname = current_database() and relation = 'outgoing_mail'::regclass and not granted`;
    await expect.poll(() => db.run(`select ${waiting}`)).toBe(4);
    await town.staff.call(createAlert, { body });
    await db.run(`select pg_cancel_backend(min(pid)) ${waiting}`);
    await expect.poll(() => accepted.length).toBe(2);
  });
});
