import { listProcedures } from '@belfry/core/procedures/api';
import { staffProcedures } from '@belfry/core/procedures/staffApi';
import { tableReadiness } from '../config/readiness';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { proceduresExporter } from './exporter';
import {
  deleteProcedure,
  findProcedure,
  insertProcedure,
  selectProcedures,
  updateProcedure,
} from './queries';

export const proceduresModule: ServerModule = {
  routes: [
    route(listProcedures, ({ db, query }) => selectProcedures(db, query), { cachedFrom: ['procedures'] }),
    ...resourceRoutes(staffProcedures, {
      list: ({ db, query }) => selectProcedures(db, query),
      find: ({ db, params }) => findProcedure(db, params.id),
      create: ({ db, body }) => insertProcedure(db, body),
      update: ({ db, params, body }) => updateProcedure(db, params.id, body),
      remove: ({ db, params }) => deleteProcedure(db, params.id),
    }),
  ],
  exporters: [proceduresExporter],
  readiness: async ({ db }) => ({ procedures: await tableReadiness(db, 'procedures') }),
};
