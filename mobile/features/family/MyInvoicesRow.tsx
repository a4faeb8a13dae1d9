import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { useStrings } from '@/hooks/useStrings';
import { useUser } from '@/store/sessionStore';
import { useIsBilled } from './family.service';
import { familyStrings } from './strings';

function RowIfBilled(): ReactNode {
  const t = useStrings(familyStrings);
  if (!useIsBilled()) return null;
  return (
    <Row
      icon="receipt-outline"
      title={t('myInvoices')}
      subtitle={t('myInvoicesHint')}
      onPress={() => router.push('/invoices')}
    />
  );
}

/** The way to a parent's invoices and receipts, which outlast the family space. */
export function MyInvoicesRow(): ReactNode {
  return useUser() && <RowIfBilled />;
}
