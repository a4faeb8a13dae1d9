import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { staffResource } from '../api/resource';
import { done, searchQuery } from '../api/shapes';
import { day, email, id, idParams, instant, line, optional, says } from '../validation/fields';
import { booking, child, invoice } from './api';

const addressed = { parentEmail: z.string() };

export const childInput = z.object({
  parentEmail: email,
  firstName: line(1, 80),
  school: line(0, 120).default(''),
});
export type ChildInput = z.infer<typeof childInput>;
const staffChild = child.extend(addressed);
export type StaffChild = z.infer<typeof staffChild>;

export const staffChildren = staffResource({
  path: '/staff/children',
  feature: 'family',
  plural: 'children',
  input: childInput,
  item: staffChild,
});

export const bookingInput = z.object({
  childId: id,
  service: booking.shape.service,
  date: day,
  status: booking.shape.status.default('booked'),
});
export type BookingInput = z.infer<typeof bookingInput>;
const staffBooking = booking.extend(addressed);
export type StaffBooking = z.infer<typeof staffBooking>;

export const staffBookings = staffResource({
  path: '/staff/bookings',
  feature: 'family',
  plural: 'bookings',
  input: bookingInput,
  item: staffBooking,
});

export const invoiceInput = z.object({
  parentEmail: email,
  /** The town's own number. Without one, Belfry gives F-2027-0042. */
  ref: optional(line(1, 40)),
  period: line(1, 60),
  description: line(0, 200).default(''),
  amountCents: z.number().refine(
    (cents) => Number.isInteger(cents) && cents >= 1 && cents <= 1_000_000,
    says({
      en: 'Enter an amount from €0.01 to €10,000, to the cent.',
      fr: 'Saisissez un montant de 0,01 € à 10 000 €, au centime près.',
    }),
  ),
});
export type InvoiceInput = z.infer<typeof invoiceInput>;

/** A card payment that the invoice did not need. The town pays it back at its processor. */
const refund = z.object({
  id,
  amountCents: z.number().int(),
  paymentRef: z.string(),
  refundedAt: instant.nullable(),
});
export type Refund = z.infer<typeof refund>;

const staffInvoice = invoice.extend({ ...addressed, refunds: z.array(refund) });
export type StaffInvoice = z.infer<typeof staffInvoice>;

export const invoiceFilters = ['all', 'owed', 'toRefund'] as const;
const invoicesQuery = searchQuery.extend({ filter: z.enum(invoiceFilters).default('all') });
export type InvoicesQuery = z.infer<typeof invoicesQuery>;

const invoices = staffResource({
  path: '/staff/invoices',
  feature: 'family',
  plural: 'invoices',
  input: invoiceInput,
  item: staffInvoice,
});
export const staffInvoices = { ...invoices, list: { ...invoices.list, query: invoicesQuery } };

const action = {
  method: 'post',
  access: 'staff',
  feature: 'family',
  params: idParams,
  response: done,
} as const;

export const recordCounterPayment = endpoint({
  ...action,
  path: '/staff/invoices/{id}/counter-payment',
  summary: 'Record that an invoice was paid at the counter. A card payment under way is cancelled first.',
});

export const withdrawInvoice = endpoint({
  ...action,
  path: '/staff/invoices/{id}/withdrawal',
  summary: 'Withdraw an invoice that is not paid. A card payment under way is cancelled first.',
});

export const recordRefund = endpoint({
  ...action,
  path: '/staff/payments/{id}/refund',
  summary: 'Record that a surplus card payment was paid back',
});
