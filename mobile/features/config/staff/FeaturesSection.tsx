import { Activity, type ReactNode } from 'react';
import { useSection } from '@/components/staff/section';
import { useTown } from '@/hooks/useConfig';
import { useIsWide } from '@/hooks/useWindow';
import { CatalogueScreen } from './catalogue/CatalogueScreen';
import { OrderScreen } from './catalogue/OrderScreen';
import { HistoryScreen } from './draft/HistoryScreen';
import { Workbench } from './draft/Workbench';
import { FeatureScreen } from './feature/FeatureScreen';
import { SetUpScreen } from './town/SetUpScreen';

function screenAt(place: string): ReactNode {
  if (place === 'order') return <OrderScreen />;
  if (place === 'history') return <HistoryScreen />;
  return <FeatureScreen key={place} featureKey={place} />;
}

export function FeaturesSection(): ReactNode {
  const [place] = useSection().path;
  // At a desk no stack of screens keeps the catalogue's search and scroll, so it stays mounted.
  const keepsCatalogue = useIsWide() || !place;
  if (!useTown().setUp) return <SetUpScreen />;
  return (
    <Workbench>
      {keepsCatalogue && (
        <Activity mode={place ? 'hidden' : 'visible'}>
          <CatalogueScreen />
        </Activity>
      )}
      {place ? screenAt(place) : null}
    </Workbench>
  );
}
