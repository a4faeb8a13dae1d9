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
    const waiting = await countPending(db);
    const openWork = waiting
      ? [{ en: `Ideas waiting for review: ${waiting}`, fr: `Idées à examiner : ${waiting}` }]
      : [];
    return { ideas: { contentCount: null, openWork } };
  },
  workload: async ({ db }) => ({ ideas: await countPending(db) }),
  eraseDevice: eraseIdeasOf,
};
