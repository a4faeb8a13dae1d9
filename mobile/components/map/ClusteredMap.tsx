import type { Size } from '@belfry/core/geo/camera';
import { positionOf, type Position } from '@belfry/core/geo/distance';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { clustering, type Cluster } from './clusters';
import { ClusterFace, HereFace, PinFace, TownHallFace } from './Faces';
import { MapControls } from './MapControls';
import { mapStrings } from './mapStrings';
import type { Pin, PinMapProps } from './PinMap';
import type { MapMarker, MapSurface } from './surface';
import { useCamera } from './useCamera';

type Props = Omit<PinMapProps, 'label' | 'height'> & { Surface: MapSurface };

const landmark = (position: Position | null | undefined, label: string, face: ReactNode): MapMarker[] =>
  position ? [{ key: label, position, label, face }] : [];

function SizedMap({ Surface, size, onOpen, onPlace, ...subject }: Props & { size: Size }): ReactNode {
  const t = useStrings(mapStrings);
  const townHall = positionOf(useTown());
  const { sent, seen, goTo, onMove } = useCamera(subject, size);
  const inView = useMemo(() => clustering(subject.pins), [subject.pins]);
  const [onOneSpot, setOnOneSpot] = useState<Pin[] | null>(null);

  function open({ id }: Pin): void {
    setOnOneSpot(null);
    onOpen?.(id);
  }

  function expand({ lat, lng, splitsAt, pins }: Cluster): void {
    const zoom = splitsAt();
    if (zoom === null) setOnOneSpot(pins());
    else goTo({ centre: { lat, lng }, zoom });
  }

  const pinMarker = (pin: Pin): MapMarker => ({
    key: [pin.id, pin.icon, pin.tone].join(),
    position: { lat: pin.lat, lng: pin.lng },
    label: pin.label,
    face: <PinFace icon={pin.icon} tone={pin.tone} />,
    onPress: onOpen && (() => open(pin)),
  });

  const clusterMarker = (cluster: Cluster): MapMarker => ({
    key: [cluster.id, cluster.count].join(),
    position: { lat: cluster.lat, lng: cluster.lng },
    label: t('cluster', { count: cluster.count }),
    face: <ClusterFace count={cluster.count} />,
    onPress: () => expand(cluster),
  });

  const markers = [
    ...landmark(townHall, t('townHall'), <TownHallFace />),
    ...landmark(subject.here, t('here'), <HereFace />),
    ...inView(seen, size).map((item) => ('splitsAt' in item ? clusterMarker(item) : pinMarker(item))),
  ];
  return (
    <>
      <Surface camera={sent} markers={markers} onMove={onMove} onPress={onPlace} />
      <MapControls camera={seen} goTo={goTo} onPlace={onPlace} />
      {onOneSpot && (
        <Sheet title={t('sameSpot')} onClose={() => setOnOneSpot(null)}>
          {onOneSpot.map((pin) => (
            <Row key={pin.id} title={pin.label} icon={pin.icon} tone={pin.tone} onPress={() => open(pin)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** What to draw depends on the room there is, so the map waits until it is measured. */
export function ClusteredMap(props: Props): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that another one covers measures nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}
