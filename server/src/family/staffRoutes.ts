import { found } from '@belfry/core/api/refusal';
import { DONE } from '@belfry/core/api/shapes';
import {
  staffBookings,
  staffChildren,
  staffInvoices,
  recordCounterPayment,
  recordRefund,
  withdrawInvoice,
} from '@belfry/core/family/staffApi';
import { resourceRoutes } from '../http/resource';
import { route, type Route } from '../http/route';
import { markRefunded } from './attempts';
import { deleteBooking, findBooking, insertBooking, searchBookings, updateBooking } from './bookings';
import { deleteChild, findChild, insertChild, searchChildren, updateChild } from './children';
import { deleteInvoice, findInvoice, insertInvoice, searchInvoices, updateInvoice } from './invoices';
import { closeInvoice } from './paying';

export const staffRoutes: Route[] = [
  ...resourceRoutes(staffChildren, {
    list: ({ db, query }) => searchChildren(db, query),
    find: ({ db, params }) => findChild(db, params.id),
    create: ({ db, body }) => insertChild(db, body),
    update: ({ db, params, body }) => updateChild(db, params.id, body),
    remove: ({ db, params }) => deleteChild(db, params.id),
  }),
  ...resourceRoutes(staffBookings, {
    list: ({ db, query }) => searchBookings(db, query),
    find: ({ db, params }) => findBooking(db, params.id),
    create: ({ db, body }) => insertBooking(db, body),
    update: ({ db, params, body }) => updateBooking(db, params.id, body),
    remove: ({ db, params }) => deleteBooking(db, params.id),
  }),
  ...resourceRoutes(staffInvoices, {
    list: ({ db, query }) => searchInvoices(db, query),
    find: ({ db, params }) => findInvoice(db, params.id),
    create: (call) => insertInvoice(call, call.body),
    update: ({ db, params, body }) => updateInvoice(db, params.id, body),
    remove: ({ db, params }) => deleteInvoice(db, params.id),
  }),
  route(
    recordCounterPayment,
    async (call) => {
      await closeInvoice(call, call.params.id, {
        status: 'paid',
        paymentMethod: 'counter',
        paidAt: call.now,
      });
      return DONE;
    },
    { transaction: false },
  ),
  route(
    withdrawInvoice,
    async (call) => {
      await closeInvoice(call, call.params.id, { status: 'withdrawn' });
      return DONE;
    },
    { transaction: false },
  ),
  route(recordRefund, async ({ db, params, now }) => {
    found(await markRefunded(db, params.id, now));
    return DONE;
  }),
];
