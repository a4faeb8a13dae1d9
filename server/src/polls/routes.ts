import { found, notFound, Refusal } from '@belfry/core/api/refusal';
import { onlyPage } from '@belfry/core/api/shapes';
import {
  castVote,
  getPoll,
  listMyVotes,
  listPolls,
  type Ballot,
  type PollResults,
} from '@belfry/core/polls/api';
import { alreadyVoted, pollStatus, requireValidVote } from '@belfry/core/polls/rules';
import { staffPolls, type PollInput, type StaffPoll } from '@belfry/core/polls/staffApi';
import { HOUR } from '@belfry/core/time/days';
import type { Limit } from '../http/limits';
import { resourceRoutes } from '../http/resource';
import { route, type Call, type Route } from '../http/route';
import {
  deletePoll,
  findPoll,
  insertPoll,
  lockPoll,
  replaceOptions,
  searchPolls,
  selectOpenedPolls,
  updatePoll,
} from './queries';
import { findVote, insertVote, selectOpenVotes } from './votes';

const perDevice: Limit = { name: 'votes-device', most: 30, per: HOUR };
/** Anyone can mint device ids. This slows that down, and still lets a school vote on one Wi-Fi. */
const perNetwork: Limit = { name: 'votes-network', most: 120, per: HOUR };

async function readBallot({ db, params, deviceId, now }: Call<typeof getPoll>): Promise<Ballot> {
  const vote = await findVote(db, params.id, deviceId);
  const poll = found(await findPoll(db, params.id));
  const status = pollStatus(poll, now);
  if (status === 'planned') throw notFound();
  return {
    ...poll,
    myOptionIds: vote?.optionIds ?? null,
    results: vote || status === 'closed' ? poll.results : null,
  };
}

async function vote({ db, params, body, deviceId, now }: Call<typeof castVote>): Promise<PollResults> {
  requireValidVote(found(await lockPoll(db, params.id)), body.optionIds, now);
  if (!(await insertVote(db, { pollId: params.id, deviceId, ...body }, now))) throw alreadyVoted();
  return found(await findPoll(db, params.id)).results;
}

const choicesOf = ({ options, maxChoices }: PollInput): string =>
  JSON.stringify([maxChoices, options.map(({ label }) => label)]);

async function rewrite({ db, params, body }: Call<typeof staffPolls.update>): Promise<StaffPoll | undefined> {
  const poll = found(await lockPoll(db, params.id));
  if (choicesOf(poll) !== choicesOf(body)) {
    if (poll.results.voters > 0) {
      throw new Refusal(409, 'poll_has_votes', {
        en: 'Someone has voted, so the answers and the number of choices can no longer change.',
        fr: 'Quelqu’un a voté : les réponses et le nombre de choix ne peuvent plus changer.',
      });
    }
    await replaceOptions(db, poll.id, body.options);
  }
  await updatePoll(db, poll.id, body);
  return findPoll(db, poll.id);
}

export const pollsRoutes: Route[] = [
  route(listPolls, ({ db, now, query }) => selectOpenedPolls(db, now, query), { cachedFrom: ['polls'] }),
  route(getPoll, readBallot),
  route(listMyVotes, async ({ db, deviceId, now }) => onlyPage(await selectOpenVotes(db, deviceId, now))),
  route(castVote, vote, {
    limits: ({ deviceId, network, params }) => [
      [perDevice, `${params.id} ${deviceId}`],
      [perNetwork, `${params.id} ${network()}`],
    ],
  }),
  ...resourceRoutes(staffPolls, {
    list: ({ db, query }) => searchPolls(db, query),
    find: ({ db, params }) => findPoll(db, params.id),
    create: ({ db, body }) => insertPoll(db, body),
    update: rewrite,
    remove: ({ db, params }) => deletePoll(db, params.id),
  }),
];
