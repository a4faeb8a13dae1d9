import { found } from '@belfry/core/api/refusal';
import { DONE } from '@belfry/core/api/shapes';
import {
  cancelPayment,
  getInvoice,
  listBookings,
  listChildren,
  listInvoices,
  payInvoice,
} from '@belfry/core/family/api';
import { paymentWebhook } from '@belfry/core/family/webhookApi';
import { HOUR, todayIn } from '@belfry/core/time/days';
import type { Limit } from '../http/limits';
import { route, type Route } from '../http/route';
import { findAttempt } from './attempts';
import { selectBookingsOf } from './bookings';
import { selectChildrenOf } from './children';
import { requireOwnInvoice, selectInvoicesOf } from './invoices';
import { cancelAttempt, startPayment } from './paying';
import { alreadyCharged, forgedWebhook, processorDown } from './refusals';
import { settle } from './settlement';

/** Keeps an account from being used to try out stolen cards. */
const paymentsPerParent: Limit = { name: 'payments', most: 30, per: HOUR };

export const parentRoutes: Route[] = [
  route(listChildren, ({ db, user, query }) => selectChildrenOf(db, user.email, query)),
  route(listBookings, (call) => selectBookingsOf(call.db, call.user.email, todayIn(call), call.query)),
  route(listInvoices, ({ db, user, query }) => selectInvoicesOf(db, user.email, query)),
  route(getInvoice, async ({ db, user, params, payments }) => ({
    ...(await requireOwnInvoice(db, params.id, user.email)),
    cardsAccepted: payments !== null,
  })),
  route(
    payInvoice,
    async (call) => {
      await requireOwnInvoice(call.db, call.params.id, call.user.email);
      return startPayment(call, call.params.id);
    },
    { transaction: false, limits: ({ user }) => [[paymentsPerParent, user.id]] },
  ),
  route(
    cancelPayment,
    async (call) => {
      const attempt = found(await findAttempt(call.db, call.params.id));
      await requireOwnInvoice(call.db, attempt.invoiceId, call.user.email);
      const outcome = await cancelAttempt(call, attempt.id);
      if (outcome === 'cancelled') return DONE;
      throw outcome === 'charged' ? alreadyCharged() : processorDown();
    },
    { transaction: false },
  ),
];

export const webhookRoute = route(
  paymentWebhook,
  async (call) => {
    const event = await found(call.payments).readWebhook(call.request);
    if (event === 'forged') throw forgedWebhook();
    if (event !== 'irrelevant') await settle(call, event);
    return DONE;
  },
  { transaction: false },
);
