import { Refusal } from '@belfry/core/api/refusal';
import { getConfig, toFeatureConfig } from '@belfry/core/config/api';
import { applyChanges } from '@belfry/core/config/changes';
import { getWorkload, listFeatures, publishFeatures, updateTown } from '@belfry/core/config/staffApi';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { publishRevision } from './revisions';

const staleRevision = (): Refusal =>
  new Refusal(409, 'stale_revision', {
    en: 'A colleague published first. Nothing was overwritten.',
    fr: 'Un collègue a publié avant vous. Rien n’a été écrasé.',
  });

export const configModule: ServerModule = {
  routes: [
    route(
      getConfig,
      ({ revision, town, features, now, language }) => ({
        revision,
        town,
        features: features.map((feature) => toFeatureConfig(feature, now, language)),
      }),
      { cachedFrom: ['config_revisions'] },
    ),
    route(listFeatures, ({ revision, features, now, language }) => ({
      revision,
      items: features.map((feature) => toFeatureConfig(feature, now, language)),
      nextCursor: null,
    })),
    route(publishFeatures, (call) =>
      publishRevision(call, (latest) => {
        if (latest.revision !== call.body.revision) throw staleRevision();
        return { features: applyChanges(latest.features, call.body.changes, call.now) };
      }),
    ),
    route(updateTown, async (call) => {
      const { town } = await publishRevision(call, (latest) => ({ town: { ...latest.town, ...call.body } }));
      return town;
    }),
    route(getWorkload, async (call) => {
      const counts = await Promise.all(call.modules.map((module) => module.workload?.(call)));
      return { waiting: Object.fromEntries(counts.flatMap((count) => Object.entries(count ?? {}))) };
    }),
  ],
};
