import { positionOf, type Position } from '@belfry/core/geo/distance';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { locate, type Located } from '@/hooks/usePosition';
import { useStrings } from '@/hooks/useStrings';
import { useTextScale } from '@/hooks/useWindow';
import { defineStrings } from '@/services/i18n';
import { Button } from '../Button';
import { Inline } from '../Layout';
import { LocationBanner } from '../map/LocationBanner';
import { hasMap, PinMap } from '../map/PinMap';
import { Pill } from '../Pill';
import { Field, useField } from './Field';
import { NumberField } from './NumberField';
import type { PositionFieldProps } from './PositionField';

const strings = defineStrings('positionField', {
  en: {
    lat: 'Latitude',
    lng: 'Longitude',
    map: 'Map: tap to place the pin',
    pin: 'The pin',
    placed: 'Position set',
    remove: 'Remove the position',
    showMap: 'Place a pin',
    type: 'Type coordinates',
    useMine: 'Use my position',
  },
  fr: {
    lat: 'Latitude',
    lng: 'Longitude',
    map: 'Carte : touchez pour placer le repère',
    pin: 'Le repère',
    placed: 'Position indiquée',
    remove: 'Retirer la position',
    showMap: 'Placer un repère',
    type: 'Saisir les coordonnées',
    useMine: 'Ma position',
  },
});

/** Six decimals are a hand's width on the ground. */
const rounded = (degrees: number): number => Number(degrees.toFixed(6));

export function PositionPicker({ compact, ...props }: PositionFieldProps): ReactNode {
  const t = useStrings(strings);
  const { field: lat, frame } = useField({ ...props, name: 'lat' });
  const { field: lng } = useField({ ...props, name: 'lng' });
  const position = positionOf({ lat: lat.value, lng: lng.value });
  const [unfolded, setUnfolded] = useState({ map: !compact, coordinates: !compact });
  const [status, setStatus] = useState<Located['status'] | null>(null);
  const flexBasis = 120 * useTextScale();
  const showsMap = hasMap() && (unfolded.map || position !== null);
  const folded = hasMap() && !showsMap ? 'map' : 'coordinates';

  function place(picked: Position | null): void {
    lat.onChange(picked && rounded(picked.lat));
    lng.onChange(picked && rounded(picked.lng));
    setStatus(null);
  }

  async function placeHere(): Promise<void> {
    setStatus('locating');
    const whereabouts = await locate({ ask: true });
    if (whereabouts.position) place(whereabouts.position);
    else setStatus(whereabouts.status);
  }

  return (
    <Field label={frame.label} hint={frame.hint}>
      <Inline wrap>
        <Button
          kind="secondary"
          icon="locate-outline"
          label={t('useMine')}
          busy={status === 'locating'}
          onPress={placeHere}
        />
        {!unfolded[folded] && (
          <Button
            kind="secondary"
            icon={folded === 'map' ? 'map-outline' : 'keypad-outline'}
            label={t(folded === 'map' ? 'showMap' : 'type')}
            onPress={() => setUnfolded({ ...unfolded, [folded]: true })}
          />
        )}
      </Inline>
      {status && <LocationBanner status={status} retry={placeHere} />}
      {showsMap && (
        <PinMap
          fit
          label={t('map')}
          pins={position ? [{ ...position, id: 'picked', label: t('pin') }] : []}
          onPlace={place}
        />
      )}
      {unfolded.coordinates && (
        <Inline wrap gap={12} style={styles.coordinates}>
          {[lat.name, lng.name].map((name) => (
            <View key={name} style={[styles.coordinate, { flexBasis }]}>
              <NumberField form={props.form} name={name} kind="signed" label={t(name)} />
            </View>
          ))}
        </Inline>
      )}
      {props.optional && position && (
        <Inline wrap spread role="status">
          <Pill tone="good" label={t('placed')} />
          <Button kind="plain" label={t('remove')} onPress={() => place(null)} />
        </Inline>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  coordinates: { alignItems: 'flex-start' },
  coordinate: { flexGrow: 1, flexShrink: 1 },
});
