import type { Defibrillator } from '@belfry/core/defibrillators/api';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Inline } from '@/components/Layout';
import { ListedItem } from '@/components/ListedItemScreen';
import { DirectionsButton } from '@/components/map/DirectionsButton';
import { hasMap, PinMap } from '@/components/map/PinMap';
import { Screen, Scroller } from '@/components/Screen';
import { Heading } from '@/components/Text';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { useDefibrillators } from './defibrillators.service';
import { Emergency } from './Emergency';
import { FaultSheet } from './FaultSheet';
import { pinOf, StatusPill } from './status';
import { defibrillatorStrings } from './strings';

function Details({ item }: { item: Defibrillator }): ReactNode {
  const t = useStrings(defibrillatorStrings);
  const language = useLanguage();
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <Inline wrap spread>
        <Heading variant="title">{item.name}</Heading>
        <StatusPill status={item.status} />
      </Inline>
      {item.status !== 'working' && <Banner tone="warning" text={t(item.status)} />}
      <Card>
        <Fact icon="location-outline" text={item.address} />
        <Fact icon="enter-outline" text={item.locationNote} />
        <Fact icon="time-outline" text={item.accessHours || t('noHours')} />
      </Card>
      <DirectionsButton to={item} />
      {hasMap() && <PinMap fit label={t('map')} pins={[pinOf(item, language)]} />}
      <Button
        kind="secondary"
        icon="flag-outline"
        label={t('reportFaulty')}
        onPress={() => setReporting(true)}
      />
      {reporting && <FaultSheet id={item.id} title={t('reportFaulty')} onClose={() => setReporting(false)} />}
    </>
  );
}

export function DefibrillatorScreen(): ReactNode {
  const t = useStrings(defibrillatorStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { label } = useFeature('defibrillators');
  return (
    <Screen title={label} back="/defibrillators" scroll={false}>
      <Emergency />
      <Scroller>
        <ListedItem feature="defibrillators" list={useDefibrillators()} id={id} gone={t('gone')}>
          {(item) => <Details item={item} />}
        </ListedItem>
      </Scroller>
    </Screen>
  );
}
