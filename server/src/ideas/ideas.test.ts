import {
  deleteMyIdea,
  listIdeas,
  listMyIdeas,
  listMySupports,
  proposeIdea,
  supportIdea,
  withdrawSupport,
} from '@belfry/core/ideas/api';
import { listProposals, reviewIdea } from '@belfry/core/ideas/staffApi';
import { after, DAY } from '@belfry/core/time/days';
import { eraseMyData } from '@belfry/core/privacy/api';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const propose = (device, title) =>
  device.call(proposeIdea, { body: { title, body: 'It would help everyone.' } });

test('an idea is seen by its author alone until staff publish it, and the author hears of each change once', async ({
  town,
}) => {
  await town.setFeature('ideas', 'on');
  const [author, other] = [town.guest(), town.guest()];
  const [benches, insult] = [await propose(author, 'More benches'), await propose(author, 'My neighbour')];
  expect((await other.call(listIdeas)).items).toEqual([]);
  expect((await other.call(listMyIdeas)).items).toEqual([]);
  for (const endpoint of [supportIdea, deleteMyIdea])
    expect((await other.attempt(endpoint, { params: benches })).status).toBe(404);

  for (const answer of ['', 'Six go in this spring.', 'Six go in this spring.'])
    await town.staff.call(reviewIdea, { params: benches, body: { status: 'published', answer } });
  expect(
    (await town.staff.attempt(reviewIdea, { params: insult, body: { status: 'rejected' } })).status,
  ).toBe(400);
  await town.staff.call(reviewIdea, {
    params: insult,
    body: { status: 'rejected', answer: 'It names a person.' },
  });
  expect((await other.call(listIdeas)).items).toMatchObject([
    { title: 'More benches', answer: 'Six go in this spring.' },
  ]);
  expect((await author.call(listMyIdeas)).items.map(({ status }) => status)).toEqual([
    'rejected',
    'published',
  ]);
  const told = await town.db.rows(`select title from notifications order by created_at`);
  expect(told.map(({ title }) => title.en)).toEqual([
    'Your idea is published',
    'The town has answered your idea',
    'Your idea was not published',
  ]);

  await propose(author, 'Never reviewed');
  await town.setTime(after(new Date(), 740 * DAY));
  await town.runJob('delete-unpublished-ideas');
  expect((await town.staff.call(listProposals)).items).toMatchObject([benches]);
});

test('a device supports an idea once however it taps, and erasing it takes back its supports and ideas', async ({
  town,
}) => {
  await town.setFeature('ideas', 'on');
  const [eager, calm] = [town.guest(), town.guest()];
  const [benches, trees] = [await propose(calm, 'More benches'), await propose(eager, 'More trees')];
  for (const params of [benches, trees])
    await town.staff.call(reviewIdea, { params, body: { status: 'published' } });
  const ranking = async (order) =>
    (await calm.call(listIdeas, { query: { order } })).items.map(
      (idea) => `${idea.title} ${idea.supportCount}`,
    );

  await Promise.all(
    [eager, eager, eager, calm].map((device) => device.call(supportIdea, { params: benches })),
  );
  expect(await ranking('popular')).toEqual(['More benches 2', 'More trees 0']);
  expect((await eager.call(listMySupports)).items).toEqual([benches]);
  await Promise.all([calm, calm].map((device) => device.call(withdrawSupport, { params: benches })));
  expect(await ranking('latest')).toEqual(['More trees 0', 'More benches 1']);

  await eager.call(eraseMyData);
  expect(await ranking('popular')).toEqual(['More benches 0']);
});
