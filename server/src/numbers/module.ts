import { listNumbers } from '@belfry/core/numbers/api';
import { staffNumbers } from '@belfry/core/numbers/staffApi';
import { tableReadiness } from '../config/readiness';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { deleteNumber, findNumber, insertNumber, selectNumbers, updateNumber } from './queries';
import { numbersExporter, numbersImporter } from './transfer';

export const numbersModule: ServerModule = {
  routes: [
    route(listNumbers, ({ db, query }) => selectNumbers(db, query), { cachedFrom: ['useful_numbers'] }),
    ...resourceRoutes(staffNumbers, {
      list: ({ db, query }) => selectNumbers(db, query),
      find: ({ db, params }) => findNumber(db, params.id),
      create: ({ db, body }) => insertNumber(db, body),
      update: ({ db, params, body }) => updateNumber(db, params.id, body),
      remove: ({ db, params }) => deleteNumber(db, params.id),
    }),
  ],
  importers: [numbersImporter],
  exporters: [numbersExporter],
  readiness: async ({ db }) => ({ numbers: await tableReadiness(db, 'useful_numbers') }),
};
