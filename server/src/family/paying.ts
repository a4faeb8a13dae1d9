import { isOwed } from '@belfry/core/family/rules';
import type { PaymentSession } from '@belfry/core/payments/session';
import type { Context } from '../context';
import { recurringJob } from '../jobs/job';
import type { Order } from '../payments/processor';
import {
  attachSession,
  findOpenAttempt,
  insertAttempt,
  markOverdue,
  selectOverdueAttempts,
  withAttempt,
} from './attempts';
import { lockInvoice, lockPayableInvoice, setStanding, type Standing } from './invoices';
import { alreadyCharged, attemptEnded, noProcessor, notPayable, processorDown } from './refusals';
import { endAttempt } from './settlement';

// Nothing here runs inside a transaction: a slow processor must not hold the database's connections.

/** Shorter than the app's own patience, so that the parent hears why. */
const PROCESSOR_TIMEOUT = 10_000;

export async function startPayment(context: Context, invoiceId: string): Promise<PaymentSession> {
  const { payments, now, log } = context;
  const order = await context.db.transaction(async (db): Promise<Order> => {
    const invoice = await lockPayableInvoice(db, invoiceId);
    if (!payments) throw noProcessor();
    const attempt = await insertAttempt(db, invoice, now);
    await setStanding(db, invoiceId, { status: 'pending' });
    const { ref, amountCents, currency } = invoice;
    return { attemptId: attempt.id, invoiceRef: ref, amountCents, currency };
  });

  const session = await payments
    ?.openSession(order, AbortSignal.timeout(PROCESSOR_TIMEOUT))
    .catch((err: unknown) => log.warn({ err }, 'payment session not opened'));
  if (!session) {
    await endAttempt(context.db, order.attemptId);
    throw processorDown();
  }
  if (!(await attachSession(context.db, order.attemptId, session.sessionId))) throw attemptEnded();
  return { ...order, clientSecret: session.clientSecret };
}

type Cancellation = 'cancelled' | 'charged' | 'unreachable';

/** Gives an attempt up. It stays live until the processor has cancelled it; `cancelAbandoned` keeps asking. */
export async function cancelAttempt(context: Context, attemptId: string): Promise<Cancellation> {
  const { payments, now, log } = context;
  const attempt = await withAttempt(context.db, attemptId, async (db, current) => {
    // Without a session no sheet can charge it, and `attachSession` sees to it that none ever will.
    await (current.sessionId ? markOverdue(db, attemptId, now) : endAttempt(db, attemptId));
    return current;
  });
  if (attempt?.state !== 'open' || !attempt.sessionId) return 'cancelled';

  const outcome = await payments
    ?.cancelSession(attempt.sessionId, AbortSignal.timeout(PROCESSOR_TIMEOUT))
    .catch((err: unknown) => log.warn({ err }, 'payment session not cancelled'));
  if (outcome === 'cancelled') await endAttempt(context.db, attemptId);
  return outcome ?? 'unreachable';
}

/**
 * Closes an invoice at the town hall. A parent at the counter is not sent away because the processor is down:
 * should their card turn out to be charged as well, that payment is flagged for refund.
 */
export async function closeInvoice(context: Context, invoiceId: string, standing: Standing): Promise<void> {
  const attempt = await findOpenAttempt(context.db, invoiceId);
  if (attempt && (await cancelAttempt(context, attempt.id)) === 'charged') throw alreadyCharged();
  await context.db.transaction(async (db) => {
    const invoice = await lockInvoice(db, invoiceId);
    if (!isOwed(invoice)) throw notPayable(invoice);
    await setStanding(db, invoiceId, standing);
  });
}

export const cancelAbandoned = recurringJob('cancel-abandoned-payments', '* * * * *', async (context) => {
  for (const { id } of await selectOverdueAttempts(context.db, context.now)) {
    const outcome = await cancelAttempt(context, id);
    if (outcome === 'unreachable') return;
    if (outcome === 'charged') context.log.warn({ attempt: id }, 'charged payment still awaits its webhook');
  }
});
