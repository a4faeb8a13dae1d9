import { AdvancedMarker, APIProvider, Map, useMap } from '@vis.gl/react-google-maps';
import { useEffect, useState, type ReactNode } from 'react';
import { commonStrings } from '@/constants/strings';
import { useStrings } from '@/hooks/useStrings';
import { EmptyState } from '../EmptyState';
import type { MapSurface, MapSurfaceProps } from './surface';

function Ground({ mapId, camera, markers, onMove, onPress }: MapSurfaceProps & { mapId: string }): ReactNode {
  const map = useMap();
  useEffect(() => map?.moveCamera({ center: camera.centre, zoom: camera.zoom }), [map, camera]);

  function reportMove(): void {
    const [centre, zoom] = [map?.getCenter()?.toJSON(), map?.getZoom()];
    if (centre && zoom !== undefined) onMove({ centre, zoom });
  }

  return (
    <Map
      mapId={mapId}
      defaultCenter={camera.centre}
      defaultZoom={camera.zoom}
      colorScheme="FOLLOW_SYSTEM"
      // The vector map needs `eval`, which the content security policy forbids.
      renderingType="RASTER"
      disableDefaultUI
      clickableIcons={false}
      onIdle={reportMove}
      onClick={({ detail }) => detail.latLng && onPress?.(detail.latLng)}
    >
      {markers.map((marker, order) => (
        <AdvancedMarker
          key={marker.key}
          position={marker.position}
          anchorLeft="-50%"
          anchorTop="-50%"
          zIndex={order}
          title={marker.label}
          onClick={marker.onPress}
        >
          {marker.face}
        </AdvancedMarker>
      ))}
    </Map>
  );
}

/** Google's map in a browser. */
export const googleWebMap = (apiKey: string, mapId: string): MapSurface =>
  function GoogleWebMap(props) {
    const t = useStrings(commonStrings);
    const [failed, setFailed] = useState(false);
    if (failed) return <EmptyState icon="map-outline" tone="neutral" title={t('notLoaded')} />;
    return (
      <APIProvider apiKey={apiKey} onError={() => setFailed(true)}>
        <Ground mapId={mapId} {...props} />
      </APIProvider>
    );
  };
