import type { Camera } from '@belfry/core/geo/camera';
import type { Position } from '@belfry/core/geo/distance';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type Camera as NativeCamera,
  type LatLng,
} from 'react-native-maps';
import type { MapSurfaceProps } from './surface';

const CENTRED = { x: 0.5, y: 0.5 };

const toNative = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });
const fromNative = ({ latitude, longitude }: LatLng): Position => ({ lat: latitude, lng: longitude });
const toNativeCamera = ({ centre, zoom }: Camera): NativeCamera => ({
  center: toNative(centre),
  zoom,
  heading: 0,
  pitch: 0,
});

/** Google's map on a phone. */
export function GoogleMap({ camera, markers, onMove, onPress }: MapSurfaceProps): ReactNode {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (ready) map.current?.animateCamera(toNativeCamera(camera), { duration: 250 });
  }, [camera, ready]);

  async function reportMove(): Promise<void> {
    // The screen may close before the map answers.
    const shown = await map.current?.getCamera().catch(() => undefined);
    if (shown) onMove({ centre: fromNative(shown.center), zoom: shown.zoom ?? camera.zoom });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(camera)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={reportMove}
      onPress={({ nativeEvent }) => onPress?.(fromNative(nativeEvent.coordinate))}
      // A tap on a shop's or a park's name is not a tap on the map.
      onPoiClick={({ nativeEvent }) => onPress?.(fromNative(nativeEvent.coordinate))}
    >
      {markers.map((marker, order) => (
        <Marker
          key={marker.key}
          coordinate={toNative(marker.position)}
          anchor={CENTRED}
          zIndex={order}
          accessibilityLabel={marker.label}
          stopPropagation
          onPress={() => marker.onPress?.()}
        >
          {marker.face}
        </Marker>
      ))}
    </MapView>
  );
}
