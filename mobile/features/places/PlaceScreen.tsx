import { placesManifestOf, type PlacesKey } from '@belfry/core/places/api';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AttributeFacts } from '@/components/attributes/AttributeValues';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Fact } from '@/components/Fact';
import { IconSquare } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { hasMap, PinMap } from '@/components/map/PinMap';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useTownClock } from '@/hooks/useTownClock';
import { HoursCard } from './HoursCard';
import { OpenStatus, type PlaceProps } from './OpenStatus';
import { iconOf, pinsOf, usePlaces } from './places.service';
import { placesStrings } from './strings';
import { usePlaceActions } from './usePlaceActions';

function PlaceDetails(props: PlaceProps): ReactNode {
  const { place, manifest } = props;
  const t = useStrings(placesStrings);
  const actions = usePlaceActions(place, manifest);
  const pins = useMemo(() => pinsOf([place], manifest), [place, manifest]);
  return (
    <>
      <Card style={styles.card}>
        <Inline gap={12}>
          <IconSquare name={iconOf(place, manifest)} size={48} />
          <Stack gap={2} grow>
            <Heading variant="header">{place.name}</Heading>
            <OpenStatus {...props} />
          </Stack>
        </Inline>
        {place.description ? <Text selectable>{place.description}</Text> : null}
        <AttributeFacts attributes={manifest.attributes} values={place.attributes} />
        <Fact icon="location-outline" text={place.address} />
        <Fact icon="call-outline" text={place.phone} />
        <Fact icon="mail-outline" text={place.email} />
      </Card>
      <Inline wrap>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            {...action}
            kind={index === 0 ? 'primary' : 'secondary'}
            style={styles.action}
          />
        ))}
      </Inline>
      {manifest.hours !== 'none' && <HoursCard {...props} />}
      {pins.length > 0 && hasMap() && <PinMap fit label={t('mapOf', { name: place.name })} pins={pins} />}
    </>
  );
}

export function PlaceScreen({ feature, id }: { feature: PlacesKey; id: string }): ReactNode {
  const t = useStrings(placesStrings);
  const clock = useTownClock();
  const { label, icon } = useFeature(feature);
  const toList = { label: t('seeList'), onPress: () => router.dismissTo(`/${feature}`) };
  return (
    <Screen title={label} back={`/${feature}`}>
      <QueryView query={usePlaces(feature)}>
        {(places) => {
          const place = places.find((candidate) => candidate.id === id);
          if (!place) return <EmptyState icon={icon} title={t('gone')} action={toList} />;
          return <PlaceDetails place={place} manifest={placesManifestOf(feature)} clock={clock} />;
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, action: { flexGrow: 1, minWidth: '45%' } });
