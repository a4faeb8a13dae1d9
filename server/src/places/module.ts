import { validate } from '@belfry/core/api/refusal';
import {
  listPlaces,
  placesKeys,
  placesManifestOf,
  type PlaceFields,
  type PlacesKey,
} from '@belfry/core/places/api';
import { placeInputOf, staffPlaces } from '@belfry/core/places/staffApi';
import { engineReadiness } from '../config/readiness';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { placesExporter } from './exporter';
import { placesImporter } from './importer';
import { deletePlace, findPlace, insertPlace, selectPlaces, updatePlace } from './queries';

const heldTo = (feature: PlacesKey, place: PlaceFields): PlaceFields =>
  validate(placeInputOf(placesManifestOf(feature)), place);

export const placesModule: ServerModule = {
  routes: [
    route(listPlaces, ({ db, params, query }) => selectPlaces(db, params.feature, query), {
      cachedFrom: ['places'],
    }),
    ...resourceRoutes(staffPlaces, {
      list: ({ db, params, query }) => selectPlaces(db, params.feature, query),
      find: ({ db, params }) => findPlace(db, params),
      create: ({ db, params, body }) => insertPlace(db, params.feature, heldTo(params.feature, body)),
      update: ({ db, params, body }) => updatePlace(db, params, heldTo(params.feature, body)),
      remove: ({ db, params }) => deletePlace(db, params),
    }),
  ],
  importers: placesKeys.map(placesImporter),
  exporters: placesKeys.map(placesExporter),
  readiness: ({ db }) => engineReadiness(db, 'places', placesKeys),
};
