import { z } from 'zod';
import { latitude, longitude, optional, says } from '../validation/fields';

/** Spread into an object schema, which then takes `.check(wholePosition)`. */
export const optionalPosition = { lat: optional(latitude), lng: optional(longitude) };

export const wholePosition = z.refine<{ lat: number | null; lng: number | null }>(
  ({ lat, lng }) => (lat === null) === (lng === null),
  says(
    {
      en: 'Give both the latitude and the longitude, or neither.',
      fr: 'Indiquez la latitude et la longitude, ou aucune des deux.',
    },
    'lng',
  ),
);
