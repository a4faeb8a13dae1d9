import type { MapSurface } from '@/components/map/surface';
import { onDemand } from '@/components/onDemand';

/** In a browser, Google draws our own markers only on a map that has an id. */
export function createMapSurface(apiKey?: string, mapId?: string): MapSurface | undefined {
  if (!apiKey || !mapId) return undefined;
  return onDemand(async () => (await import('@/components/map/GoogleWebMap')).googleWebMap(apiKey, mapId));
}
