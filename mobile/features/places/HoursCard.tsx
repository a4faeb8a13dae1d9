import { nextOpenings, openingsOn, type Closure } from '@belfry/core/places/hours';
import { addDays, type Day } from '@belfry/core/time/days';
import { clockIn, clockRange, dayIn, type Period } from '@belfry/core/time/periods';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Heading, Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import type { PlaceProps } from './OpenStatus';
import { placesStrings } from './strings';

const SESSIONS_SHOWN = 4;

/** Real dates and not a typical week, so that closures show where they fall. */
function daysShown({ place, manifest, clock }: PlaceProps): Day[] {
  if (place.hours.length === 0) return [];
  if (manifest.hours === 'opening')
    return Array.from({ length: 7 }, (_, offset) => addDays(clock.today, offset));
  return [...new Set(nextOpenings(place, clock.now, SESSIONS_SHOWN).map(({ start }) => dayIn(start)))];
}

function DayLine({
  name,
  isToday,
  openings,
}: {
  name: string;
  isToday: boolean;
  openings: Period[];
}): ReactNode {
  const t = useStrings(placesStrings);
  const variant = isToday ? 'button' : 'small';
  const isAllDay = ({ start, end }: Period): boolean =>
    clockIn(start) === '00:00' && dayIn(end) > dayIn(start);
  const lines = openings.map((opening) => (isAllDay(opening) ? t('allDay') : clockRange(opening)));
  return (
    <Inline wrap style={styles.line}>
      <Text variant={variant}>{name}</Text>
      <Stack gap={0} style={styles.openings}>
        {(lines.length > 0 ? lines : [t('closed')]).map((line) => (
          <Text
            key={line}
            variant={variant}
            colour={lines.length > 0 ? 'text' : 'muted'}
            style={styles.times}
          >
            {line}
          </Text>
        ))}
      </Stack>
    </Inline>
  );
}

function ClosureNotice({ from, to, reason }: Closure): ReactNode {
  const t = useStrings(placesStrings);
  const formats = useFormats();
  const when =
    from === to
      ? t('closedOn', { day: formats.day(from) })
      : t('closedFromTo', { from: formats.day(from), to: formats.day(to) });
  return <Banner tone="warning" icon="calendar-outline" text={reason ? `${when} · ${reason}` : when} />;
}

export function HoursCard(props: PlaceProps): ReactNode {
  const { place, manifest, clock } = props;
  const t = useStrings(placesStrings);
  const note = place.hoursNote ?? (place.hours.length === 0 ? t('hoursUnknown') : null);
  return (
    <Card>
      <Heading>{t(manifest.hours === 'sessions' ? 'nextDates' : 'hours')}</Heading>
      {daysShown(props).map((day) => (
        <DayLine
          key={day}
          name={clock.dayName(day)}
          isToday={day === clock.today}
          openings={openingsOn(place, day)}
        />
      ))}
      {note ? (
        <Text variant="small" colour="muted">
          {note}
        </Text>
      ) : null}
      {place.closures
        .filter(({ to }) => to >= clock.today)
        .map((closure, index) => (
          <ClosureNotice key={index} {...closure} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', rowGap: 0 },
  openings: { marginLeft: 'auto', maxWidth: '100%' },
  times: { fontVariant: ['tabular-nums'] },
});
