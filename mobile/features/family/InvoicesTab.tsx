import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useInvoices } from './family.service';
import { InvoicePill } from './InvoicePill';
import { familyStrings } from './strings';

export function InvoicesTab(): ReactNode {
  const t = useStrings(familyStrings);
  const formats = useFormats();
  return (
    <QueryList
      query={useInvoices()}
      empty={{ icon: 'receipt-outline', title: t('noInvoices'), hint: t('noInvoicesHint') }}
      renderItem={({ id, amountCents, period, description, paidAt, status }) => (
        <Row
          icon="receipt-outline"
          title={formats.euros(amountCents)}
          subtitle={[period, description, paidAt && t('paidOn', { date: formats.date(paidAt) })]}
          trailing={<InvoicePill status={status} />}
          onPress={() => router.push(`/invoices/${id}`)}
        />
      )}
    />
  );
}
