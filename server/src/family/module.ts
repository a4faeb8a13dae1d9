import type { ServerModule } from '../module';
import { deleteChildrenOf } from './children';
import { cancelAbandoned } from './paying';
import { countInvoices, familyReadiness } from './readiness';
import { parentRoutes, webhookRoute } from './routes';
import { staffRoutes } from './staffRoutes';
import { bookingsExporter, bookingsImporter } from './transfer/bookings';
import { childrenExporter, childrenImporter } from './transfer/children';
import { invoicesExporter, invoicesImporter } from './transfer/invoices';

export const familyModule: ServerModule = {
  routes: [...parentRoutes, webhookRoute, ...staffRoutes],
  jobs: [cancelAbandoned],
  importers: [childrenImporter, bookingsImporter, invoicesImporter],
  exporters: [childrenExporter, bookingsExporter, invoicesExporter],
  readiness: async (context) => ({ family: await familyReadiness(context) }),
  workload: async ({ db }) => ({ family: await countInvoices(db, 'toRefund') }),
  // Invoices are the town's accounts, and stay.
  async eraseUser({ db }, user) {
    await deleteChildrenOf(db, user.email);
  },
};
