import { getWorkload } from '@belfry/core/config/staffApi';
import { cancelPayment, getInvoice, payInvoice } from '@belfry/core/family/api';
import {
  staffInvoices,
  recordCounterPayment,
  recordRefund,
  withdrawInvoice,
} from '@belfry/core/family/staffApi';
import { paymentWebhook } from '@belfry/core/family/webhookApi';
import { after, MINUTE } from '@belfry/core/time/days';
import { testLogins } from '@belfry/dev/logins';
import { testCards } from '@belfry/dev/payments/testCards';
import { test } from '@belfry/dev/testing/vitest';
import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { openContext } from '../context';
import { startPayment } from './paying';
import { familyReadiness } from './readiness';

const SWEEP = 'cancel-abandoned-payments';
const codeOf = (reply) => reply.body.error?.code;

async function billed(town, parentEmail = testLogins.parent) {
  const body = { parentEmail, period: 'January 2027', amountCents: 1250 };
  const params = { id: (await town.staff.call(staffInvoices.create, { body })).id };
  const parent = await town.signedIn('parent', parentEmail);
  return {
    body,
    params,
    parent,
    start: () => parent.call(payInvoice, { params }),
    close: (session) => parent.attempt(cancelPayment, { params: { id: session.attemptId } }),
    read: () => town.staff.call(staffInvoices.find, { params }),
  };
}

test('Pay makes an invoice pending for the server’s amount, and only a signed webhook makes it paid', async ({
  town,
}) => {
  const { parent, params, read } = await billed(town);
  const session = await parent.call(payInvoice, { params, body: { amountCents: 1 } });
  expect(session).toMatchObject({ amountCents: 1250, currency: 'EUR' });

  const charge = town.payments.tryCard(session.clientSecret, testCards.succeeding);
  expect(codeOf(await parent.attempt(paymentWebhook, { body: charge }))).toBe('bad_signature');
  expect(await read()).toMatchObject({ status: 'pending', paidAt: null });

  await town.payments.postWebhook(charge);
  const paid = await read();
  expect(paid).toMatchObject({
    status: 'paid',
    paymentMethod: 'card',
    paymentRef: charge.paymentRef,
    refunds: [],
  });
  expect(codeOf(await parent.attempt(payInvoice, { params }))).toBe('already_paid');

  await Promise.all([town.payments.postWebhook(charge), town.payments.postWebhook(charge)]);
  await town.payments.postWebhook({ type: 'declined', attemptId: session.attemptId, reason: 'refused' });
  await town.payments.postWebhook({ ...charge, attemptId: 'swimming-pool-17' });
  expect(await read()).toEqual(paid);
});

test('taps from two devices at once open one payment', async ({ town }) => {
  const { parent, params } = await billed(town);
  const tablet = await town.signedIn('parent');
  const opened = vi.spyOn(town.payments, 'openSession');
  const replies = await Promise.all(
    [parent, parent, tablet].map((device) => device.attempt(payInvoice, { params })),
  );
  expect(replies.map(codeOf).sort()).toEqual(['payment_under_way', 'payment_under_way', undefined]);
  expect(opened).toHaveBeenCalledTimes(1);
});

test('a decline gives its reason, and its repeat does not disturb the next attempt', async ({ town }) => {
  const { start, close, read } = await billed(town);
  const first = await start();
  const decline = town.payments.tryCard(first.clientSecret, testCards.declining);
  await town.payments.postWebhook(decline);
  expect(await read()).toMatchObject({ status: 'failed', declineReason: 'insufficient_funds' });

  const { attemptId } = await start();
  await town.payments.postWebhook(decline);
  await close(first);
  expect(await read()).toMatchObject({ status: 'pending', declineReason: null, attemptId });
});

test('a closed sheet frees its invoice only once the processor has cancelled it', async ({ town }) => {
  const { start, close, read } = await billed(town);
  const first = await start();
  town.payments.down = true;
  expect(codeOf(await close(first))).toBe('processor_down');
  await town.runJob(SWEEP);
  expect((await read()).status).toBe('pending');

  town.payments.down = false;
  await town.runJob(SWEEP);
  expect((await read()).status).toBe('unpaid');
  expect(await town.payments.pay(first.clientSecret, testCards.succeeding)).toBe(false);

  const second = await start();
  town.payments.tryCard(second.clientSecret, testCards.succeeding);
  expect(codeOf(await close(second))).toBe('already_charged');
  expect((await read()).status).toBe('pending');
});

test('an abandoned sheet is cancelled after twenty minutes', async ({ town }) => {
  const { start, read } = await billed(town);
  await start();
  for (const [minutes, status] of [
    [19, 'pending'],
    [21, 'unpaid'],
  ]) {
    await town.setTime(after(new Date(), minutes * MINUTE));
    await town.runJob(SWEEP);
    expect((await read()).status).toBe(status);
  }
});

test('with the processor down, or none at all, Pay says so and the invoice stays unpaid', async ({
  town,
}) => {
  const { parent, params, read } = await billed(town);
  town.payments.down = true;
  expect(codeOf(await parent.attempt(payInvoice, { params }))).toBe('processor_down');

  const production = await openContext({ ...town.runtime, payments: null });
  await expect(startPayment(production, params.id)).rejects.toMatchObject({ code: 'no_processor' });
  expect((await familyReadiness(production)).missing[0].en).toBe('No payment processor');
  expect(await read()).toMatchObject({ status: 'unpaid', attemptId: null });
});

test('an invoice withdrawn while its session is being opened never reaches a sheet', async ({ town }) => {
  const { parent, params, read } = await billed(town);
  const { openSession } = town.payments;
  town.payments.openSession = async (...given) => {
    await town.staff.call(withdrawInvoice, { params });
    return openSession(...given);
  };
  expect(codeOf(await parent.attempt(payInvoice, { params }))).toBe('attempt_ended');
  expect((await read()).status).toBe('withdrawn');
  expect(codeOf(await parent.attempt(payInvoice, { params }))).toBe('invoice_withdrawn');
});

test('the counter cancels an open sheet, but gives way to a card that is already charged', async ({
  town,
}) => {
  const open = await billed(town);
  const { clientSecret } = await open.start();
  expect(codeOf(await town.staff.attempt(staffInvoices.update, open))).toBe('payment_under_way');
  await town.staff.call(recordCounterPayment, { params: open.params });
  expect(await open.read()).toMatchObject({ status: 'paid', paymentMethod: 'counter' });
  expect(await town.payments.pay(clientSecret, testCards.succeeding)).toBe(false);
  for (const endpoint of [withdrawInvoice, recordCounterPayment, staffInvoices.update, staffInvoices.remove])
    expect(codeOf(await town.staff.attempt(endpoint, open))).toBe('already_paid');

  const charged = await billed(town);
  town.payments.tryCard((await charged.start()).clientSecret, testCards.succeeding);
  for (const endpoint of [withdrawInvoice, recordCounterPayment])
    expect(codeOf(await town.staff.attempt(endpoint, { params: charged.params }))).toBe('already_charged');
});

test('a second success is flagged for refund until staff have paid it back', async ({ town }) => {
  const { params, start, read } = await billed(town);
  const { clientSecret, attemptId } = await start();
  town.payments.down = true;
  await town.staff.call(recordCounterPayment, { params });
  await town.payments.pay(clientSecret, testCards.succeeding);
  expect(await read()).toMatchObject({
    paymentMethod: 'counter',
    refunds: [{ id: attemptId, amountCents: 1250, refundedAt: null }],
  });
  expect((await town.staff.call(getWorkload)).waiting.family).toBe(1);

  await town.staff.call(recordRefund, { params: { id: attemptId } });
  expect((await read()).refunds[0].refundedAt).toMatch(/Z$/);
  expect((await town.staff.call(staffInvoices.list, { query: { filter: 'toRefund' } })).items).toEqual([]);
});

test('a late success pays the invoice and ends the newer attempt, unless the amount has changed', async ({
  town,
}) => {
  const lateSuccess = ({ attemptId }) =>
    town.payments.postWebhook({ type: 'succeeded', attemptId, amountCents: 1250, paymentRef: 'late' });

  const same = await billed(town);
  const first = await same.start();
  await same.close(first);
  const second = await same.start();
  await lateSuccess(first);
  await town.runJob(SWEEP);
  expect(await same.read()).toMatchObject({ status: 'paid', paymentRef: 'late', attemptId: null });
  expect(await town.payments.pay(second.clientSecret, testCards.succeeding)).toBe(false);

  const { params, body, start, close, read } = await billed(town);
  const session = await start();
  await close(session);
  await town.staff.call(staffInvoices.update, { params, body: { ...body, amountCents: 2000 } });
  await lateSuccess(session);
  expect(await read()).toMatchObject({ status: 'unpaid', refunds: [{ amountCents: 1250 }] });
  expect(codeOf(await town.staff.attempt(staffInvoices.remove, { params }))).toBe('has_attempts');
});

test('a payment under way settles when the family space is switched off, and no new one starts', async ({
  town,
}) => {
  const [{ parent, params, start }, other] = [await billed(town), await billed(town)];
  const { clientSecret } = await start();
  await town.setFeature('family', 'off');
  await town.payments.pay(clientSecret, testCards.succeeding);
  expect((await parent.call(getInvoice, { params })).status).toBe('paid');
  expect(codeOf(await parent.attempt(payInvoice, { params: other.params }))).toBe('feature_off');
});

test('whatever happens at once, each charge either pays its invoice or is flagged for refund', async ({
  town,
}) => {
  const moves = fc.constantFrom('start', 'good', 'bad', 'close', 'counter', 'withdraw', 'deliver', 'outage');
  let run = 0;
  const story = fc.asyncProperty(
    fc.array(fc.tuple(moves, moves, moves), { minLength: 3, maxLength: 5 }),
    async (rounds) => {
      const { parent, params, start, close, read } = await billed(town, `parent${run++}@home.example`);
      town.payments.down = false;
      const sessions = [await start()];
      const events = [];
      const tryCard = (card) =>
        events.push(
          ...sessions.flatMap(({ clientSecret }) => town.payments.tryCard(clientSecret, card) ?? []),
        );
      const play = {
        async start() {
          const reply = await parent.attempt(payInvoice, { params });
          if (reply.status === 200) sessions.push(reply.body);
          return reply;
        },
        good: () => tryCard(testCards.succeeding),
        bad: () => tryCard(testCards.declining),
        close: () => close(sessions.at(-1)),
        counter: () => town.staff.attempt(recordCounterPayment, { params }),
        withdraw: () => town.staff.attempt(withdrawInvoice, { params }),
        deliver: () => Promise.all(events.map(town.payments.postWebhook)),
        outage: () => (town.payments.down = !town.payments.down),
      };
      for (const round of rounds) {
        const replies = await Promise.all(round.map((move) => play[move]()));
        expect(replies.map((reply) => reply.status)).not.toContain(500);
      }
      await play.deliver();

      const { paymentRef, refunds } = await read();
      const charges = events.flatMap((event) => event.paymentRef ?? []);
      expect([paymentRef ?? [], refunds.map((refund) => refund.paymentRef)].flat()).toEqual(charges);
      expect(charges.length).toBeLessThanOrEqual(1);
    },
  );
  await fc.assert(story, { numRuns: 25 });
});
