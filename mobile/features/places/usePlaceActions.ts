import { isUsable } from '@belfry/core/config/availability';
import type { Place } from '@belfry/core/places/api';
import type { PlaceAction, PlacesManifest } from '@belfry/core/places/manifest';
import { router } from 'expo-router';
import type { Action } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { destinationOf, openDirections } from '@/components/map/directions';
import { useFeature, useTown } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { call, openLink } from '@/services/links';
import { useLanguage } from '@/store/languageStore';
import { placesStrings } from './strings';

interface Offer extends Action {
  icon: IconName;
}

/** What a resident can do with a place. The feature's main action comes first, if this place allows it. */
export function usePlaceActions(place: Place, { mainAction, related }: PlacesManifest): Offer[] {
  const t = useStrings(placesStrings);
  const language = useLanguage();
  const town = useTown();
  const linked = useFeature(related?.feature ?? '');
  const { name, phone, website, email } = place;
  const destination = destinationOf(place, town);
  const offers: Record<PlaceAction, Offer | null> = {
    call: phone ? { icon: 'call-outline', label: t('call'), onPress: () => call(phone) } : null,
    directions: destination
      ? { icon: 'navigate-outline', label: t('directions'), onPress: () => openDirections(destination) }
      : null,
    website: website
      ? { icon: 'globe-outline', label: t('website'), onPress: () => openLink(website) }
      : null,
    email: email
      ? { icon: 'mail-outline', label: t('email'), onPress: () => openLink(`mailto:${email}`) }
      : null,
    related:
      related && isUsable(linked.availability)
        ? {
            icon: linked.icon,
            label: related.label[language],
            onPress: () =>
              router.push({ pathname: `/${related.feature}`, params: { [related.param]: name } }),
          }
        : null,
  };
  const { [mainAction]: main, ...others } = offers;
  return [main, ...Object.values<Offer | null>(others)].filter((offer) => offer !== null);
}
