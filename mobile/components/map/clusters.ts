import { positionAt, ZOOM, type Camera, type Size } from '@belfry/core/geo/camera';
import type { Position } from '@belfry/core/geo/distance';
import Supercluster from 'supercluster';
import type { Pin } from './PinMap';

export interface Cluster extends Position {
  id: string;
  count: number;
  /** The zoom at which it comes apart. Null when its pins stand on one spot. */
  splitsAt(): number | null;
  pins(): Pin[];
}

/** In points: a little more than a touch target, so that no two overlap. */
const RADIUS = 56;

/** Indexes the pins once, and gives what to draw in and just around any view. */
export function clustering(pins: readonly Pin[]): (camera: Camera, size: Size) => (Pin | Cluster)[] {
  const index = new Supercluster<{ pin: Pin }, object>({ radius: RADIUS, extent: 256, maxZoom: ZOOM.most });
  index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  function clusterOf(id: number, count: number, [lng = 0, lat = 0]: number[]): Cluster {
    const splitsAt = (): number | null => {
      const zoom = index.getClusterExpansionZoom(id);
      return zoom > ZOOM.most ? null : zoom;
    };
    const leaves = (): Pin[] => index.getLeaves(id, Infinity).map((leaf) => leaf.properties.pin);
    return { id: `cluster-${id}`, lat, lng, count, splitsAt, pins: leaves };
  }

  return (camera, { width, height }) => {
    const [x, y] = [width / 2 + RADIUS, height / 2 + RADIUS];
    const [southWest, northEast] = [positionAt({ x: -x, y }, camera), positionAt({ x, y: -y }, camera)];
    return index
      .getClusters([southWest.lng, southWest.lat, northEast.lng, northEast.lat], Math.round(camera.zoom))
      .map(({ properties, geometry }) =>
        'pin' in properties
          ? properties.pin
          : clusterOf(properties.cluster_id, properties.point_count, geometry.coordinates),
      );
  };
}
