import { GoogleMap } from '@/components/map/GoogleMap';
import type { MapSurface } from '@/components/map/surface';

/** The native map takes the same key from app.config.ts, and would crash without one. It needs no map id. */
export const createMapSurface = (apiKey?: string, _mapId?: string): MapSurface | undefined =>
  apiKey ? GoogleMap : undefined;
