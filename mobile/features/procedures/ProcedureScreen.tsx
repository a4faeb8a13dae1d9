import { isUsable } from '@belfry/core/config/availability';
import type { Procedure } from '@belfry/core/procedures/api';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { ListedItemScreen } from '@/components/ListedItemScreen';
import { Heading, Text } from '@/components/Text';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { openLink } from '@/services/links';
import { Checklist } from './Checklist';
import { useProcedures } from './procedures.service';
import { proceduresStrings } from './strings';

function Details({ procedure }: { procedure: Procedure }): ReactNode {
  const t = useStrings(proceduresStrings);
  const { title, description, place, url, byAppointment } = procedure;
  const canAsk = isUsable(useFeature('appointments').availability) && byAppointment;
  return (
    <>
      <Heading variant="title">{title}</Heading>
      {description ? <Text selectable>{description}</Text> : null}
      <Fact icon="location-outline" text={place} />
      {byAppointment && <Fact icon="time-outline" text={t('byAppointment')} />}
      <Checklist procedure={procedure} />
      {url ? (
        <Button
          kind={canAsk ? 'secondary' : 'primary'}
          icon="open-outline"
          label={t('online')}
          onPress={() => openLink(url)}
        />
      ) : null}
      {canAsk && <Button label={t('appointment')} onPress={() => router.push('/appointments')} />}
    </>
  );
}

export function ProcedureScreen(): ReactNode {
  const t = useStrings(proceduresStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ListedItemScreen feature="procedures" list={useProcedures()} id={id} gone={t('gone')}>
      {(procedure) => <Details procedure={procedure} />}
    </ListedItemScreen>
  );
}
