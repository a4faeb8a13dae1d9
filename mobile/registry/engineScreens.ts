import type { Engine } from '@belfry/core/catalogue/manifest';
import { lazy, type ComponentType } from 'react';
import type { EngineScreenProps } from './extension';

export const engineScreens: Record<Engine, ComponentType<EngineScreenProps>> = {
  places: lazy(() => import('@/features/places/PlacesEngine')),
  notices: lazy(() => import('@/features/notices/NoticesEngine')),
  documents: lazy(() => import('@/features/documents/DocumentsEngine')),
  rotas: lazy(() => import('@/features/rotas/RotasEngine')),
  requests: lazy(() => import('@/features/requests/RequestsEngine')),
};
