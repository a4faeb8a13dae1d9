import { bookingStatusLabels, serviceLabels } from '@belfry/core/family/labels';
import { staffBookings } from '@belfry/core/family/staffApi';
import type { Localized } from '@belfry/core/i18n/language';
import { capitalised } from '@belfry/core/text/capitalised';
import type { ReactNode } from 'react';
import type { Option } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceFields';
import { DateField } from '@/components/form/DateFields';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { bookingRow } from '../bookingRow';
import { familyStrings } from '../strings';
import { ChildField } from './ChildField';
import { familyStaffStrings } from './strings';

export function BookingsEditor({ toolbar }: { toolbar: ReactNode }): ReactNode {
  const t = useStrings(familyStaffStrings);
  const family = useStrings(familyStrings);
  const language = useLanguage();
  const formats = useFormats();
  const optionsOf = (labels: Record<string, Localized>): Option<string>[] =>
    Object.entries(labels).map(([value, label]) => ({ value, label: label[language] }));
  return (
    <ContentEditor
      resource={staffBookings}
      at={['bookings']}
      toolbar={toolbar}
      texts={{ add: t('addBooking'), empty: family('noBookings'), emptyHint: t('bookingsHint') }}
      sectionOf={({ date }) => capitalised(formats.day(date, 'full'))}
      row={(booking) => ({
        ...bookingRow(booking, language),
        subtitle: [serviceLabels[booking.service][language], booking.parentEmail],
      })}
      blank={{ childId: '', service: 'canteen', date: '', status: 'booked' }}
      fields={(form, booking) => (
        <>
          <ChildField form={form} />
          <ChoiceField form={form} name="service" label={t('service')} options={optionsOf(serviceLabels)} />
          <DateField form={form} name="date" label={t('date')} />
          {booking && (
            <ChoiceField
              form={form}
              name="status"
              label={t('status')}
              options={optionsOf(bookingStatusLabels)}
            />
          )}
        </>
      )}
    />
  );
}
