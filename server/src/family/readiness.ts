import type { InvoicesQuery } from '@belfry/core/family/staffApi';
import { openWorkOf } from '../config/readiness';
import type { Context } from '../context';
import { countRows } from '../db/counts';
import type { Db } from '../db/database';
import type { FeatureReadiness } from '../module';
import { invoiceConditions } from './invoices';

export const countInvoices = (db: Db, filter: InvoicesQuery['filter']): Promise<number> =>
  countRows(db, `invoices where ${invoiceConditions[filter]}`);

export async function familyReadiness({ db, payments }: Context): Promise<FeatureReadiness> {
  const contentCount = await countRows(db, 'children union all select from invoices');
  const owed = await countInvoices(db, 'owed');
  return {
    contentCount,
    missing: payments ? [] : [{ en: 'No payment processor', fr: 'Aucun prestataire de paiement' }],
    openWork: openWorkOf(owed, { en: 'Invoices still to be paid', fr: 'Factures restant à payer' }),
  };
}
