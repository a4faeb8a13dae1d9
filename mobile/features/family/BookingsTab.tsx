import { capitalised } from '@belfry/core/text/capitalised';
import { useState, type ReactNode } from 'react';
import { Chips } from '@/components/Chips';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { bookingRow } from './bookingRow';
import { useBookings } from './family.service';
import { familyStrings } from './strings';

const PERIODS = ['upcoming', 'past'] as const;

export function BookingsTab(): ReactNode {
  const t = useStrings(familyStrings);
  const language = useLanguage();
  const formats = useFormats();
  const [when, setWhen] = useState<(typeof PERIODS)[number]>('upcoming');
  const periods = PERIODS.map((value) => ({ value, label: t(value) }));
  return (
    <QueryList
      query={useBookings(when)}
      header={<Chips label={t('bookings')} options={periods} value={when} onChange={setWhen} />}
      empty={{ icon: 'calendar-outline', title: t('noBookings'), hint: t('noBookingsHint') }}
      sectionOf={({ date }) => capitalised(formats.day(date, when === 'past' ? 'full' : 'weekday'))}
      renderItem={(booking) => <Row {...bookingRow(booking, language)} />}
    />
  );
}
