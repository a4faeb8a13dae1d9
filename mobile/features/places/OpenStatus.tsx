import type { Place } from '@belfry/core/places/api';
import { nextOpenings, openStateAt, type OpenState } from '@belfry/core/places/hours';
import type { PlacesManifest } from '@belfry/core/places/manifest';
import { addDays } from '@belfry/core/time/days';
import { clockIn, clockRange, dayIn } from '@belfry/core/time/periods';
import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import type { TownClock } from '@/hooks/useTownClock';
import { placesStrings } from './strings';

type Translate = ReturnType<typeof placesStrings>;

function openingText(state: OpenState, clock: TownClock, t: Translate): string {
  if (state.is !== 'open') {
    return state.is === 'closed' && state.opens
      ? t('closedOpens', { when: clock.moment(state.opens) })
      : t('closed');
  }
  if (state.until === null) return t('openAlways');
  const thisTimeTomorrow = `${addDays(clock.today, 1)}T${clockIn(clock.now)}`;
  return state.until < thisTimeTomorrow
    ? t('openUntil', { time: clockIn(state.until) })
    : t('openCloses', { when: clock.moment(state.until) });
}

function sessionText(place: Place, clock: TownClock, t: Translate): string {
  const [next] = nextOpenings(place, clock.now, 1);
  if (!next) return t('noDate');
  if (next.start <= clock.now) return t('onNow', { time: clockIn(next.end) });
  return `${clock.dayName(dayIn(next.start))}, ${clockRange(next)}`;
}

export interface PlaceProps {
  place: Place;
  manifest: PlacesManifest;
  clock: TownClock;
}

/** Whether a place is open, or when it is next held. With unknown hours it says nothing. */
export function OpenStatus({ place, manifest, clock }: PlaceProps): ReactNode {
  const t = useStrings(placesStrings);
  const state = openStateAt(place, clock.now);
  if (manifest.hours === 'none' || state.is === 'unknown') return null;
  const isSession = manifest.hours === 'sessions';
  return (
    <Text variant="tile" colour={state.is === 'open' ? 'good' : isSession ? 'action' : 'warning'}>
      {isSession ? sessionText(place, clock, t) : openingText(state, clock, t)}
    </Text>
  );
}
