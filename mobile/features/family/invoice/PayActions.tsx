import { isUsable } from '@belfry/core/config/availability';
import type { OwnInvoice } from '@belfry/core/family/api';
import { isPayable } from '@belfry/core/family/rules';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useFeature, useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { services } from '@/services/services';
import { invoiceStrings } from './strings';
import type { Payment } from './usePayment';

interface Props {
  invoice: OwnInvoice;
  payment: Payment;
}

/** Pay, or in its place the reason why a card cannot be taken. */
function PayButton({ invoice, payment }: Props): ReactNode {
  const t = useStrings(invoiceStrings);
  const amount = useFormats().euros(invoice.amountCents);
  const { availability } = useFeature('family');
  if (!invoice.cardsAccepted) return <Banner text={t('noCards')} />;
  if (!services().paymentSheet) return <Banner text={t('update')} />;
  if (!isUsable(availability)) return <Banner text={t('notNow')} />;
  return (
    <Button icon="card-outline" label={t('pay', { amount })} busy={payment.busy} onPress={payment.start} />
  );
}

/** Where an invoice that is not paid stands, and what the parent can do about it. */
export function PayActions({ invoice, payment }: Props): ReactNode {
  const t = useStrings(invoiceStrings);
  const { status, attemptId, declineReason } = invoice;
  if (status === 'withdrawn') return <Banner tone="neutral" text={t('withdrawn')} />;
  return (
    <>
      {declineReason && <Banner tone="bad" text={t('declined', { reason: t(declineReason) })} />}
      {isPayable(invoice) && <PayButton invoice={invoice} payment={payment} />}
      {attemptId && !payment.sheet ? (
        <>
          <Banner
            icon="time-outline"
            text={t(attemptId === payment.submittedId ? 'confirming' : 'underWay')}
          />
          <Button
            kind="secondary"
            label={t('cancelPayment')}
            busy={payment.busy}
            onPress={() => payment.cancel(attemptId)}
          />
        </>
      ) : null}
    </>
  );
}
