import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done, page, pageQuery } from '../api/shapes';
import { declineReason, paymentSession } from '../payments/session';
import { day, id, idParams, instant } from '../validation/fields';

/** Null until the parent has signed in once, and again once they delete their account. */
const parentId = id.nullable();

export const child = z.object({ id, parentId, firstName: z.string(), school: z.string() });
export type Child = z.infer<typeof child>;

export const booking = z.object({
  id,
  childId: id,
  firstName: z.string(),
  service: z.enum(['canteen', 'after_school', 'holiday_club']),
  date: day,
  status: z.enum(['booked', 'cancelled']),
});
export type Booking = z.infer<typeof booking>;

export const invoice = z.object({
  id,
  parentId,
  ref: z.string(),
  period: z.string(),
  description: z.string(),
  amountCents: z.number().int(),
  currency: z.literal('EUR'),
  status: z.enum(['unpaid', 'pending', 'paid', 'failed', 'withdrawn']),
  declineReason: declineReason.nullable(),
  /** The card payment that is under way. */
  attemptId: id.nullable(),
  paymentMethod: z.enum(['card', 'counter']).nullable(),
  paymentRef: z.string().nullable(),
  paidAt: instant.nullable(),
  createdAt: instant,
});
export type Invoice = z.infer<typeof invoice>;

const own = { access: 'user', feature: 'family', ownItems: true } as const;

export const listChildren = endpoint({
  ...own,
  method: 'get',
  path: '/children',
  summary: "The parent's children",
  query: pageQuery,
  response: page(child),
});

export const bookingsQuery = pageQuery.extend({ when: z.enum(['upcoming', 'past']).optional() });
export type BookingsQuery = z.infer<typeof bookingsQuery>;

export const listBookings = endpoint({
  ...own,
  method: 'get',
  path: '/bookings',
  summary: "The bookings of the parent's children: upcoming ones soonest first, otherwise latest first",
  query: bookingsQuery,
  response: page(booking),
});

export const listInvoices = endpoint({
  ...own,
  method: 'get',
  path: '/invoices',
  summary: "The parent's invoices: those still owed, then the others, latest first",
  query: pageQuery,
  response: page(invoice),
});

export const ownInvoice = invoice.extend({ cardsAccepted: z.boolean() });
export type OwnInvoice = z.infer<typeof ownInvoice>;

export const getInvoice = endpoint({
  ...own,
  method: 'get',
  path: '/invoices/{id}',
  summary: "One of the parent's invoices, and whether the town takes cards",
  params: idParams,
  response: ownInvoice,
});

export const payInvoice = endpoint({
  method: 'post',
  path: '/invoices/{id}/pay',
  summary: 'Set an unpaid or failed invoice to pending and open its payment sheet. Any other answers 409.',
  access: 'user',
  feature: 'family',
  params: idParams,
  response: paymentSession,
});

export const cancelPayment = endpoint({
  ...own,
  method: 'post',
  path: '/payments/{id}/cancel',
  summary: 'Give up a payment attempt. Its invoice is payable again once the processor has cancelled it.',
  params: idParams,
  response: done,
});
