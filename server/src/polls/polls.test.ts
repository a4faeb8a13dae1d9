import { castVote, getPoll, listMyVotes, listPolls } from '@belfry/core/polls/api';
import { staffPolls } from '@belfry/core/polls/staffApi';
import { eraseMyData } from '@belfry/core/privacy/api';
import { after, DAY } from '@belfry/core/time/days';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const inDays = (days) => after(new Date(), days * DAY).toISOString();

const createPoll = (town, opensAt = inDays(-1)) =>
  town.staff.call(staffPolls.create, {
    body: {
      question: 'What should the park have?',
      options: [{ label: 'Swings' }, { label: 'Gardens' }, { label: 'A pond' }],
      maxChoices: 2,
      opensAt,
      closesAt: inDays(5),
    },
  });

const vote = (device, poll, ...positions) =>
  device.attempt(castVote, {
    params: poll,
    body: { optionIds: positions.map((index) => poll.options[index].id) },
  });

test('a device votes once however fast it taps, and sees the results only afterwards', async ({ town }) => {
  const poll = await createPoll(town);
  const [eager, other] = [town.guest(), town.guest()];
  const replies = await Promise.all(Array.from({ length: 8 }, () => vote(eager, poll, 0, 1)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(replies.filter(({ body }) => body.error?.code === 'already_voted')).toHaveLength(7);
  expect((await eager.call(listMyVotes)).items).toEqual([{ pollId: poll.id }]);

  const { results, ...shownToAll } = poll;
  expect((await other.call(listPolls)).items).toEqual([shownToAll]);
  expect(await other.call(getPoll, { params: poll })).toEqual({
    ...shownToAll,
    myOptionIds: null,
    results: null,
  });
  for (const positions of [[], [0, 0], [0, 1, 2]])
    expect((await vote(other, poll, ...positions)).status).toBe(400);
  expect((await vote(other, poll, 0)).body).toMatchObject({
    voters: 2,
    options: [
      { label: 'Swings', count: 2, percent: 100 },
      { label: 'Gardens', count: 1, percent: 50 },
      { label: 'A pond', count: 0, percent: 0 },
    ],
  });
});

test('options change until someone has voted; after that, only the question and the dates do', async ({
  town,
}) => {
  const draft = await createPoll(town);
  const edit = (poll, changes) =>
    town.staff.attempt(staffPolls.update, { params: poll, body: { ...poll, ...changes } });
  const { body: poll } = await edit(draft, { options: [{ label: 'Yes' }, { label: 'No' }] });
  expect((await vote(town.guest(), draft, 0)).status).toBe(400);
  await vote(town.guest(), poll, 0);

  expect((await edit(poll, { options: poll.options.toReversed() })).body.error.code).toBe('poll_has_votes');
  expect((await edit(poll, { maxChoices: 1 })).status).toBe(409);
  expect((await edit(poll, { question: 'Agreed?', closesAt: inDays(9) })).body).toMatchObject({
    question: 'Agreed?',
    options: poll.options,
    results: { voters: 1 },
  });
});

test('a poll takes votes only while open; erasing takes a vote back until it closes', async ({ town }) => {
  const poll = await createPoll(town, inDays(1));
  const [early, late] = [town.guest(), town.guest()];
  expect((await early.call(listPolls)).items).toEqual([]);
  expect((await early.attempt(getPoll, { params: poll })).status).toBe(404);
  expect((await vote(early, poll, 0)).body.error.code).toBe('poll_closed');

  await town.setTime(poll.opensAt);
  await Promise.all([vote(early, poll, 0), vote(late, poll, 1)]);
  await early.call(eraseMyData);
  await town.setTime(poll.closesAt);
  await late.call(eraseMyData);
  expect((await vote(town.guest(), poll, 0)).body.error.code).toBe('poll_closed');
  expect(await late.call(getPoll, { params: poll })).toMatchObject({
    myOptionIds: null,
    results: { voters: 1, options: [{ count: 0 }, { count: 1 }, { count: 0 }] },
  });
});

test('minted device ids get 120 votes an hour from one network', async ({ town }) => {
  const poll = await createPoll(town);
  const replies = await Promise.all(Array.from({ length: 122 }, () => vote(town.guest(), poll, 2)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(2);
  expect((await town.staff.call(staffPolls.find, { params: poll })).results.options[2].count).toBe(120);
});
