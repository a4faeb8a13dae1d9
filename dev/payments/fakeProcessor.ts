import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Order, PaymentEvent, PaymentProcessor } from '@belfry/server/payments/processor';
import { Hono } from 'hono';
import { z } from 'zod';
import { isCard } from './testCards';

const SIGNATURE_HEADER = 'Fake-Signature';

interface Session {
  order: Order;
  sessionId: string;
  clientSecret: string;
  state: 'open' | 'ended' | 'charged';
}

/** A card processor in memory. Its webhooks are signed and travel over HTTP, as a real one's do. */
export interface FakeProcessor extends PaymentProcessor {
  /** What its sheet calls, to be mounted at /dev/payments. */
  routes: Hono;
  /** While true, the server's calls to it fail. */
  down: boolean;
  /** Tries a card and tells nobody yet. Null when the session has ended. */
  tryCard(clientSecret: string, cardNumber: string): PaymentEvent | null;
  postWebhook(event: PaymentEvent): Promise<void>;
  /** Tries a card and posts the outcome. False when the session has ended. */
  pay(clientSecret: string, cardNumber: string): Promise<boolean>;
}

const sheetRequest = z.object({ clientSecret: z.string(), cardNumber: z.string() });

const randomId = (prefix: string): string => `${prefix}_${randomBytes(8).toString('hex')}`;

export function createFakeProcessor(webhookUrl: string): FakeProcessor {
  const signingKey = randomBytes(32);
  const sign = (body: string): Buffer => createHmac('sha256', signingKey).update(body).digest();
  const sessions: Session[] = [];

  function reach(signal: AbortSignal): void {
    signal.throwIfAborted();
    if (fake.down) throw new Error('The fake processor is down.');
  }

  const fake: FakeProcessor = {
    down: false,
    async openSession(order, signal) {
      reach(signal);
      const handles = { sessionId: randomId('session'), clientSecret: randomId('secret') };
      sessions.push({ ...handles, order, state: 'open' });
      return handles;
    },
    async cancelSession(sessionId, signal) {
      reach(signal);
      const session = sessions.find((candidate) => candidate.sessionId === sessionId);
      if (session?.state === 'charged') return 'charged';
      if (session) session.state = 'ended';
      return 'cancelled';
    },
    async readWebhook(request) {
      const body = await request.text();
      const [given, expected] = [Buffer.from(request.headers.get(SIGNATURE_HEADER) ?? '', 'hex'), sign(body)];
      const genuine = given.length === expected.length && timingSafeEqual(given, expected);
      return genuine ? (JSON.parse(body) as PaymentEvent) : 'forged';
    },
    tryCard(clientSecret, cardNumber) {
      const session = sessions.find((candidate) => candidate.clientSecret === clientSecret);
      if (session?.state !== 'open') return null;
      const { attemptId, amountCents } = session.order;
      session.state = isCard('succeeding', cardNumber) ? 'charged' : 'ended';
      if (session.state === 'charged')
        return { type: 'succeeded', attemptId, amountCents, paymentRef: randomId('test') };
      const reason = isCard('declining', cardNumber) ? 'insufficient_funds' : 'wrong_details';
      return { type: 'declined', attemptId, reason };
    },
    async postWebhook(event) {
      const body = JSON.stringify(event);
      const headers = { 'Content-Type': 'application/json', [SIGNATURE_HEADER]: sign(body).toString('hex') };
      const response = await fetch(webhookUrl, { method: 'POST', headers, body });
      const answer = await response.text();
      if (!response.ok) throw new Error(`The webhook was answered with ${response.status}: ${answer}`);
    },
    async pay(clientSecret, cardNumber) {
      const event = fake.tryCard(clientSecret, cardNumber);
      if (event) await fake.postWebhook(event);
      return event !== null;
    },
    routes: new Hono().post('/', async (http) => {
      const sent = sheetRequest.safeParse(await http.req.json().catch(() => null)).data;
      if (!sent) return http.json({ taken: false }, 400);
      return http.json({ taken: await fake.pay(sent.clientSecret, sent.cardNumber) });
    }),
  };
  return fake;
}
