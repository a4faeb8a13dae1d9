import { found, invalidField, Refusal } from '@belfry/core/api/refusal';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import type { Invoice } from '@belfry/core/family/api';
import { isPayable } from '@belfry/core/family/rules';
import type { InvoiceInput, InvoicesQuery, StaffInvoice } from '@belfry/core/family/staffApi';
import { todayIn } from '@belfry/core/time/days';
import type { Context } from '../context';
import { onViolation } from '../db/constraints';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';
import { notPayable } from './refusals';

const COLUMNS = `invoices.*,
  (select id from users where email = parent_email) as parent_id,
  (select id from payment_attempts where invoice_id = invoices.id and state = 'open') as attempt_id,
  (select coalesce(json_agg(json_build_object(
     'id', id, 'amountCents', amount_cents, 'paymentRef', payment_ref, 'refundedAt', refunded_at
   ) order by created_at), '[]') from payment_attempts where invoice_id = invoices.id and state = 'surplus') as refunds`;

export const invoiceConditions: Record<InvoicesQuery['filter'], string> = {
  all: 'true',
  owed: `status in ('unpaid', 'pending', 'failed')`,
  toRefund: `id in (select invoice_id from payment_attempts where state = 'surplus' and refunded_at is null)`,
};

export const selectInvoicesOf = (db: Db, email: string, query: PageQuery): Promise<Page<Invoice>> =>
  selectPage(
    db,
    {
      sql: `select ${COLUMNS}, ${invoiceConditions.owed} as owed from invoices where parent_email = $1`,
      values: [email],
      orderBy: ['owed', 'created_at', 'ref'],
      descending: true,
    },
    query,
  );

export const searchInvoices = (db: Db, query: InvoicesQuery): Promise<Page<StaffInvoice>> =>
  selectPage(
    db,
    {
      sql: `select ${COLUMNS} from invoices where ${invoiceConditions[query.filter]}
            and contains_search(concat_ws(' ', ref, parent_email, period, description, payment_ref), $1)`,
      values: [query.q],
      orderBy: ['created_at', 'ref'],
      descending: true,
    },
    query,
  );

export const findInvoice = (db: Db, id: string): Promise<StaffInvoice | undefined> =>
  db.first(`select ${COLUMNS} from invoices where id = $1`, [id]);

/** Another parent's invoice answers as one that does not exist. */
export const requireOwnInvoice = async (db: Db, id: string, email: string): Promise<Invoice> =>
  found(
    await db.first<Invoice>(`select ${COLUMNS} from invoices where id = $1 and parent_email = $2`, [
      id,
      email,
    ]),
  );

export type LockedInvoice = Pick<Invoice, 'id' | 'ref' | 'status' | 'amountCents' | 'currency'>;

/** Whatever changes an invoice, or the state of its attempts, takes this lock first: they then take turns. */
export const lockInvoice = async (db: Db, id: string): Promise<LockedInvoice> =>
  found(
    await db.first<LockedInvoice>(
      `select id, ref, status, amount_cents, currency from invoices where id = $1 for update`,
      [id],
    ),
  );

export type Standing = Pick<Invoice, 'status'> &
  Partial<Pick<Invoice, 'declineReason' | 'paymentMethod' | 'paymentRef'> & { paidAt: Date }>;

export const setStanding = (db: Db, id: string, standing: Standing): Promise<number> =>
  db.run(
    `update invoices set status = $2, decline_reason = $3, payment_method = $4, payment_ref = $5, paid_at = $6
     where id = $1`,
    [
      id,
      standing.status,
      standing.declineReason,
      standing.paymentMethod,
      standing.paymentRef,
      standing.paidAt,
    ],
  );

const sameNumber = onViolation('one_invoice_of_a_number', () =>
  invalidField('ref', { en: 'Another invoice has this number.', fr: 'Une autre facture porte ce numéro.' }),
);

const valuesOf = (invoice: InvoiceInput): unknown[] => [
  invoice.ref,
  invoice.parentEmail,
  invoice.period,
  invoice.description,
  invoice.amountCents,
];

export const insertInvoice = (context: Context, invoice: InvoiceInput): Promise<StaffInvoice> =>
  context.db
    .one<StaffInvoice>(
      `insert into invoices (ref, parent_email, period, description, amount_cents, created_at)
       values (coalesce($1, next_invoice_ref($7)), $2, $3, $4, $5, $6) returning ${COLUMNS}`,
      [...valuesOf(invoice), context.now, todayIn(context)],
    )
    .catch(sameNumber);

export async function lockPayableInvoice(db: Db, id: string): Promise<LockedInvoice> {
  const invoice = await lockInvoice(db, id);
  if (!isPayable(invoice)) throw notPayable(invoice);
  return invoice;
}

export async function updateInvoice(db: Db, id: string, invoice: InvoiceInput): Promise<StaffInvoice> {
  await lockPayableInvoice(db, id);
  return db
    .one<StaffInvoice>(
      `update invoices set ref = coalesce($1, ref), parent_email = $2, period = $3, description = $4, amount_cents = $5
       where id = $6 returning ${COLUMNS}`,
      [...valuesOf(invoice), id],
    )
    .catch(sameNumber);
}

const wasAttempted = onViolation(
  'attempts_keep_their_invoice',
  () =>
    new Refusal(409, 'has_attempts', {
      en: 'The parent has tried to pay this invoice, so it stays on record. Withdraw it instead.',
      fr: 'Le parent a tenté de payer cette facture, qui reste donc enregistrée. Annulez-la plutôt.',
    }),
);

export async function deleteInvoice(db: Db, id: string): Promise<number> {
  await lockPayableInvoice(db, id);
  return db.run(`delete from invoices where id = $1`, [id]).catch(wasAttempted);
}
