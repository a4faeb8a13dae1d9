import type { Duty } from '@belfry/core/rotas/duties';
import { daysBetween } from '@belfry/core/time/days';
import { clockIn, dayIn } from '@belfry/core/time/periods';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { HeroCard } from '@/components/HeroCard';
import type { IconName } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { destinationOf } from '@/components/map/directions';
import { DirectionsButton } from '@/components/map/DirectionsButton';
import { Row } from '@/components/Row';
import { useFormats, useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import type { TownClock } from '@/hooks/useTownClock';
import { call } from '@/services/links';
import { rotasStrings } from './strings';

export function CurrentDuty({
  duty: { rota, end },
  icon,
  clock,
}: {
  duty: Duty;
  icon: IconName;
  clock: TownClock;
}): ReactNode {
  const t = useStrings(rotasStrings);
  const destination = destinationOf(rota, useTown());
  const { name, address, phone, note } = rota;
  return (
    <>
      <HeroCard icon={icon} label={t('onDuty')} title={name} text={t('until', { when: clock.moment(end) })} />
      {destination || phone || note ? (
        <Card style={styles.card}>
          <Fact icon="location-outline" text={address} />
          <Fact icon="call-outline" text={phone} />
          <Inline wrap>
            {phone ? (
              <Button
                icon="call-outline"
                label={t('call')}
                style={styles.action}
                onPress={() => call(phone)}
              />
            ) : null}
            {destination ? (
              <DirectionsButton kind="secondary" to={destination} style={styles.action} />
            ) : null}
          </Inline>
          <Fact icon="information-circle-outline" text={note} />
        </Card>
      ) : null}
    </>
  );
}

export function NextDuty({ duty: { rota, start, end } }: { duty: Duty }): ReactNode {
  const t = useStrings(rotasStrings);
  const formats = useFormats();
  const { name, address, phone } = rota;
  const nights = daysBetween(dayIn(start), dayIn(end));
  const hours = t(nights === 0 ? 'fromTo' : nights === 1 ? 'fromToNextDay' : 'fromToLater', {
    from: clockIn(start),
    to: clockIn(end),
    day: formats.day(dayIn(end), 'weekday'),
  });
  return (
    <Row
      icon={nights > 0 ? 'moon-outline' : 'sunny-outline'}
      title={name}
      subtitle={[hours, address]}
      trailing={
        phone ? (
          <IconButton
            icon="call-outline"
            colour="action"
            label={t('callName', { name })}
            onPress={() => call(phone)}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, action: { flexGrow: 1, minWidth: '45%' } });
