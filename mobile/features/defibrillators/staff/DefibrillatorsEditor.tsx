import { staffDefibrillators } from '@belfry/core/defibrillators/staffApi';
import type { ReactNode } from 'react';
import { PositionField } from '@/components/form/PositionField';
import { TextField } from '@/components/form/TextField';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useStrings } from '@/hooks/useStrings';
import { statusLooks, StatusPill } from '../status';
import { StatusCard } from './StatusCard';
import { staffDefibrillatorStrings } from './strings';

export function DefibrillatorsEditor(): ReactNode {
  const t = useStrings(staffDefibrillatorStrings);
  return (
    <ContentEditor
      resource={staffDefibrillators}
      texts={{
        add: t('add'),
        empty: t('empty'),
        emptyHint: t('emptyHint'),
        deleteWarning: t('deleteWarning'),
      }}
      toolbar={<ImportExport feature="defibrillators" />}
      blank={{ name: '' }}
      row={({ name, address, status, issues }) => {
        const count = issues.filter((fault) => !fault.handled).length;
        return {
          ...statusLooks[status],
          title: name,
          subtitle: [address, count > 0 && t('openFaults', { count })],
          trailing: <StatusPill status={status} />,
        };
      }}
      fields={(form, item) => (
        <>
          {item && <StatusCard item={item} />}
          <TextField form={form} name="name" label={t('name')} />
          <TextField form={form} name="address" label={t('address')} optional />
          <TextField
            form={form}
            name="locationNote"
            kind="text"
            label={t('locationNote')}
            hint={t('locationNoteHint')}
            optional
          />
          <TextField
            form={form}
            name="accessHours"
            label={t('accessHours')}
            hint={t('accessHoursHint')}
            optional
          />
          <PositionField form={form} label={t('position')} />
        </>
      )}
    />
  );
}
