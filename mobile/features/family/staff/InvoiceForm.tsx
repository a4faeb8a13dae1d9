import { staffInvoices, type StaffInvoice } from '@belfry/core/family/staffApi';
import type { ReactNode } from 'react';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { ContentForm } from '@/components/staff/ContentForm';
import type { EditorProps } from '@/components/staff/editorProps';
import { useStrings } from '@/hooks/useStrings';
import { ParentEmailField } from './ParentEmailField';
import { familyStaffStrings } from './strings';

export function InvoiceForm({ invoice }: { invoice?: StaffInvoice }): ReactNode {
  const t = useStrings(familyStaffStrings);
  const editor: EditorProps<typeof staffInvoices> = {
    resource: staffInvoices,
    texts: { add: t('addInvoice'), empty: t('empty.all'), emptyHint: t('invoicesHint') },
    row: ({ ref }) => ({ title: ref }),
    blank: { parentEmail: '', period: '', description: '', ref: '' },
    fields: (form) => (
      <>
        <ParentEmailField form={form} name="parentEmail" />
        <NumberField form={form} name="amountCents" kind="cents" label={t('amount')} />
        <TextField form={form} name="period" label={t('period')} hint={t('periodHint')} />
        <TextField form={form} name="description" label={t('description')} optional />
        <TextField
          form={form}
          name="ref"
          label={t('ref')}
          hint={invoice ? null : t('refHint')}
          optional={!invoice}
        />
      </>
    ),
  };
  return <ContentForm editor={editor} item={invoice} />;
}
