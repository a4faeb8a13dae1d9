import { randomUUID } from 'node:crypto';
import { requestCode } from '@belfry/core/auth/api';
import { getConfig } from '@belfry/core/config/api';
import { updateTown } from '@belfry/core/config/staffApi';
import { sendReport } from '@belfry/core/reports/api';
import { addColleague } from '@belfry/core/team/api';
import { after, DAY } from '@belfry/core/time/days';
import { test, townFor } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { createLogger } from '../log';
import { deleteOldResults } from './idempotency';

test("every refusal has one shape, in the caller's language", async ({ town }) => {
  const french = town.guest({ 'Accept-Language': 'de, fr-FR;q=0.8' });
  const post = (body) => french.fetch('/api/v1/auth/code', { method: 'POST', body });
  const replies = [
    await post('{"email":"x"}'),
    await post('{'),
    await french.fetch('/api/v1/nowhere'),
    await post(' '.repeat(1_100_000)),
  ];
  expect(replies.map(({ status, body }) => [status, body.error.code])).toEqual([
    [400, 'invalid'],
    [400, 'invalid_json'],
    [404, 'not_found'],
    [413, 'too_large'],
  ]);
  expect(replies[0].body.error.fields.email).toMatch(/^Saisissez une adresse e-mail/);
});

test('a create that is sent again, even at the same moment, gives the first result and does nothing more', async ({
  town,
}) => {
  const idempotencyKey = randomUUID();
  const add = (name) =>
    town.staff.call(addColleague, { body: { email: `${name}@town.example` }, idempotencyKey });
  const results = [...(await Promise.all(['a', 'b', 'c'].map(add))), await add('d')];
  expect(new Set(results.map(({ id }) => id)).size).toBe(1);
  expect(await town.db.run('select from users')).toBe(2);
});

test('a device can replay for months, but what staff were answered is forgotten after a day', async ({
  town,
}) => {
  const [phone, idempotencyKey] = [town.guest(), randomUUID()];
  const report = () =>
    phone.call(sendReport, { body: { kind: 'suggestion', text: 'More benches, please.' }, idempotencyKey });
  const receipt = await report();
  await town.staff.call(addColleague, { body: { email: 'ana@town.example' }, idempotencyKey });
  await deleteOldResults(town.db, after(new Date(), 2 * DAY));
  expect(await town.db.rows('select result from idempotent_results')).toEqual([{ result: receipt }]);
  await deleteOldResults(town.db, after(new Date(), 179 * DAY));
  expect(await report()).toEqual(receipt);
});

test('a public read has an ETag, and is fresh as soon as a change is answered', async ({ town }) => {
  const guest = town.guest();
  for (let round = 0; round < 20; round += 1) {
    await town.staff.call(updateTown, { body: { name: `Town ${round}` } });
    for (const asker of [guest, town.guest()])
      expect((await asker.call(getConfig)).town.name).toBe(`Town ${round}`);
  }
  const etag = (await guest.attempt(getConfig)).headers.get('etag');
  expect((await town.guest({ 'If-None-Match': etag }).attempt(getConfig)).status).toBe(304);
});

test.for([
  ['0', 1],
  ['1', 2],
])('behind %s proxies, made-up X-Forwarded-For entries count as %i networks', async ([hops, networks]) => {
  const town = await townFor({ settings: { TRUSTED_PROXY_HOPS: hops } });
  const chains = ['192.0.2.1, 198.51.100.7', '192.0.2.2, 198.51.100.7', '2001:db8::1', '2001:db8::2'];
  for (const chain of chains)
    await town.guest({ 'X-Forwarded-For': chain }).call(requestCode, { body: { email: 'a@home.example' } });
  expect(await town.db.run(`select from rate_limits where key like 'network-codes:%'`)).toBe(networks);
});

test('logs hold routes and statuses, and nothing about a person', async () => {
  const lines = [];
  const log = createLogger({ write: (line) => lines.push(line) });
  const town = await townFor({ log });
  const guest = town.guest();
  await guest.call(requestCode, { body: { email: 'camille@home.example' } });
  await town.jobsDone();
  await town.db.run(`select $1::int`, ['camille\n    at home']).catch((err) => log.error({ err }, 'failed'));

  expect(lines.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ route: 'POST /auth/code', status: 200 }),
      expect.objectContaining({ err: expect.objectContaining({ code: '22P02' }) }),
    ]),
  );
  expect(lines.join()).not.toMatch(
    new RegExp(`camille|at home|127\\.0\\.0\\.1|${guest.headers['X-Device-Id']}`),
  );
});
