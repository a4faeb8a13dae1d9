import type { Place } from '@belfry/core/places/api';
import { nextOpenings } from '@belfry/core/places/hours';
import { clockRange, dayIn } from '@belfry/core/time/periods';
import type { ReactNode } from 'react';
import { HeroCard } from '@/components/HeroCard';
import type { IconName } from '@/components/Icon';
import { useStrings } from '@/hooks/useStrings';
import type { TownClock } from '@/hooks/useTownClock';
import { placesStrings } from './strings';

export function NextSession({
  place,
  icon,
  clock,
}: {
  place: Place;
  icon: IconName;
  clock: TownClock;
}): ReactNode {
  const t = useStrings(placesStrings);
  const [next] = nextOpenings(place, clock.now, 1);
  if (!next) return null;
  return (
    <HeroCard
      icon={icon}
      label={t(next.start <= clock.now ? 'openNow' : 'nextUp')}
      title={clock.dayName(dayIn(next.start))}
      text={`${place.name}, ${clockRange(next)}`}
    />
  );
}
