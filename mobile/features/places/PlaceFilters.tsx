import type { Place } from '@belfry/core/places/api';
import type { Wishes } from '@belfry/core/places/arrange';
import type { PlacesManifest } from '@belfry/core/places/manifest';
import { useState, type ReactNode } from 'react';
import { AttributeFilterChips } from '@/components/attributes/AttributeFilterChips';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chips';
import { SearchBox } from '@/components/Input';
import { Inline } from '@/components/Layout';
import { LocationBanner } from '@/components/map/LocationBanner';
import type { Located } from '@/hooks/usePosition';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { placesStrings } from './strings';

interface Props {
  manifest: PlacesManifest;
  places: readonly Place[];
  located: Located;
  wishes: Wishes;
  onChange(wishes: Wishes): void;
}

export function PlaceFilters({ manifest, places, located, wishes, onChange }: Props): ReactNode {
  const t = useStrings(placesStrings);
  const language = useLanguage();
  // Someone who refused location is told how to allow it only when they ask for the nearest.
  const [askedForNearest, setAskedForNearest] = useState(false);
  const isLost = located.status === 'refused' || located.status === 'unavailable';
  const knowsHours = manifest.hours === 'opening' && places.some(({ hours }) => hours.length > 0);
  return (
    <>
      <SearchBox
        label={manifest.texts.search[language]}
        value={wishes.search}
        onChange={(search) => onChange({ ...wishes, search })}
      />
      <Inline wrap role="group" aria-label={t('filters')}>
        {knowsHours && (
          <Chip
            label={t('openNow')}
            checked={wishes.openNow}
            onPress={() => onChange({ ...wishes, openNow: !wishes.openNow })}
          />
        )}
        <AttributeFilterChips
          attributes={manifest.attributes}
          items={places}
          value={wishes.filters}
          onChange={(filters) => onChange({ ...wishes, filters })}
        />
        {isLost && !askedForNearest && manifest.hours !== 'sessions' && (
          <Button
            kind="plain"
            icon="navigate-outline"
            label={t('nearestFirst')}
            onPress={() => setAskedForNearest(true)}
          />
        )}
      </Inline>
      {askedForNearest && <LocationBanner {...located} />}
    </>
  );
}
