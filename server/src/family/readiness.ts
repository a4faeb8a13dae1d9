import type { InvoicesQuery } from '@belfry/core/family/staffApi';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { FeatureReadiness } from '../module';
import { invoiceConditions } from './invoices';

export const countInvoices = async (db: Db, filter: InvoicesQuery['filter']): Promise<number> =>
  (await db.one<{ count: number }>(`select count(*) from invoices where ${invoiceConditions[filter]}`)).count;

export async function familyReadiness({ db, payments }: Context): Promise<FeatureReadiness> {
  const { contentCount } = await db.one<{ contentCount: number }>(
    `select (select count(*) from children) + (select count(*) from invoices) as content_count`,
  );
  const owed = await countInvoices(db, 'owed');
  return {
    contentCount,
    missing: payments ? [] : [{ en: 'No payment processor', fr: 'Aucun prestataire de paiement' }],
    openWork: owed
      ? [{ en: `Invoices still to be paid: ${owed}`, fr: `Factures restant à payer : ${owed}` }]
      : [],
  };
}
