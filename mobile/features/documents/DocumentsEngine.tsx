import type { ReactNode } from 'react';
import type { EngineScreenProps } from '@/registry/extension';

export default function DocumentsEngine(_props: EngineScreenProps): ReactNode {
  return null;
}
