import { sendMessage } from '@belfry/core/officials/api';
import { addOfficial, MESSAGE } from '@belfry/dev/testing/messages';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

test("retries of one message use up neither references nor its sender's allowance", async ({ town }) => {
  const [params, resident] = [await addOfficial(town), town.guest()];
  const send = (idempotencyKey) => resident.call(sendMessage, { params, body: MESSAGE, idempotencyKey });
  for (let tries = 0; tries < 25; tries += 1) expect((await send('first')).ref).toMatch(/-0001$/);
  expect((await send('second')).ref).toMatch(/-0002$/);
});
