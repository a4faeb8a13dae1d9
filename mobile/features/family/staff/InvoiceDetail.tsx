import { isOwed, isPayable } from '@belfry/core/family/rules';
import {
  recordCounterPayment,
  recordRefund,
  withdrawInvoice,
  type Refund,
  type StaffInvoice,
} from '@belfry/core/family/staffApi';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { Inline } from '@/components/Layout';
import { Heading } from '@/components/Text';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { InvoiceForm } from './InvoiceForm';
import { familyStaffStrings } from './strings';

function RefundNotice({ id, amountCents, paymentRef, refundedAt }: Refund): ReactNode {
  const t = useStrings(familyStaffStrings);
  const formats = useFormats();
  const amount = formats.euros(amountCents);
  const record = useConfirmedAction(
    recordRefund,
    { params: { id } },
    { title: t('refundTitle', { amount }), action: t('record') },
  );
  return refundedAt ? (
    <Fact
      icon="arrow-undo-outline"
      text={t('refunded', { amount, paymentRef, date: formats.date(refundedAt) })}
    />
  ) : (
    <Banner
      tone="warning"
      text={t('toRefund', { amount, paymentRef })}
      action={{ label: t('recordRefund'), ...record }}
    />
  );
}

function ClosingActions({ invoice }: { invoice: StaffInvoice }): ReactNode {
  const t = useStrings(familyStaffStrings);
  const target = { params: { id: invoice.id } };
  const takePayment = useConfirmedAction(recordCounterPayment, target, {
    title: t('counterTitle', { amount: useFormats().euros(invoice.amountCents) }),
    body: t('counterBody'),
    action: t('record'),
  });
  const withdraw = useConfirmedAction(withdrawInvoice, target, {
    title: t('withdrawTitle', { ref: invoice.ref }),
    body: t('withdrawBody'),
    action: t('withdraw'),
    destructive: true,
  });
  return (
    <Inline wrap>
      <Button kind="secondary" icon="cash-outline" label={t('counterPayment')} {...takePayment} />
      <Button kind="danger" label={t('withdraw')} {...withdraw} />
    </Inline>
  );
}

export function InvoiceDetail({ invoice }: { invoice: StaffInvoice }): ReactNode {
  const t = useStrings(familyStaffStrings);
  const formats = useFormats();
  const { status, paidAt, paymentMethod, paymentRef, refunds } = invoice;
  return (
    <>
      <Fact icon="receipt-outline" text={invoice.description} />
      <Fact
        icon="checkmark-circle-outline"
        text={
          paidAt &&
          paymentMethod &&
          t(`paid.${paymentMethod}`, { date: formats.date(paidAt), paymentRef: paymentRef ?? '' })
        }
      />
      {refunds.map((refund) => (
        <RefundNotice key={refund.id} {...refund} />
      ))}
      {status === 'pending' && <Banner icon="time-outline" text={t('underWay')} />}
      {isOwed(invoice) && <ClosingActions invoice={invoice} />}
      {isPayable(invoice) && (
        <>
          <Heading style={styles.correction}>{t('correct')}</Heading>
          <InvoiceForm invoice={invoice} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ correction: { marginTop: 12 } });
