import type { Engine } from '@belfry/core/catalogue/manifest';
import type { ComponentType } from 'react';
import { screenOnDemand } from '@/components/onDemand';
import type { EngineScreenProps } from './extension';

export const engineScreens: Record<Engine, ComponentType<EngineScreenProps>> = {
  places: screenOnDemand(() => import('@/features/places/PlacesEngine'), 'PlacesEngine'),
  notices: screenOnDemand(() => import('@/features/notices/NoticesEngine'), 'NoticesEngine'),
  documents: screenOnDemand(() => import('@/features/documents/DocumentsEngine'), 'DocumentsEngine'),
  rotas: screenOnDemand(() => import('@/features/rotas/RotasEngine'), 'RotasEngine'),
  requests: screenOnDemand(() => import('@/features/requests/RequestsEngine'), 'RequestsEngine'),
};
