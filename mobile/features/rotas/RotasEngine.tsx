import { rotasManifestOf, type RotasKey } from '@belfry/core/rotas/api';
import type { ReactNode } from 'react';
import type { EngineScreenProps } from '@/registry/extension';
import { DutyScreen } from './DutyScreen';
import { RoundsScreen } from './RoundsScreen';

const screens = { rounds: RoundsScreen, duty: DutyScreen };

export function RotasEngine({ feature }: EngineScreenProps): ReactNode {
  const key = feature as RotasKey;
  const FeatureScreen = screens[rotasManifestOf(key).shape];
  return <FeatureScreen feature={key} />;
}
