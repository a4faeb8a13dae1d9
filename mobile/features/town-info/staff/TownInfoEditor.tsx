import { staffInfoPages } from '@belfry/core/town-info/staffApi';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Inline } from '@/components/Layout';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { townInfoStrings } from '../strings';
import { townInfoStaffStrings } from './strings';

export function TownInfoEditor(): ReactNode {
  const t = useStrings(townInfoStaffStrings);
  const resident = useStrings(townInfoStrings);
  const section = useSection();
  return (
    <ContentEditor
      resource={staffInfoPages}
      texts={{ add: t('add'), empty: resident('empty'), emptyHint: t('emptyHint') }}
      toolbar={
        <Inline wrap>
          <Button
            kind="secondary"
            icon="swap-vertical-outline"
            label={t('order')}
            onPress={() => section.open('order')}
          />
          <ImportExport feature="town-info" only="export" />
        </Inline>
      }
      row={({ title, phone }) => ({ title, subtitle: phone })}
      blank={{ title: '', body: '', phone: '' }}
      fields={(form) => (
        <>
          <TextField form={form} name="title" label={t('title')} />
          <TextField form={form} name="body" kind="text" label={t('body')} />
          <TextField
            form={form}
            name="phone"
            kind="phone"
            label={t('phone')}
            hint={t('phoneHint')}
            optional
          />
        </>
      )}
    />
  );
}
