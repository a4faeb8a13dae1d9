import type { Invoice } from '@belfry/core/family/api';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useUser } from '@/store/sessionStore';
import type { Line } from './receiptPage';
import { invoiceStrings } from './strings';

/** An invoice's particulars, the same on screen and on paper. */
export function useInvoiceLines({ ref, createdAt, paidAt, paymentMethod, paymentRef }: Invoice): Line[] {
  const t = useStrings(invoiceStrings);
  const formats = useFormats();
  const lines = [
    [t('number'), ref],
    [t('billedTo'), useUser()?.email],
    paidAt ? [t('paidOn'), formats.date(paidAt)] : [t('issuedOn'), formats.date(createdAt)],
    [t('method'), paymentMethod && t(paymentMethod)],
    [t('paymentRef'), paymentRef],
  ];
  return lines.filter((line): line is Line => Boolean(line[1]));
}
