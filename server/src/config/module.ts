import { DONE, onlyPage } from '@belfry/core/api/shapes';
import { countOpen, getConfig, toFeatureConfig, type Config } from '@belfry/core/config/api';
import { residentView } from '@belfry/core/config/residentView';
import {
  getDraft,
  getWorkload,
  listFeatures,
  listInsights,
  listRevisions,
  listTimeZones,
  publishFeatures,
  restoreRevision,
  saveDraft,
  updateTown,
} from '@belfry/core/config/staffApi';
import type { Language } from '@belfry/core/i18n/language';
import { MINUTE } from '@belfry/core/time/days';
import type { Context } from '../context';
import type { Limit } from '../http/limits';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { deletePublishedDraft, findDraft, keepDraft } from './drafts';
import { restore, selectHistory } from './history';
import { addOpen, askModules, readInsights } from './insights';
import { publishEdits } from './publish';
import { revisionsUpTo } from './revisions';

// Counted apart from other writes, so that a crowd opening the news never holds back a report.
const opensPerNetwork: Limit = { name: 'opens', most: 600, per: MINUTE };

const configOf = ({ revision, town, features, now, language }: Context & { language: Language }): Config => ({
  revision,
  town,
  features: features.map((feature) => toFeatureConfig(feature, now, language)),
});

export const configModule: ServerModule = {
  routes: [
    route(
      getConfig,
      (call) =>
        call.user?.role === 'staff' ? configOf(call) : residentView(configOf(call), call.now, call.language),
      { cachedFrom: ['config_revisions'] },
    ),
    route(
      countOpen,
      async (call) => {
        if (call.user?.role !== 'staff') await addOpen(call, call.params.feature);
        return DONE;
      },
      { limits: ({ network }) => [[opensPerNetwork, network()]], transaction: false },
    ),
    route(listFeatures, async (call) => {
      const { revision, town, features } = configOf(call);
      return { ...(await revisionsUpTo(call.db, revision)), town, items: features, nextCursor: null };
    }),
    route(publishFeatures, async (call) => {
      await deletePublishedDraft(call.db, call.user.id, call.body);
      return publishEdits(call, call.body, call.body.revision);
    }),
    route(updateTown, async (call) => (await publishEdits(call, { changes: [], town: call.body })).town),
    route(getDraft, async ({ db, user }) => (await findDraft(db, user.id)) ?? { draft: null }),
    route(saveDraft, async ({ db, user, body }) => {
      await keepDraft(db, user.id, body);
      return DONE;
    }),
    route(listRevisions, selectHistory),
    route(restoreRevision, restore),
    route(listInsights, async (call) => onlyPage(await readInsights(call, call.language))),
    route(listTimeZones, () => onlyPage(Intl.supportedValuesOf('timeZone'))),
    route(getWorkload, async (call) => ({
      waiting: await askModules(call, (module) => module.workload?.(call)),
    })),
  ],
};
