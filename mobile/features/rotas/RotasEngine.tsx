import type { ReactNode } from 'react';
import type { EngineScreenProps } from '@/registry/extension';

export default function RotasEngine(_props: EngineScreenProps): ReactNode {
  return null;
}
