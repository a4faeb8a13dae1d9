import { invoiceStatusLabels } from '@belfry/core/family/labels';
import { isPayable } from '@belfry/core/family/rules';
import { invoiceInput, type InvoiceInput, type StaffInvoice } from '@belfry/core/family/staffApi';
import { fold } from '@belfry/core/text/search';
import { dayOf, todayIn, instantAt } from '@belfry/core/time/days';
import { inTransaction, type Context } from '../../context';
import { cursor } from '../../db/cursor';
import { readBoolean } from '../../imports/cells/values';
import { csvExporter } from '../../imports/exporter';
import { indexesByKey } from '../../imports/keyIndex';
import type { Session } from '../../imports/session';
import { column, required } from '../../imports/table/columns';
import type { Row } from '../../imports/table/row';
import { tableImporter } from '../../imports/table/tableImporter';
import { inTurns, some } from '../../imports/turns';
import { parentEmail, wordsFor } from './columns';

const columns = {
  ref: column(
    'Number',
    'Numéro',
    'n° facture, no facture, num* facture, invoice n*, facture, invoice, référence, réf, n°',
  ),
  parentEmail,
  period: required(column('Period', 'Période', 'period*, mois*, month')),
  description: column('Description', 'Libellé', 'objet, désignation, prestation, service'),
  amountCents: required(
    column(
      'Amount',
      'Montant',
      'net à payer, à payer, montant ttc, total ttc, montant dû, amount due, montant, amount, montant eur*, amount eur*, total',
    ),
  ),
  status: column('Status', 'Statut', 'état'),
  paidAt: column(
    'Paid on',
    'Payée le',
    'date paiement, date règlement, payment date, payé, réglé, réglée, paid',
  ),
};

const statusWords = wordsFor(invoiceStatusLabels, {
  unpaid: ['impayé', 'impayée', 'non payé', 'non payée', 'émise', 'en attente', 'due'],
  paid: ['payé', 'réglé', 'réglée', 'soldé', 'soldée', 'acquittée'],
  withdrawn: ['annulé', 'cancelled'],
});

type Stored = Pick<StaffInvoice, 'id' | keyof typeof columns | 'paymentRef'>;
type Listed = InvoiceInput & { status: Stored['status'] | null; paidAt: string | null; numbered: boolean };

const allInvoices = ({ db }: Context): AsyncIterable<Stored> =>
  cursor(
    db,
    `select id, ref, parent_email, period, description, amount_cents, status, paid_at, payment_ref
     from invoices order by created_at, ref`,
  );

type InvoiceFinder = (ref: string) => Stored | undefined;

async function invoiceFinder(session: Session): Promise<InvoiceFinder> {
  const invoices = await session.newSpool<Stored>().fill(allInvoices(session));
  if (await some(inTurns(invoices), (invoice) => !isPayable(invoice))) {
    session.note({
      en: 'Invoices that are paid, withdrawn or being paid stay as they are, whatever the file says.',
      fr: 'Les factures payées, annulées ou en cours de paiement restent telles quelles, quoi que dise le fichier.',
    });
  }
  const numbers = await indexesByKey(invoices, ({ ref }) => fold(ref));
  return (ref) =>
    numbers
      .get(fold(ref))
      ?.map((index) => invoices.at(index))
      .at(-1);
}

function readInvoice(row: Row<keyof typeof columns>, findInvoice: InvoiceFinder, { town }: Session): Listed {
  const invoice = row.valid(invoiceInput, {
    ref: row.text('ref'),
    parentEmail: row.email('parentEmail'),
    period: row.text('period'),
    description: row.text('description'),
    amountCents: row.cents('amountCents'),
  });
  // Numbering that starts again each year must not overwrite last year's invoices.
  const holder = findInvoice(invoice.ref ?? '');
  if (
    holder &&
    (holder.parentEmail !== invoice.parentEmail || fold(holder.period) !== fold(invoice.period))
  ) {
    row.leaveOut({
      en: 'An invoice for another parent or period already has this number.',
      fr: 'Une facture d’un autre parent ou d’une autre période porte déjà ce numéro.',
    });
  }
  // A column headed "Payée" holds yes or no as often as a date.
  const isPaid = readBoolean(row.text('paidAt'));
  const paidOn = isPaid === undefined ? row.day('paidAt') : null;
  return {
    numbered: invoice.ref !== null,
    ...invoice,
    status: row.choice('status', statusWords) ?? (isPaid || paidOn ? 'paid' : null),
    paidAt: paidOn && instantAt(paidOn, '12:00', town.timeZone).toISOString(),
  };
}

/** A file can say that the town hall has been paid, or has withdrawn an invoice. It reopens none. */
const saveInvoices = ({ db, now, town }: Context, invoices: readonly Listed[]): Promise<number> =>
  db.run(
    `insert into invoices (id, ref, parent_email, period, description, amount_cents, created_at,
                             status, payment_method, paid_at)
       select id, coalesce(ref, next_invoice_ref($3)), "parentEmail", period, description, "amountCents", $2,
         case when status in ('paid', 'withdrawn') then status else 'unpaid' end,
         case status when 'paid' then 'counter' end,
         case status when 'paid' then coalesce("paidAt", $2::timestamptz) end
       from jsonb_to_recordset($1) as given (id uuid, ref text, "parentEmail" text, period text, description text,
                                             "amountCents" int, status text, "paidAt" timestamptz)
       on conflict (id) do update set
         description = excluded.description, amount_cents = excluded.amount_cents,
         payment_method = excluded.payment_method, paid_at = excluded.paid_at,
         status = coalesce(nullif(excluded.status, 'unpaid'), invoices.status),
         decline_reason = case excluded.status when 'unpaid' then invoices.decline_reason end
       where invoices.status in ('unpaid', 'failed')`,
    [JSON.stringify(invoices), now, todayIn({ now, town })],
  );

/** A row without a number is known by whom and what it bills. */
const billed = ({ numbered, ...invoice }: Listed, ...more: unknown[]): unknown[] | null =>
  numbered ? null : [invoice.parentEmail, invoice.period, invoice.description, ...more];

export const invoicesImporter = tableImporter({
  feature: 'family',
  kind: { key: 'invoices', label: { en: 'Invoices', fr: 'Factures' } },
  columns,
  prepare: (_rows, session) => inTransaction(session, invoiceFinder),
  read: readInvoice,
  stored: allInvoices,
  identities: [({ ref }) => (ref ? [ref] : null), (invoice) => billed(invoice, invoice.amountCents), billed],
  unique: true,
  describe: (invoice, { formats }) =>
    `${invoice.parentEmail} · ${invoice.period} · ${formats.euros(invoice.amountCents)}`,
  save: saveInvoices,
});

export const invoicesExporter = csvExporter({
  feature: 'family',
  kind: 'invoices',
  columns: { ...columns, paymentRef: column('Card payment reference', 'Référence du paiement par carte') },
  items: allInvoices,
  cells: (invoice, context) => ({
    amountCents: invoice.amountCents / 100,
    status: invoiceStatusLabels[invoice.status][context.language],
    paidAt: invoice.paidAt && dayOf(invoice.paidAt, context.town.timeZone),
  }),
});
