import { Activity, type ReactNode } from 'react';
import { useSection } from '@/components/staff/section';
import { useTown } from '@/hooks/useConfig';
import { useIsWide } from '@/hooks/useWindow';
import { CatalogueScreen } from './catalogue/CatalogueScreen';
import { Workbench } from './draft/Workbench';
import { FeatureScreen } from './feature/FeatureScreen';
import { SetUpScreen } from './town/SetUpScreen';

/** The feature that the address names, if any. */
export function OpenFeature(): ReactNode {
  const [key] = useSection().path;
  return key ? <FeatureScreen key={key} featureKey={key} /> : null;
}

/** The draft and its catalogue, which `children` replaces when the address goes further. */
export function FeaturesSection({ children }: { children: ReactNode }): ReactNode {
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
      {children}
    </Workbench>
  );
}
