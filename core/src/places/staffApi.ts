import { staffResource } from '../api/resource';
import { valuesSchemaOf } from '../attributes/schema';
import { wholePosition } from '../geo/fields';
import { says } from '../validation/fields';
import { place, placeFields, placesScope } from './api';
import type { PlacesManifest } from './manifest';

export const staffPlaces = staffResource({
  path: '/staff/places/{feature}',
  feature: '{feature}',
  scope: placesScope,
  plural: 'places of a feature',
  input: placeFields,
  item: place,
});

/** What one feature asks of a place, beyond the fields that all have. */
export const placeInputOf = ({ attributes, mayBeNowhere }: PlacesManifest): typeof placeFields =>
  placeFields
    .extend({ attributes: valuesSchemaOf(attributes) })
    .check(wholePosition)
    .refine(
      ({ address, lat }) => mayBeNowhere || address !== null || lat !== null,
      says({ en: 'Give an address or a position.', fr: 'Indiquez une adresse ou une position.' }, 'address'),
    );
