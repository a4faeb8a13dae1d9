import { writtenCount } from '@belfry/core/api/counts';
import { getWorkload } from '@belfry/core/config/staffApi';
import { invoiceFilters, staffInvoices } from '@belfry/core/family/staffApi';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { Inbox } from '@/components/staff/Inbox';
import { useApi } from '@/hooks/useApi';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { InvoicePill } from '../InvoicePill';
import { InvoiceDetail } from './InvoiceDetail';
import { InvoiceForm } from './InvoiceForm';
import { familyStaffStrings } from './strings';

export function InvoicesInbox({ toolbar }: { toolbar: ReactNode }): ReactNode {
  const t = useStrings(familyStaffStrings);
  const formats = useFormats();
  const toRefund = useApi(getWorkload).data?.waiting.family;
  return (
    <Inbox
      list={staffInvoices.list}
      find={staffInvoices.find}
      toolbar={toolbar}
      filters={invoiceFilters.map((value) => ({
        value,
        label: t(`filter.${value}`) + (value === 'toRefund' && toRefund ? ` ${writtenCount(toRefund)}` : ''),
        empty: t(`empty.${value}`),
      }))}
      emptyHint={t('invoicesHint')}
      add={{ title: t('addInvoice'), form: <InvoiceForm /> }}
      row={({ amountCents, period, parentEmail, ref, status, refunds }) => ({
        title: `${formats.euros(amountCents)} · ${period}`,
        subtitle: [parentEmail, ref],
        trailing: refunds.some(({ refundedAt }) => !refundedAt) ? (
          <Pill tone="bad" label={t('filter.toRefund')} />
        ) : (
          <InvoicePill status={status} />
        ),
      })}
      header={({ amountCents, period, parentEmail, ref, status }) => ({
        title: `${formats.euros(amountCents)} · ${period}`,
        subtitle: `${ref} · ${parentEmail}`,
        actions: <InvoicePill status={status} />,
      })}
      detail={(invoice) => <InvoiceDetail invoice={invoice} />}
    />
  );
}
