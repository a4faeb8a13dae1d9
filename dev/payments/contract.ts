import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { declineReason } from '@belfry/core/payments/session';
import type { Order, PaymentProcessor } from '@belfry/server/payments/processor';
import { listen } from '@belfry/server/server';
import { getRequestListener } from '@hono/node-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { TestCard } from './testCards';

/** A processor in its test mode, posting its webhooks to the address that it was given. */
export interface Sandbox {
  processor: PaymentProcessor;
  /** Does what the payment sheet would. False when the session no longer takes a card. */
  pay(clientSecret: string, card: TestCard): Promise<boolean>;
}

type OpenSandbox = (webhookUrl: string) => Sandbox | Promise<Sandbox>;

interface Trial {
  processor: PaymentProcessor;
  order: Order;
  pay(card: TestCard): Promise<boolean>;
  cancel(signal?: AbortSignal): Promise<string>;
  /** The webhook that tells the outcome, as it came. */
  outcome(): Promise<Request>;
}

const PATIENCE = 30_000;

async function openTrial(openSandbox: OpenSandbox): Promise<Trial> {
  const server = await listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  const { processor, pay } = await openSandbox(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  let outcome: Request | undefined;
  const receive = async (incoming: Request): Promise<Response> => {
    const { url, method, headers } = incoming;
    const webhook = new Request(url, { method, headers, body: await incoming.text() });
    if ((await processor.readWebhook(webhook.clone())) !== 'irrelevant') outcome ??= webhook;
    return new Response();
  };
  server.on('request', getRequestListener(receive));

  const order: Order = {
    attemptId: randomUUID(),
    invoiceRef: 'F-2027-0001',
    amountCents: 1250,
    currency: 'EUR',
  };
  const { sessionId, clientSecret } = await processor.openSession(order, AbortSignal.timeout(PATIENCE));
  return {
    processor,
    order,
    pay: (card) => pay(clientSecret, card),
    cancel: (signal = AbortSignal.timeout(PATIENCE)) => processor.cancelSession(sessionId, signal),
    outcome: () => vi.waitUntil(() => outcome?.clone(), PATIENCE),
  };
}

/** Declares the tests that every PaymentProcessor must pass. */
export function testProcessorContract(openSandbox: OpenSandbox): void {
  test('a good card is charged once, for the amount ordered, and is then past cancelling', async () => {
    const { processor, order, pay, cancel, outcome } = await openTrial(openSandbox);
    expect(await pay('succeeding')).toBe(true);
    expect(await processor.readWebhook(await outcome())).toEqual({
      type: 'succeeded',
      attemptId: order.attemptId,
      amountCents: 1250,
      paymentRef: expect.stringMatching(/\S/),
    });
    expect(await pay('succeeding')).toBe(false);
    expect(await cancel()).toBe('charged');
  });

  test('a declined card gives a reason, and ends the session', async () => {
    const { processor, order, pay, cancel, outcome } = await openTrial(openSandbox);
    await pay('declining');
    expect(await processor.readWebhook(await outcome())).toEqual({
      type: 'declined',
      attemptId: order.attemptId,
      reason: expect.toBeOneOf(declineReason.options),
    });
    expect(await pay('succeeding')).toBe(false);
    expect(await cancel()).toBe('cancelled');
  });

  test('a cancelled session takes no card, and can be cancelled again', async () => {
    const { pay, cancel } = await openTrial(openSandbox);
    expect(await cancel()).toBe('cancelled');
    expect(await pay('succeeding')).toBe(false);
    expect(await cancel()).toBe('cancelled');
  });

  test('a webhook that was altered, or has no signature, is forged', async () => {
    const { processor, order, pay, outcome } = await openTrial(openSandbox);
    await pay('succeeding');
    const genuine = await outcome();
    const { url, method, headers } = genuine;
    const body = await genuine.text();
    const altered = body.replaceAll(order.attemptId, randomUUID());
    expect(await processor.readWebhook(new Request(url, { method, headers, body: altered }))).toBe('forged');
    expect(await processor.readWebhook(new Request(url, { method, body }))).toBe('forged');
  });

  test('a call whose time is up rejects', async () => {
    const { processor, order, cancel } = await openTrial(openSandbox);
    await expect(cancel(AbortSignal.abort())).rejects.toThrow();
    await expect(
      processor.openSession({ ...order, attemptId: randomUUID() }, AbortSignal.abort()),
    ).rejects.toThrow();
  });
}
