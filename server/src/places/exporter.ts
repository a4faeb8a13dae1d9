import { describeValues } from '@belfry/core/attributes/describe';
import type { Language } from '@belfry/core/i18n/language';
import { placesManifestOf, type Place, type PlacesKey } from '@belfry/core/places/api';
import { writeHours } from '@belfry/core/places/hoursText';
import type { PlacesManifest } from '@belfry/core/places/manifest';
import { csvExporter, type Cell, type Exporter } from '../imports/exporter';
import { columnsOf } from './columns';
import { allPlaces } from './queries';

function cellsOf(place: Place, manifest: PlacesManifest, language: Language): Record<string, Cell> {
  const { attributes, hours, closures, ...fields } = place;
  const values = Object.keys(manifest.attributes).map((key) => [key, attributes[key]]);
  const choices = describeValues(manifest.attributes, attributes, language)
    .filter(({ attribute }) => 'choices' in attribute)
    .map(({ key, words }) => [key, words]);
  return { ...fields, ...Object.fromEntries([...values, ...choices]), hours: writeHours(hours) };
}

export function placesExporter(feature: PlacesKey): Exporter {
  const manifest = placesManifestOf(feature);
  return csvExporter({
    feature,
    columns: columnsOf(manifest),
    items: ({ db }) => allPlaces(db, feature),
    cells: (place, { language }) => cellsOf(place, manifest, language),
  });
}
