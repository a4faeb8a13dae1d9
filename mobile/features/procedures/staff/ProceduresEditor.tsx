import { situationKeys, situations } from '@belfry/core/procedures/situations';
import { staffProcedures } from '@belfry/core/procedures/staffApi';
import type { ReactNode } from 'react';
import { ChoiceField, SwitchField } from '@/components/form/ChoiceFields';
import { TextField } from '@/components/form/TextField';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { proceduresStrings } from '../strings';
import { proceduresStaffStrings } from './strings';

export function ProceduresEditor(): ReactNode {
  const t = useStrings(proceduresStaffStrings);
  const shared = useStrings(proceduresStrings);
  const language = useLanguage();
  const options = situationKeys.map((value) => ({ value, label: situations[value].name[language] }));
  return (
    <ContentEditor
      resource={staffProcedures}
      toolbar={<ImportExport feature="procedures" only="export" />}
      texts={{ add: t('add'), empty: shared('empty'), emptyHint: t('emptyHint') }}
      row={({ title, situation }) => ({
        icon: situations[situation].icon,
        title,
        subtitle: situations[situation].name[language],
      })}
      blank={{ title: '', description: '', checklist: '', place: '', url: '', byAppointment: false }}
      fields={(form) => (
        <>
          <TextField form={form} name="title" label={t('title')} />
          <ChoiceField form={form} name="situation" label={t('situation')} options={options} />
          <TextField form={form} name="description" kind="text" label={t('description')} optional />
          <TextField
            form={form}
            name="checklist"
            kind="text"
            label={shared('checklist')}
            hint={t('checklistHint')}
            optional
          />
          <TextField form={form} name="place" label={t('place')} optional />
          <TextField form={form} name="url" kind="url" label={t('url')} optional />
          <SwitchField
            form={form}
            name="byAppointment"
            label={shared('byAppointment')}
            hint={t('appointmentHint')}
          />
        </>
      )}
    />
  );
}
