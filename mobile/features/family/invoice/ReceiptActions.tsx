import type { Invoice } from '@belfry/core/family/api';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { commonStrings } from '@/constants/strings';
import { useFormats, useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { showProblem } from '@/services/toast';
import { printer } from './printer';
import { receiptPage } from './receiptPage';
import { invoiceStrings } from './strings';
import { useInvoiceLines } from './useInvoiceLines';

const failed = (): void => showProblem(commonStrings()('cannotOpen'));

export function ReceiptActions({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useStrings(invoiceStrings);
  const page = receiptPage(useTown().name, `${t('receipt')} ${invoice.ref}`, [
    [t('amount'), useFormats().euros(invoice.amountCents)],
    [t('description'), [invoice.period, invoice.description].filter(Boolean).join(' · ')],
    ...useInvoiceLines(invoice),
  ]);
  const { print, share } = printer;
  return (
    <>
      {share && <Button icon="share-outline" label={t('share')} onPress={() => share(page).catch(failed)} />}
      <Button
        kind="secondary"
        icon="print-outline"
        label={t(share ? 'print' : 'printOrSave')}
        onPress={() => print(page).catch(failed)}
      />
    </>
  );
}
