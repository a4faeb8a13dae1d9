import type { TownEvent } from '@belfry/core/events/api';
import { reminderTimeOf, tooLateToRemind } from '@belfry/core/events/calendar';
import { positionOf } from '@belfry/core/geo/distance';
import { capitalised } from '@belfry/core/text/capitalised';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { DirectionsButton } from '@/components/map/DirectionsButton';
import { QueryView } from '@/components/QueryView';
import { ReminderSwitch } from '@/components/ReminderSwitch';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useFeature, useFormats } from '@/hooks/useConfig';
import { useNow } from '@/hooks/useNow';
import { useStrings } from '@/hooks/useStrings';
import { useEvent } from './events.service';
import { setReminded, useIsReminded } from './reminders.service';
import { eventStrings } from './strings';
import { useEventTimes } from './useEventTimes';

function RemindMe({ event }: { event: TownEvent }): ReactNode {
  const t = useStrings(eventStrings);
  const when = useFormats().dateTime(new Date(reminderTimeOf(event)), 'weekday');
  const tooLate = tooLateToRemind(event, useNow());
  return (
    <Card>
      <ReminderSwitch
        label={t('remind')}
        hint={tooLate ? null : t('remindAt', { when })}
        value={useIsReminded(event.id) && !tooLate}
        disabled={tooLate !== null}
        onChange={(wanted) => setReminded(event, wanted)}
      />
      {tooLate && (
        <Text variant="small" colour="muted">
          {t(tooLate)}
        </Text>
      )}
    </Card>
  );
}

function EventDetail({ event }: { event: TownEvent }): ReactNode {
  const { dates, hours } = useEventTimes().periodOf(event);
  const position = positionOf(event);
  return (
    <>
      <Heading variant="title">{event.title}</Heading>
      <Card>
        <Fact icon="calendar-outline" text={capitalised(dates)} />
        <Fact icon="time-outline" text={hours} />
        <Fact icon="location-outline" text={event.place} />
        <Fact icon="pricetag-outline" text={event.category} />
      </Card>
      <RemindMe event={event} />
      {event.description ? <Text selectable>{event.description}</Text> : null}
      {position && <DirectionsButton to={position} kind="secondary" />}
    </>
  );
}

export function EventScreen(): ReactNode {
  const query = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={useFeature('events').label} back="/events">
      <QueryView query={query}>{(event) => <EventDetail event={event} />}</QueryView>
    </Screen>
  );
}
