import type { Booking } from '@belfry/core/family/api';
import { bookingStatusLabels, serviceLabels } from '@belfry/core/family/labels';
import type { Language } from '@belfry/core/i18n/language';
import type { IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import type { RowProps } from '@/components/Row';

const icons: Record<Booking['service'], IconName> = {
  canteen: 'restaurant-outline',
  after_school: 'color-palette-outline',
  holiday_club: 'sunny-outline',
};

export function bookingRow({ firstName, service, status }: Booking, language: Language): RowProps {
  const booked = status === 'booked';
  return {
    icon: icons[service],
    tone: booked ? 'action' : 'neutral',
    title: firstName,
    subtitle: serviceLabels[service][language],
    trailing: <Pill tone={booked ? 'good' : 'neutral'} label={bookingStatusLabels[status][language]} />,
  };
}
