import type { PlacesKey } from '@belfry/core/places/api';
import type { ReactNode } from 'react';
import type { EngineScreenProps } from '@/registry/extension';
import { PlaceScreen } from './PlaceScreen';
import { PlacesScreen } from './PlacesScreen';

export function PlacesEngine({ feature, id }: EngineScreenProps): ReactNode {
  const key = feature as PlacesKey;
  return id ? <PlaceScreen feature={key} id={id} /> : <PlacesScreen key={key} feature={key} />;
}
