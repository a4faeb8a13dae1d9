import { placesKeys } from '@belfry/core/places/api';
import type { StaffSection } from '@/components/staff/section';
import { PlacesEditor } from './PlacesEditor';

export const placesSections: StaffSection[] = placesKeys.map((key) => ({
  key,
  feature: key,
  group: 'publish',
  Screen: PlacesEditor,
}));
