import type { Context } from '../context';
import type { FeatureReadiness, ServerModule } from '../module';
import { pollsExporter } from './exporter';
import { countPolls } from './queries';
import { pollsRoutes } from './routes';
import { eraseVotes } from './votes';

async function readinessOf({ db, now }: Context): Promise<FeatureReadiness> {
  const { total, open } = await countPolls(db, now);
  const stillOpen =
    open === 1
      ? { en: '1 poll is still open', fr: '1 sondage est encore ouvert' }
      : { en: `${open} polls are still open`, fr: `${open} sondages sont encore ouverts` };
  return { contentCount: total, openWork: open > 0 ? [stillOpen] : [] };
}

export const pollsModule: ServerModule = {
  routes: pollsRoutes,
  exporters: [pollsExporter],
  readiness: async (context) => ({ polls: await readinessOf(context) }),
  eraseDevice: ({ db, now }, deviceId) => eraseVotes(db, deviceId, now),
};
