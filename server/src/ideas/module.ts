import { openWorkOf } from '../config/readiness';
import { recurringJob } from '../jobs/job';
import type { ServerModule } from '../module';
import { ideasExporter } from './exporter';
import { countPending, deleteOldUnpublished, eraseIdeasOf } from './queries';
import { ideasRoutes } from './routes';

export const ideasModule: ServerModule = {
  routes: ideasRoutes,
  jobs: [recurringJob('delete-unpublished-ideas', '41 2 * * *', deleteOldUnpublished)],
  exporters: [ideasExporter],
  async readiness({ db }) {
    const openWork = openWorkOf(await countPending(db), {
      en: 'Ideas waiting for review',
      fr: 'Idées à examiner',
    });
    return { ideas: { contentCount: null, openWork } };
  },
  workload: async ({ db }) => ({ ideas: await countPending(db) }),
  eraseDevice: eraseIdeasOf,
};
