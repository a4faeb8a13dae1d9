import { exportList } from '@belfry/core/imports/staffApi';
import { listNotices } from '@belfry/core/notices/api';
import { staffNotices } from '@belfry/core/notices/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const dates = { startsOn: '2030-06-10', endsOn: '2030-06-12' };
const drafts = {
  roadworks: { ...dates, title: 'Water main', place: 'Rue Haute', attributes: { effect: 'closed' } },
  jobs: { ...dates, title: 'Gardener', attributes: { contract: 'seasonal', howToApply: 'Write to us' } },
};
const publish = (town, feature, fields) =>
  town.staff.attempt(staffNotices.create, { params: { feature }, body: { ...drafts[feature], ...fields } });

test('a notice lasts to midnight in the town, and only roadworks show ahead of their start', async ({
  town,
}) => {
  for (const feature of Object.keys(drafts)) {
    await town.setFeature(feature, 'on');
    await publish(town, feature);
  }
  async function shownAt(instant) {
    await town.setTime(instant);
    const lists = await Promise.all(
      Object.keys(drafts).map((feature) => town.guest().call(listNotices, { params: { feature } })),
    );
    return lists.flatMap(({ items }) => items.map(({ title }) => title));
  }
  expect(await shownAt('2030-06-09T21:58:00Z')).toEqual(['Water main']);
  expect(await shownAt('2030-06-12T21:58:00Z')).toEqual(['Water main', 'Gardener']);
  expect(await shownAt('2030-06-12T22:00:00Z')).toEqual([]);
  expect((await town.staff.call(staffNotices.list, { params: { feature: 'jobs' } })).items).toHaveLength(1);
});

test('a notice is held to its feature’s manifest, and exported under its names', async ({ town }) => {
  const refused = async (fields) => Object.keys((await publish(town, 'roadworks', fields)).body.error.fields);
  expect(await refused({ attributes: {} })).toEqual(['attributes.effect']);
  expect(await refused({ endsOn: '2030-06-09' })).toEqual(['endsOn']);
  expect(await refused({ link: 'javascript:alert(1)' })).toEqual(['link']);

  const { id } = (await publish(town, 'roadworks')).body;
  expect((await town.staff.attempt(staffNotices.remove, { params: { feature: 'jobs', id } })).status).toBe(
    404,
  );
  const { body } = await town.staff.attempt(exportList, { params: { featureKey: 'roadworks' } });
  expect(String(body).trim().split('\r\n')).toEqual([
    'Title,Street,First day,Last day,Effect on traffic,Diversion,Description,Latitude,Longitude',
    'Water main,Rue Haute,2030-06-10,2030-06-12,Road closed,,,,',
  ]);
});

test('roadworks send their alert once, and only when residents can see them', async ({ town }) => {
  await town.setTime('2030-06-08T10:00:00Z');
  expect((await publish(town, 'roadworks', { sendAlert: true })).body.error.fields).toHaveProperty(
    'sendAlert',
  );
  expect(await town.db.run(`select from notices`)).toBe(0);

  await town.setFeature('roadworks', 'on');
  await publish(town, 'roadworks');
  const { id } = (await publish(town, 'roadworks', { sendAlert: true })).body;
  await town.staff.call(staffNotices.update, {
    params: { feature: 'roadworks', id },
    body: { ...drafts.roadworks, sendAlert: true },
  });
  expect(await town.db.rows(`select topic, title, body, link from alerts`)).toEqual([
    {
      topic: 'roadworks',
      title: 'Water main',
      body: 'Rue Haute · 10 Jun to 12 Jun · Road closed',
      link: `/roadworks/${id}`,
    },
  ]);
});
