import { isFeatureKey, manifestOf } from '@belfry/core/catalogue/catalogue';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { engineScreens } from '@/registry/engineScreens';
import { NotFoundScreen } from './NotFoundScreen';

/** Opens a feature that runs on an engine, so that such a feature needs no route file. */
export function EngineScreen(): ReactNode {
  const { feature, id } = useLocalSearchParams<{ feature: string; id?: string }>();
  if (!isFeatureKey(feature)) return <NotFoundScreen />;
  const { engine } = manifestOf(feature);
  const FeatureScreen = engine && engineScreens[engine];
  return FeatureScreen ? <FeatureScreen feature={feature} id={id} /> : <NotFoundScreen />;
}
