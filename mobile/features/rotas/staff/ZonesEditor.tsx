import { staffZones } from '@belfry/core/rotas/staffApi';
import type { ReactNode } from 'react';
import { TextField } from '@/components/form/TextField';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { useStrings } from '@/hooks/useStrings';
import type { ListProps } from './staffRotas.service';
import { rotasStaffStrings } from './strings';

export function ZonesEditor(list: ListProps): ReactNode {
  const t = useStrings(rotasStaffStrings);
  return (
    <ContentEditor
      {...list}
      resource={staffZones}
      texts={{
        add: t('addZone'),
        empty: t('noZones'),
        emptyHint: t('noZonesHint'),
        deleteWarning: t('deleteZone'),
      }}
      row={({ name }) => ({ title: name, icon: 'location-outline' })}
      blank={{ name: '', streets: '' }}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={t('name')} />
          <TextField
            form={form}
            name="streets"
            kind="text"
            label={t('streets')}
            hint={t('streetsHint')}
            optional
          />
        </>
      )}
    />
  );
}
