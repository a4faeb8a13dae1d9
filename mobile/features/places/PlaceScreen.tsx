import { placesManifestOf, type PlacesKey } from '@belfry/core/places/api';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AttributeFacts } from '@/components/attributes/AttributeValues';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { CardIcon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { ListedItemScreen } from '@/components/ListedItemScreen';
import { hasMap, PinMap } from '@/components/map/PinMap';
import { Heading, Text } from '@/components/Text';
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
          <CardIcon name={iconOf(place, manifest)} size={48} />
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
  return (
    <ListedItemScreen feature={feature} list={usePlaces(feature)} id={id} gone={t('gone')}>
      {(place) => <PlaceDetails place={place} manifest={placesManifestOf(feature)} clock={clock} />}
    </ListedItemScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, action: { flexGrow: 1, minWidth: '45%' } });
