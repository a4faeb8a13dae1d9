import { found } from '@belfry/core/api/refusal';
import { listDefibrillators, reportFault } from '@belfry/core/defibrillators/api';
import { setDefibrillatorStatus, staffDefibrillators } from '@belfry/core/defibrillators/staffApi';
import { HOUR } from '@belfry/core/time/days';
import { openWorkOf, tableReadiness } from '../config/readiness';
import type { Limit } from '../http/limits';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import { recurringJob } from '../jobs/job';
import type { ServerModule } from '../module';
import { deleteOldFaults, detachFaults, recordFault, settleFaults } from './faults';
import {
  countToCheck,
  deleteDefibrillator,
  findDefibrillator,
  insertDefibrillator,
  selectDefibrillators,
  selectForStaff,
  updateDefibrillator,
} from './queries';
import { defibrillatorsExporter, defibrillatorsImporter } from './transfer';

const faultsPerDevice: Limit = { name: 'faults-device', most: 10, per: HOUR };
/** Device ids can be minted, and each report casts doubt on a defibrillator. */
const faultsPerNetwork: Limit = { name: 'faults-network', most: 20, per: HOUR };

export const defibrillatorsModule: ServerModule = {
  routes: [
    route(listDefibrillators, ({ db, query }) => selectDefibrillators(db, query), {
      cachedFrom: ['defibrillators'],
    }),
    route(
      reportFault,
      (call) => recordFault(call, { ...call.body, defibrillatorId: call.params.id, deviceId: call.deviceId }),
      {
        limits: (call) => [
          [faultsPerDevice, call.deviceId],
          [faultsPerNetwork, call.network()],
        ],
      },
    ),
    ...resourceRoutes(staffDefibrillators, {
      list: ({ db, query }) => selectForStaff(db, query),
      find: ({ db, params }) => findDefibrillator(db, params.id),
      create: (call) => insertDefibrillator(call, call.body),
      update: (call) => updateDefibrillator(call, call.params.id, call.body),
      remove: ({ db, params }) => deleteDefibrillator(db, params.id),
    }),
    route(setDefibrillatorStatus, async (call) => {
      await settleFaults(call, call.params.id, call.body.status);
      return found(await findDefibrillator(call.db, call.params.id));
    }),
  ],
  importers: [defibrillatorsImporter],
  exporters: [defibrillatorsExporter],
  jobs: [recurringJob('delete-old-faults', '41 2 * * *', deleteOldFaults)],
  async readiness({ db }) {
    const openWork = openWorkOf(await countToCheck(db), {
      en: 'Defibrillators still to check',
      fr: 'Défibrillateurs encore à vérifier',
    });
    return { defibrillators: { ...(await tableReadiness(db, 'defibrillators')), openWork } };
  },
  workload: async ({ db }) => ({ defibrillators: await countToCheck(db) }),
  eraseDevice: detachFaults,
};
