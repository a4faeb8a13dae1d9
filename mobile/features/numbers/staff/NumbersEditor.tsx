import { staffNumbers } from '@belfry/core/numbers/staffApi';
import type { ReactNode } from 'react';
import { SwitchField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useStrings } from '@/hooks/useStrings';
import { numbersEditorStrings } from './strings';

export function NumbersEditor(): ReactNode {
  const t = useStrings(numbersEditorStrings);
  return (
    <ContentEditor
      resource={staffNumbers}
      texts={{ add: t('add'), empty: t('empty'), emptyHint: t('emptyHint') }}
      toolbar={<ImportExport feature="numbers" />}
      row={({ name, phone, category, emergency }) => ({
        icon: 'call-outline',
        tone: emergency ? 'bad' : 'action',
        title: name,
        subtitle: [phone, emergency ? t('emergency') : category],
      })}
      blank={{ name: '', phone: '', note: '', category: '', emergency: false }}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={t('name')} />
          <TextField form={form} name="phone" kind="phone" label={t('phone')} />
          <TextField form={form} name="note" label={t('note')} hint={t('noteHint')} optional />
          <TextField form={form} name="category" label={t('category')} hint={t('categoryHint')} optional />
          <SwitchField form={form} name="emergency" label={t('emergency')} hint={t('emergencyHint')} />
        </>
      )}
    />
  );
}
