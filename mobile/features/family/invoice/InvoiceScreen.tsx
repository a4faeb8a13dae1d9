import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SignedIn } from '@/components/signIn/SignedIn';
import { useStrings } from '@/hooks/useStrings';
import { services } from '@/services/services';
import { useInvoice } from '../family.service';
import { familyStrings } from '../strings';
import { InvoiceCard } from './InvoiceCard';
import { PayActions } from './PayActions';
import { ReceiptActions } from './ReceiptActions';
import { invoiceStrings } from './strings';
import { usePayment } from './usePayment';

function OpenInvoice({ id }: { id: string }): ReactNode {
  const t = useStrings(invoiceStrings);
  const query = useInvoice(id);
  const payment = usePayment(id);
  const { paymentSheet: PaymentSheet } = services();
  return (
    <Screen title={t(query.data?.status === 'paid' ? 'receipt' : 'invoice')} back="/family/invoices">
      <QueryView query={query}>
        {(invoice) => (
          <InvoiceCard invoice={invoice}>
            {invoice.status === 'paid' ? (
              <ReceiptActions invoice={invoice} />
            ) : (
              <PayActions invoice={invoice} payment={payment} />
            )}
          </InvoiceCard>
        )}
      </QueryView>
      {PaymentSheet && payment.sheet && <PaymentSheet {...payment.sheet} />}
    </Screen>
  );
}

/** Outside /family, so that a payment can be followed to its receipt when the feature is switched off meanwhile. */
export function InvoiceScreen(): ReactNode {
  const t = useStrings(familyStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedIn reason={t('signInReason')}>
      <OpenInvoice id={id} />
    </SignedIn>
  );
}
