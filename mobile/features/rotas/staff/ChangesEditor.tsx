import { staffChanges } from '@belfry/core/rotas/staffApi';
import type { ReactNode } from 'react';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { TextField } from '@/components/form/TextField';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useRotaOptions, type ListProps } from './staffRotas.service';
import { rotasStaffStrings } from './strings';

export function ChangesEditor(list: ListProps): ReactNode {
  const t = useStrings(rotasStaffStrings);
  const formats = useFormats();
  const rotas = [{ value: null, label: t('allThatDay') }, ...useRotaOptions(list.scope.feature)];
  return (
    <ContentEditor
      {...list}
      resource={staffChanges}
      searchable={false}
      texts={{ add: t('addChange'), empty: t('noChanges'), emptyHint: t('noChangesHint') }}
      row={({ day, movedTo, rotaName, reason }) => ({
        icon: movedTo ? 'swap-horizontal-outline' : 'close-circle-outline',
        title: formats.day(day),
        subtitle: [
          movedTo ? t('movedToDay', { day: formats.day(movedTo, 'weekday') }) : t('cancelled'),
          [rotaName ?? t('allThatDay'), reason].filter(Boolean).join(' · '),
        ],
      })}
      blank={{ day: '', movedTo: null, rotaId: null, reason: '' }}
      fields={(form) => (
        <>
          <DateField form={form} name="day" label={t('usualDay')} />
          <DateField form={form} name="movedTo" label={t('movedTo')} hint={t('movedToHint')} optional />
          <ChoiceField form={form} name="rotaId" label={t('appliesTo')} options={rotas} />
          <TextField form={form} name="reason" label={t('reason')} optional />
        </>
      )}
    />
  );
}
