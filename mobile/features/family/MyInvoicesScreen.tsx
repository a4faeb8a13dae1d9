import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { SignedIn } from '@/components/signIn/SignedIn';
import { useStrings } from '@/hooks/useStrings';
import { InvoicesTab } from './InvoicesTab';
import { familyStrings } from './strings';

export function MyInvoicesScreen(): ReactNode {
  const t = useStrings(familyStrings);
  return (
    <SignedIn reason={t('signInReason')}>
      <Screen title={t('myInvoices')} scroll={false}>
        <InvoicesTab />
      </Screen>
    </SignedIn>
  );
}
