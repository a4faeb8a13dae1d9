import { positionOf, type MaybePlaced, type Position } from '@belfry/core/geo/distance';
import { Platform } from 'react-native';
import { openLink } from '@/services/links';

/** A position, or an address for the maps app to look up. */
export type Destination = Position | string;

export const destinationOf = (
  place: MaybePlaced & { address: string | null },
  town: { name: string },
): Destination | null => {
  // An address with a postcode names its town, which may be a neighbouring one.
  const address =
    place.address && (/\b\d{5}\b/.test(place.address) ? place.address : `${place.address}, ${town.name}`);
  return positionOf(place) ?? address;
};

/** Opens the device's own maps app, which finds the way: only the destination is handed over. */
export function openDirections(to: Destination): void {
  const isAddress = typeof to === 'string';
  const query = isAddress ? encodeURIComponent(to) : `${to.lat},${to.lng}`;
  openLink(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${query}`,
      android: `geo:${isAddress ? '0,0' : query}?q=${query}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${query}`,
    }),
  );
}
