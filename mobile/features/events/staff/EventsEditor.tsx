import { staffEvents } from '@belfry/core/events/staffApi';
import { millis } from '@belfry/core/time/days';
import type { ReactNode } from 'react';
import { DateTimeField } from '@/components/form/DateFields';
import { PositionField } from '@/components/form/PositionField';
import { TextField } from '@/components/form/TextField';
import { Pill } from '@/components/Pill';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useFormats } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { eventStaffStrings } from './strings';

const blank = {
  title: '',
  startsAt: '',
  endsAt: '',
  place: '',
  category: '',
  description: '',
  lat: null,
  lng: null,
};

export function EventsEditor(): ReactNode {
  const t = useStrings(eventStaffStrings);
  const formats = useFormats();
  const now = useNow();
  return (
    <ContentEditor
      resource={staffEvents}
      texts={{
        add: t('add'),
        empty: t('empty'),
        emptyHint: t('emptyHint'),
        deleteWarning: t('deleteWarning'),
      }}
      toolbar={<ImportExport feature="events" />}
      row={({ title, startsAt, endsAt, place }) => ({
        title,
        subtitle: [formats.dateTime(startsAt, 'long'), place],
        trailing: millis(endsAt) <= now.getTime() && <Pill label={t('past')} />,
      })}
      blank={blank}
      fields={(form) => (
        <>
          <TextField form={form} name="title" label={t('title')} />
          <DateTimeField form={form} name="startsAt" label={t('startsAt')} />
          <DateTimeField form={form} name="endsAt" label={t('endsAt')} defaultTime="18:00" />
          <TextField form={form} name="place" label={t('place')} optional />
          <TextField form={form} name="category" label={t('category')} hint={t('categoryHint')} optional />
          <TextField form={form} name="description" kind="text" label={t('description')} optional />
          <PositionField form={form} label={t('position')} optional />
        </>
      )}
    />
  );
}
