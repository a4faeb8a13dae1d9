import { iconOfValues } from '@belfry/core/attributes/describe';
import { positionOf, type Position } from '@belfry/core/geo/distance';
import { nearestFirst, type WithDistance } from '@belfry/core/geo/nearest';
import { listPlaces, type Place, type PlacesKey } from '@belfry/core/places/api';
import { arrangePlaces, type Wishes } from '@belfry/core/places/arrange';
import type { PlacesManifest } from '@belfry/core/places/manifest';
import type { WallTime } from '@belfry/core/time/periods';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { iconNamed, type IconName } from '@/components/Icon';
import type { Pin } from '@/components/map/PinMap';
import { useApiWhole } from '@/hooks/useApi';
import { useLanguage } from '@/store/languageStore';

/** A place's page reads the list too, so every place opens offline once the list has been seen. */
export const usePlaces = (feature: PlacesKey): UseQueryResult<Place[]> =>
  useApiWhole(listPlaces, { params: { feature }, query: { limit: 1000 } });

export function useArrangedPlaces(
  places: readonly Place[] | undefined,
  wishes: Wishes,
  { manifest, now, here }: { manifest: PlacesManifest; now: WallTime; here: Position | null },
): WithDistance<Place>[] {
  const language = useLanguage();
  const settledWishes = useDeferredValue(wishes);
  const nearest = useMemo(() => nearestFirst(places ?? [], here), [places, here]);
  return useMemo(
    () => arrangePlaces(nearest, settledWishes, { manifest, now, language }),
    [nearest, settledWishes, manifest, now, language],
  );
}

export const iconOf = (place: Place, manifest: PlacesManifest): IconName =>
  iconNamed(iconOfValues(manifest.attributes, place.attributes) ?? manifest.icon);

export const pinsOf = (places: readonly Place[], manifest: PlacesManifest): Pin[] =>
  places.flatMap((place) => {
    const position = positionOf(place);
    return position ? [{ ...position, id: place.id, label: place.name, icon: iconOf(place, manifest) }] : [];
  });
