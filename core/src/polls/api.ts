import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, pageQuery } from '../api/shapes';
import { id, idParams, instant } from '../validation/fields';

export const FEWEST_OPTIONS = 2;
export const MOST_OPTIONS = 20;

const option = z.object({ id, label: z.string() });

export const poll = z.object({
  id,
  question: z.string(),
  options: z.array(option),
  maxChoices: z.number(),
  opensAt: instant,
  closesAt: instant,
});
export type Poll = z.infer<typeof poll>;

export const pollResults = z.object({
  voters: z.number(),
  /** Each percentage is of voters, so together they may pass 100. */
  options: z.array(option.extend({ count: z.number(), percent: z.number() })),
});
export type PollResults = z.infer<typeof pollResults>;

const ballot = poll.extend({
  /** Null until this device has voted. */
  myOptionIds: z.array(id).nullable(),
  /** Null until this device has voted or the poll has closed. */
  results: pollResults.nullable(),
});
export type Ballot = z.infer<typeof ballot>;

export const listPolls = endpoint({
  method: 'get',
  path: '/polls',
  summary: 'The open polls, then the closed ones',
  access: 'public',
  feature: 'polls',
  query: pageQuery,
  response: page(poll),
});

export const listMyVotes = endpoint({
  method: 'get',
  path: '/votes',
  summary: 'The open polls in which this device has voted',
  access: 'device',
  feature: 'polls',
  ownItems: true,
  response: page(z.object({ pollId: id })),
});

export const getPoll = endpoint({
  method: 'get',
  path: '/polls/{id}',
  summary: "A poll, with this device's vote and the results that it may see",
  access: 'public',
  feature: 'polls',
  params: idParams,
  response: ballot,
});

export const castVote = endpoint({
  method: 'post',
  path: '/polls/{id}/votes',
  summary: 'Vote, once per device',
  access: 'device',
  feature: 'polls',
  params: idParams,
  body: z.object({ optionIds: z.array(id).max(MOST_OPTIONS) }),
  response: pollResults,
});
