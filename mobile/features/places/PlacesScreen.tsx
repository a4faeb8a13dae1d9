import { placesManifestOf, type PlacesKey } from '@belfry/core/places/api';
import { groupOf, type Wishes } from '@belfry/core/places/arrange';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { hasMap, PinMap } from '@/components/map/PinMap';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { useFeature } from '@/hooks/useConfig';
import { usePosition } from '@/hooks/usePosition';
import { useStrings } from '@/hooks/useStrings';
import { useTownClock } from '@/hooks/useTownClock';
import { useLanguage } from '@/store/languageStore';
import { NextSession } from './NextSession';
import { PlaceCard } from './PlaceCard';
import { PlaceFilters } from './PlaceFilters';
import { pinsOf, useArrangedPlaces, usePlaces } from './places.service';
import { placesStrings } from './strings';

/** A few pins are all worth seeing. Among many, those around the resident matter. */
const MOST_PINS_FITTED = 20;

export function PlacesScreen({ feature }: { feature: PlacesKey }): ReactNode {
  const t = useStrings(placesStrings);
  const language = useLanguage();
  const clock = useTownClock();
  const manifest = placesManifestOf(feature);
  const { label, icon } = useFeature(feature);
  const [wishes, setWishes] = useState<Wishes>({ search: '', openNow: false, filters: {} });
  const [mapOpen, setMapOpen] = useState(Boolean(manifest.startsOnMap) && hasMap());

  const places = usePlaces(feature);
  const all = places.data ?? [];
  const anyPlaced = all.some(({ lat }) => lat !== null);
  const located = usePosition(anyPlaced);
  const shown = useArrangedPlaces(places.data, wishes, { manifest, now: clock.now, here: located.position });
  const pins = useMemo(() => pinsOf(shown, manifest), [shown, manifest]);
  const open = (id: string): void => router.push(`/${feature}/${id}`);

  const mapButton = (
    <Button
      kind="secondary"
      icon="map-outline"
      label={t(mapOpen ? 'hideMap' : 'showMap')}
      onPress={() => setMapOpen(!mapOpen)}
    />
  );
  const header = (
    <>
      {manifest.hours === 'sessions' && shown[0] && (
        <NextSession place={shown[0]} icon={icon} clock={clock} />
      )}
      <PlaceFilters manifest={manifest} places={all} located={located} wishes={wishes} onChange={setWishes} />
      {mapOpen && anyPlaced && (
        <PinMap
          label={t('mapOf', { name: label })}
          pins={pins}
          here={located.position}
          fit={pins.length <= MOST_PINS_FITTED}
          onOpen={open}
        />
      )}
    </>
  );
  return (
    <Screen title={label} scroll={false} actions={anyPlaced && mapButton}>
      <QueryList<(typeof shown)[number]>
        // Starting again brings the top of the list, where the map is, into view.
        key={String(mapOpen)}
        query={places}
        items={shown}
        header={all.length > 0 && header}
        empty={{ icon, title: manifest.texts.empty[language], hint: t('emptyHint') }}
        filtered={all.length > 0}
        sectionOf={(place) => groupOf(place, manifest, language).label}
        renderItem={(place) => (
          <PlaceCard place={place} manifest={manifest} clock={clock} onPress={() => open(place.id)} />
        )}
      />
    </Screen>
  );
}
