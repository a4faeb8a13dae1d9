import { randomUUID } from 'node:crypto';
import { DONE } from '@belfry/core/api/shapes';
import type { User } from '@belfry/core/auth/api';
import {
  cancelPayment,
  getInvoice,
  listBookings,
  listChildren,
  listInvoices,
  payInvoice,
  type Invoice,
} from '@belfry/core/family/api';
import { isPayable } from '@belfry/core/family/rules';
import { paymentWebhook } from '@belfry/core/family/webhookApi';
import { todayIn } from '@belfry/core/time/days';
import { alreadyCharged, forgedWebhook, notPayable } from '@belfry/server/family/refusals';
import type { PaymentEvent, PaymentProcessor } from '@belfry/server/payments/processor';
import type { Content } from './content';
import { byId, pageOf, route, type Route } from './route';

const ofParent = <Item extends { parentId: string | null }>(items: Item[], user: User): Item[] =>
  items.filter(({ parentId }) => parentId === user.id);

const outcomeOf = (event: PaymentEvent, now: Date): Partial<Invoice> =>
  event.type === 'succeeded'
    ? { status: 'paid', paymentMethod: 'card', paymentRef: event.paymentRef, paidAt: now.toISOString() }
    : { status: 'failed', declineReason: event.reason };

export function familyRoutes({ children, bookings, invoices }: Content, payments: PaymentProcessor): Route[] {
  const attempts: { id: string; parentId: string; sessionId: string }[] = [];

  function endAttempt(id: string, outcome: Partial<Invoice>): typeof DONE {
    const invoice = invoices.find(({ attemptId }) => attemptId === id);
    if (invoice) Object.assign(invoice, outcome, { attemptId: null });
    return DONE;
  }

  return [
    route(listChildren, ({ user, query }) => pageOf(ofParent(children, user), query)),
    route(listBookings, (call) => {
      const { user, query } = call;
      const shown = bookings
        .filter(({ childId }) => byId(children, childId).parentId === user.id)
        .filter(({ date }) => !query.when || query.when === (date < todayIn(call) ? 'past' : 'upcoming'));
      return pageOf(shown, query);
    }),
    route(listInvoices, ({ user, query }) => pageOf(ofParent(invoices, user), query)),
    route(getInvoice, ({ user, params }) => ({
      ...byId(ofParent(invoices, user), params.id),
      cardsAccepted: true,
    })),
    route(payInvoice, async ({ user, params, request }) => {
      const invoice = byId(ofParent(invoices, user), params.id);
      if (!isPayable(invoice)) throw notPayable(invoice);
      const order = { ...invoice, attemptId: randomUUID(), invoiceRef: invoice.ref };
      Object.assign(invoice, { status: 'pending', attemptId: order.attemptId, declineReason: null });
      const { sessionId, clientSecret } = await payments.openSession(order, request.signal);
      attempts.push({ id: order.attemptId, parentId: user.id, sessionId });
      return { ...order, clientSecret };
    }),
    route(cancelPayment, async ({ user, params, request }) => {
      const { sessionId } = byId(ofParent(attempts, user), params.id);
      if ((await payments.cancelSession(sessionId, request.signal)) === 'charged') throw alreadyCharged();
      return endAttempt(params.id, { status: 'unpaid' });
    }),
    route(paymentWebhook, async ({ request, now }) => {
      const event = await payments.readWebhook(request);
      if (event === 'forged') throw forgedWebhook();
      return event === 'irrelevant' ? DONE : endAttempt(event.attemptId, outcomeOf(event, now));
    }),
  ];
}
