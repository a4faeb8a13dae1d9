import { listRotas, listZones, rotasKeys, roundsKeys } from '@belfry/core/rotas/api';
import { staffChanges, staffRotas, staffZones } from '@belfry/core/rotas/staffApi';
import { engineReadiness } from '../config/readiness';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { selectCalendars } from './calendar';
import { deleteChange, findChange, insertChange, selectChanges, updateChange } from './changes';
import { rotasExporter } from './exporter';
import { roundsImporter } from './importer';
import { deleteRota, findRota, insertRota, selectRotas, updateRota } from './rotas';
import { deleteZone, findZone, insertZone, selectZones, updateZone } from './zones';

export const rotasModule: ServerModule = {
  routes: [
    route(listZones, ({ db, params, query }) => selectZones(db, params.feature, query), {
      cachedFrom: ['rota_zones'],
    }),
    route(listRotas, (call) => selectCalendars(call, call.params.feature, call.query), {
      cachedFrom: ['rotas', 'rota_changes'],
    }),
    ...resourceRoutes(staffRotas, {
      list: ({ db, params, query }) => selectRotas(db, params.feature, query),
      find: ({ db, params }) => findRota(db, params),
      create: ({ db, params, body }) => insertRota(db, params.feature, body),
      update: ({ db, params, body }) => updateRota(db, params, body),
      remove: ({ db, params }) => deleteRota(db, params),
    }),
    ...resourceRoutes(staffZones, {
      list: ({ db, params, query }) => selectZones(db, params.feature, query),
      find: ({ db, params }) => findZone(db, params),
      create: ({ db, params, body }) => insertZone(db, params.feature, body),
      update: ({ db, params, body }) => updateZone(db, params, body),
      remove: ({ db, params }) => deleteZone(db, params),
    }),
    ...resourceRoutes(staffChanges, {
      list: ({ db, params, query }) => selectChanges(db, params.feature, query),
      find: ({ db, params }) => findChange(db, params),
      create: ({ db, params, body }) => insertChange(db, params.feature, body),
      update: ({ db, params, body }) => updateChange(db, params, body),
      remove: ({ db, params }) => deleteChange(db, params),
    }),
  ],
  importers: roundsKeys.map(roundsImporter),
  exporters: rotasKeys.map(rotasExporter),
  readiness: ({ db }) => engineReadiness(db, 'rotas', rotasKeys),
};
