import type { RequestsKey } from '@belfry/core/requests/features';
import type { ReactNode } from 'react';
import type { EngineScreenProps } from '@/registry/extension';
import { OfferScreen } from './OfferScreen';
import { OffersScreen } from './OffersScreen';

export function RequestsEngine({ feature, id }: EngineScreenProps): ReactNode {
  const key = feature as RequestsKey;
  return id ? <OfferScreen feature={key} id={id} /> : <OffersScreen feature={key} />;
}
