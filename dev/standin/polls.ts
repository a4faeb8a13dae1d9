import {
  castVote,
  getPoll,
  listMyVotes,
  listPolls,
  type Poll,
  type PollResults,
} from '@belfry/core/polls/api';
import { alreadyVoted, pollStatus, requireValidVote, resultsOf } from '@belfry/core/polls/rules';
import type { Content } from './content';
import { byId, pageOf, route, type Route } from './route';

interface Vote {
  pollId: string;
  deviceId: string;
  optionIds: string[];
}

export function pollRoutes({ polls }: Content): Route[] {
  const votes: Vote[] = [];
  const opened = (now: Date): Poll[] => polls.filter((poll) => pollStatus(poll, now) !== 'planned');
  const voteOf = ({ id }: Poll, deviceId: string | null): Vote | undefined =>
    votes.find((vote) => vote.pollId === id && vote.deviceId === deviceId);
  const tally = ({ id, options }: Poll): PollResults =>
    resultsOf({
      voters: votes.filter(({ pollId }) => pollId === id).length,
      options: options.map((option) => ({
        ...option,
        count: votes.filter(({ optionIds }) => optionIds.includes(option.id)).length,
      })),
    });

  return [
    route(listPolls, ({ query, now }) => pageOf(opened(now), query)),
    route(listMyVotes, ({ deviceId, now }) =>
      pageOf(
        polls
          .filter((poll) => pollStatus(poll, now) === 'open')
          .flatMap((poll) => voteOf(poll, deviceId) ?? []),
      ),
    ),
    route(getPoll, ({ params, deviceId, now }) => {
      const poll = byId(opened(now), params.id);
      const vote = voteOf(poll, deviceId);
      const results = vote || pollStatus(poll, now) === 'closed' ? tally(poll) : null;
      return { ...poll, myOptionIds: vote?.optionIds ?? null, results };
    }),
    route(castVote, ({ params, body, deviceId, now }) => {
      const poll = byId(polls, params.id);
      requireValidVote(poll, body.optionIds, now);
      if (voteOf(poll, deviceId)) throw alreadyVoted();
      votes.push({ pollId: poll.id, deviceId, ...body });
      return tally(poll);
    }),
  ];
}
