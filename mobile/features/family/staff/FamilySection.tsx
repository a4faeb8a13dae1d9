import type { ReactNode } from 'react';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useSection } from '@/components/staff/section';
import { SectionTabs } from '@/components/staff/SectionTabs';
import { useStrings } from '@/hooks/useStrings';
import { familyStrings } from '../strings';
import { BookingsEditor } from './BookingsEditor';
import { ChildrenEditor } from './ChildrenEditor';
import { InvoicesInbox } from './InvoicesInbox';

const lists = { invoices: InvoicesInbox, children: ChildrenEditor, bookings: BookingsEditor };

export function FamilySection(): ReactNode {
  const t = useStrings(familyStrings);
  const [first] = useSection().path;
  const kind = first === 'children' || first === 'bookings' ? first : 'invoices';
  const List = lists[kind];
  const tabs = [
    { value: '', label: t('invoices') },
    { value: 'children', label: t('children') },
    { value: 'bookings', label: t('bookings') },
  ];
  return (
    <List
      toolbar={
        <>
          <SectionTabs tabs={tabs} />
          <ImportExport feature="family" kind={kind} />
        </>
      }
    />
  );
}
