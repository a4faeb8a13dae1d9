import type { TownRequest } from '@belfry/core/requests/api';
import { statusLabels } from '@belfry/core/requests/labels';
import { whenText } from '@belfry/core/requests/rules';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Pill } from '@/components/Pill';
import { Heading } from '@/components/Text';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { requestsStrings } from './strings';
import { TitledCard } from './TitledCard';

const tones: Record<TownRequest['status'], Tone> = {
  pending: 'warning',
  accepted: 'good',
  declined: 'bad',
  cancelled: 'neutral',
};

export function RequestPill({ status }: Pick<TownRequest, 'status'>): ReactNode {
  return <Pill tone={tones[status]} label={statusLabels[status][useLanguage()]} />;
}

/** What was asked and answered, as both the resident and staff see it. */
export function RequestSummary({
  request,
  children,
}: {
  request: TownRequest;
  children?: ReactNode;
}): ReactNode {
  const t = useStrings(requestsStrings);
  const formats = useFormats();
  const { offer, status, cancelledBy, attendees } = request;
  const otherTimes = status === 'pending' ? request.otherTimes : [];
  return (
    <>
      {cancelledBy && <Banner tone="neutral" text={t(`cancelledBy.${cancelledBy}`)} />}
      <Card>
        <Heading>{offer.name}</Heading>
        <Fact icon="calendar-outline" text={whenText(request, formats)} />
        {otherTimes.map((startsAt) => (
          <Fact
            key={startsAt}
            icon="calendar-outline"
            text={t('or', { when: whenText({ startsAt }, formats) })}
          />
        ))}
        <Fact icon="location-outline" text={offer.place} />
        <Fact icon="people-outline" text={attendees ? t('people', { count: attendees }) : null} />
        <Fact icon="chatbubble-outline" text={request.note} />
        {children}
      </Card>
      <TitledCard title={t('answer')} text={request.answer} />
    </>
  );
}
