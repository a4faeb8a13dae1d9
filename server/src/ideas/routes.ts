import { found, notFound } from '@belfry/core/api/refusal';
import { DONE } from '@belfry/core/api/shapes';
import {
  deleteMyIdea,
  listIdeas,
  listMyIdeas,
  listMySupports,
  proposeIdea,
  supportIdea,
  withdrawSupport,
} from '@belfry/core/ideas/api';
import { getProposal, listProposals, reviewIdea } from '@belfry/core/ideas/staffApi';
import { DAY, HOUR } from '@belfry/core/time/days';
import type { Limit } from '../http/limits';
import { route, type Route } from '../http/route';
import { mailStaff } from '../team/mailStaff';
import {
  deleteOwnIdea,
  deleteSupport,
  findIdea,
  insertIdea,
  insertSupport,
  lockIdea,
  searchIdeas,
  selectIdeasOf,
  selectPublished,
  selectSupportsOf,
} from './queries';
import { review } from './review';

const ideasPerDevice: Limit = { name: 'ideas', most: 5, per: DAY };
const ideasPerNetwork: Limit = { name: 'network-ideas', most: 100, per: HOUR };
const supportsPerDevice: Limit = { name: 'supports', most: 100, per: HOUR };
/** Device ids can be minted, so this bounds what one network can do for one idea. */
const supportsPerNetwork: Limit = { name: 'network-supports', most: 100, per: DAY };

export const ideasRoutes: Route[] = [
  route(listIdeas, ({ db, query }) => selectPublished(db, query), { cachedFrom: ['ideas'] }),
  route(
    proposeIdea,
    async (call) => {
      const idea = await insertIdea(call, call.deviceId, call.body);
      const subject = { en: 'A new idea waits for review', fr: 'Une nouvelle idée attend votre examen' };
      await mailStaff(call, 'requests', subject, `/staff/ideas/${idea.id}`);
      return idea;
    },
    {
      limits: ({ deviceId, network }) => [
        [ideasPerDevice, deviceId],
        [ideasPerNetwork, network()],
      ],
    },
  ),
  route(
    supportIdea,
    async ({ db, params, deviceId }) => {
      if ((await lockIdea(db, params.id))?.status !== 'published') throw notFound();
      await insertSupport(db, params.id, deviceId);
      return DONE;
    },
    {
      limits: ({ deviceId, network, params }) => [
        [supportsPerDevice, deviceId],
        [supportsPerNetwork, `${network()} ${params.id}`],
      ],
    },
  ),
  route(withdrawSupport, async ({ db, params, deviceId }) => {
    await lockIdea(db, params.id);
    await deleteSupport(db, params.id, deviceId);
    return DONE;
  }),
  route(listMySupports, ({ db, deviceId, query }) => selectSupportsOf(db, deviceId, query)),
  route(listMyIdeas, ({ db, deviceId, query }) => selectIdeasOf(db, deviceId, query)),
  route(deleteMyIdea, async ({ db, params, deviceId }) => {
    found(await deleteOwnIdea(db, params.id, deviceId));
    return DONE;
  }),
  route(listProposals, ({ db, query }) => searchIdeas(db, query)),
  route(getProposal, async ({ db, params }) => found(await findIdea(db, params.id))),
  route(reviewIdea, (call) => review(call, call.params.id, call.body)),
];
