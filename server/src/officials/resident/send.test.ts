import { randomUUID } from 'node:crypto';
import { getMyConversation, sendMessage } from '@belfry/core/officials/api';
import { addOfficial, MESSAGE, TAREK } from '@belfry/dev/testing/messages';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

test("retries of one message use up neither references nor its sender's allowance", async ({ town }) => {
  const [params, resident] = [await addOfficial(town), town.guest()];
  const send = (idempotencyKey) => resident.call(sendMessage, { params, body: MESSAGE, idempotencyKey });
  for (let tries = 0; tries < 25; tries += 1) expect((await send('first')).ref).toMatch(/-0001$/);
  expect((await send('second')).ref).toMatch(/-0002$/);
});

test('tries that overlap count as one message', async ({ town }) => {
  const [params, resident] = [await addOfficial(town), town.guest()];
  const send = () => resident.call(sendMessage, { params, body: MESSAGE, idempotencyKey: 'once' });
  const counts = () => town.db.rows(`select distinct points from rate_limits where key like 'messages-%'`);
  const tries = await town.db.transaction(async (db) => {
    await db.run(`select from officials for update`);
    const underWay = [send(), send(), send()];
    await expect.poll(counts).toEqual([{ points: 3 }]);
    return underWay;
  });
  expect(new Set((await Promise.all(tries)).map(({ id }) => id)).size).toBe(1);
  expect(await counts()).toEqual([{ points: 1 }]);
});

test('in a rush, each sender gets their own receipt or refusal, and staff find each message', async ({
  town,
}) => {
  const [ines, tarek] = [
    await addOfficial(town),
    await addOfficial(town, { ...TAREK, handling: 'personal' }),
  ];
  const kinds = [
    { params: ines, status: 200, found: 1 },
    { params: tarek, status: 200, found: 0 },
    { params: { id: randomUUID() }, status: 404, found: 0 },
    { params: ines, handling: 'personal', status: 409, found: 0 },
  ];
  const senders = Array.from({ length: 24 }, (_, n) => ({
    ...kinds[n % 4],
    resident: town.guest(),
    word: `w${n}x`,
  }));
  const send = ({ resident, params, handling, word }) =>
    resident.attempt(sendMessage, {
      params,
      body: {
        subject: `About ${word}`,
        body: `${MESSAGE.body} ${word}`,
        replyEmail: `${word}@home.example`,
        handling,
      },
      idempotencyKey: 'once',
    });

  // The lock lets the messages pile up, so that they travel together.
  const [sending] = await town.db.transaction(async (db) => {
    await db.run(`select from officials for update`);
    const all = Promise.all(senders.map(send));
    await expect.poll(() => db.run(`select from rate_limits where key like 'messages-device%'`)).toBe(24);
    return [all];
  });
  const replies = await sending;

  for (const [n, sender] of senders.entries()) {
    const { status, body } = replies[n];
    expect(status).toBe(sender.status);
    const { items } = (await town.staff.fetch(`/api/v1/staff/messages?q=${sender.word}`)).body;
    expect(items.map(({ id }) => id)).toEqual(Array(sender.found).fill(body.id));
    if (status !== 200) continue;
    expect(await sender.resident.call(getMyConversation, { params: body })).toMatchObject({
      ref: body.ref,
      subject: `About ${sender.word}`,
      entries: [{ body: `${MESSAGE.body} ${sender.word}` }],
    });
    expect(await town.mailsTo(`${sender.word}@home.example`)).toHaveLength(1);
  }
  expect((await Promise.all(senders.map(send))).map(({ body }) => body)).toEqual(
    replies.map(({ body }) => body),
  );
});
