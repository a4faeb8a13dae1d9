import { staffMenus } from '@belfry/core/canteen/staffApi';
import { capitalised } from '@belfry/core/text/capitalised';
import type { ReactNode } from 'react';
import { DateField } from '@/components/form/DateFields';
import { TextField } from '@/components/form/TextField';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { blankDish, DishFields } from './DishFields';
import { menusEditorStrings } from './strings';

const USUAL_COURSES = ['starter', 'main', 'side', 'dessert'] as const;

export function MenusEditor(): ReactNode {
  const t = useStrings(menusEditorStrings);
  const formats = useFormats();
  return (
    <ContentEditor
      resource={staffMenus}
      texts={{ add: t('add'), empty: t('empty'), emptyHint: t('emptyHint') }}
      toolbar={<ImportExport feature="canteen" />}
      sectionOf={({ day }) => capitalised(formats.day(day, 'month'))}
      row={({ day, school, dishes }) => ({
        title: capitalised(formats.day(day, 'weekday')),
        subtitle: [school ?? t('allSchools'), dishes.map(({ name }) => name).join(', ')],
      })}
      blank={{ day: '', school: '', note: '', dishes: USUAL_COURSES.map(blankDish) }}
      fields={(form) => (
        <>
          <DateField form={form} name="day" label={t('day')} />
          <TextField form={form} name="school" label={t('school')} hint={t('schoolHint')} optional />
          <DishFields form={form} />
          <TextField form={form} name="note" label={t('note')} optional />
        </>
      )}
    />
  );
}
