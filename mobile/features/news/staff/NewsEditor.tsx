import { staffNews } from '@belfry/core/news/staffApi';
import { millis, MINUTE } from '@belfry/core/time/days';
import type { ReactNode } from 'react';
import { DateTimeField } from '@/components/form/DateFields';
import { TextField } from '@/components/form/TextField';
import { Pill } from '@/components/Pill';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { FileField } from '@/components/staff/FileField';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useFormats } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { newsStrings } from '../strings';
import { newsStaffStrings } from './strings';

export function NewsEditor(): ReactNode {
  const t = useStrings(newsStaffStrings);
  const resident = useStrings(newsStrings);
  const formats = useFormats();
  // useNow is up to a minute behind, which would mark what was just published as scheduled.
  const soon = useNow().getTime() + MINUTE;
  return (
    <ContentEditor
      resource={staffNews}
      toolbar={<ImportExport feature="news" only="export" />}
      texts={{ add: t('add'), empty: resident('empty'), emptyHint: t('emptyHint') }}
      row={({ title, publishedAt }) => ({
        title,
        subtitle: formats.dateTime(publishedAt, 'long'),
        trailing: millis(publishedAt) > soon && <Pill tone="warning" label={t('scheduled')} />,
      })}
      blank={{ title: '', body: '', imageUrl: null, publishedAt: null }}
      fields={(form, item) => (
        <>
          <TextField form={form} name="title" label={t('title')} />
          <TextField form={form} name="body" kind="text" label={t('body')} />
          <FileField form={form} name="imageUrl" kind="image" feature="news" label={t('image')} optional />
          <DateTimeField
            form={form}
            name="publishedAt"
            label={t('publishedAt')}
            hint={item ? null : t('publishedAtHint')}
            optional={!item}
          />
        </>
      )}
    />
  );
}
