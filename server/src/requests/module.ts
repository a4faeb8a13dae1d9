import { requestsKeys } from '@belfry/core/requests/features';
import { openWorkOf } from '../config/readiness';
import type { Db } from '../db/database';
import type { ByFeature, ServerModule } from '../module';
import { anonymiseClosed, eraseRequestsOf } from './erasure';
import { exportersOf } from './exporters';
import { declineUnanswered } from './lapse';
import { countWork, type Counts } from './queries';
import { residentRoutes, staffRoutes } from './routes';

async function byFeature<Value>(db: Db, describe: (counts: Counts) => Value): Promise<ByFeature<Value>> {
  const entries = requestsKeys.map(async (key) => [key, describe(await countWork(db, key))] as const);
  return Object.fromEntries(await Promise.all(entries));
}

export const requestsModule: ServerModule = {
  routes: [...residentRoutes, ...staffRoutes],
  jobs: [declineUnanswered, anonymiseClosed],
  exporters: requestsKeys.flatMap(exportersOf),
  readiness: ({ db }) =>
    byFeature(db, ({ offers, waiting }) => ({
      contentCount: offers,
      openWork: openWorkOf(waiting, {
        en: 'Requests waiting for an answer',
        fr: 'Demandes en attente de réponse',
      }),
    })),
  workload: ({ db }) => byFeature(db, ({ waiting }) => waiting),
  eraseDevice: eraseRequestsOf,
};
