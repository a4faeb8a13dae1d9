import { openWorkOf } from '../config/readiness';
import { recurringJob } from '../jobs/job';
import type { ServerModule } from '../module';
import { anonymiseOldReports, anonymiseReportsOf } from './anonymise';
import { reportsExporter } from './exporter';
import { countOpenReports } from './queries';
import { reportsRoutes } from './routes';

export const reportsModule: ServerModule = {
  routes: reportsRoutes,
  exporters: [reportsExporter],
  jobs: [recurringJob('anonymise-reports', '37 2 * * *', anonymiseOldReports)],
  async readiness({ db }) {
    const openWork = openWorkOf(await countOpenReports(db), {
      en: 'Reports still open',
      fr: 'Signalements encore ouverts',
    });
    return { reports: { contentCount: null, openWork } };
  },
  workload: async ({ db }) => ({ reports: await countOpenReports(db) }),
  eraseDevice: anonymiseReportsOf,
};
