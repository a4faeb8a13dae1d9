import { featureKeys } from '@belfry/core/catalogue/catalogue';
import { countOpen, getConfig } from '@belfry/core/config/api';
import { settingIn } from '@belfry/core/config/featureSetting';
import * as api from '@belfry/core/config/staffApi';
import { test, townFor } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const revisionOf = async (staff) => (await staff.call(api.listFeatures)).revision;
const attempt = async (staff, changes, rest) =>
  staff.attempt(api.publishFeatures, { body: { revision: await revisionOf(staff), changes, ...rest } });
const publish = async (...given) => expect((await attempt(...given)).body).toHaveProperty('revision');
const seenBy = async (client, key) => settingIn((await client.call(getConfig)).features, key);
const pool = { key: 'link-pool', names: { en: 'Pool', fr: 'Piscine' }, url: 'https://pool.example/hours' };

test('a new town has the first eight features on, and is set up once it has a name', async () => {
  const town = await townFor({ setUp: false });
  const config = await town.guest({ 'Accept-Language': 'fr' }).call(getConfig);
  expect(config.town.setUp).toBe(false);
  expect(config.features.filter(({ enabled }) => enabled).map(({ key }) => key)).toEqual(
    featureKeys.slice(0, 8),
  );
  expect(config.features[0]).toMatchObject({
    key: 'news',
    label: 'Actualités',
    defaultOrder: 0,
    state: 'on',
  });
  expect((await town.staff.attempt(api.updateTown, { body: { timeZone: 'Mars/Olympus' } })).status).toBe(400);
  expect(await town.staff.call(api.updateTown, { body: { name: 'Aure' } })).toMatchObject({ setUp: true });

  const hall = { timeZone: 'Indian/Reunion', lat: -21.1, lng: 55.5, closedDays: ['2131-12-20'] };
  await town.staff.call(api.updateTown, { body: hall });
  for (const restore of [1, 0]) {
    await town.staff.call(api.restoreRevision, { body: { revision: await revisionOf(town.staff), restore } });
    expect((await town.guest().call(getConfig)).town).toMatchObject({ ...hall, name: 'Aure', setUp: true });
  }
});

test('new town details hold up only the changes that could overwrite them', async ({ town }) => {
  const revision = await revisionOf(town.staff);
  const statusOf = async (rest) =>
    (await attempt(town.staff, [{ key: 'waste', state: 'on' }], { revision, ...rest })).status;
  await town.staff.call(api.updateTown, { body: { name: 'Aure' } });
  await town.staff.call(api.updateTown, { body: { name: 'Aure' } });
  expect(await revisionOf(town.staff)).toBe(revision + 1);

  expect(await statusOf({ town: { name: 'Valmont' } })).toBe(409);
  expect(await statusOf({ revision: revision + 2 })).toBe(409);
  expect([await statusOf(), await statusOf()]).toEqual([200, 409]);
  expect((await town.guest().call(getConfig)).town.name).toBe('Aure');
});

test('one revision holds features, links, order and identity, and one step takes it back', async ({
  town,
}) => {
  const before = await town.guest().call(getConfig);
  const changes = [{ key: 'officials', names: { en: 'Council' }, options: { answerDays: 5 } }, pool];
  await publish(town.staff, changes, {
    order: ['polls', 'news'],
    town: { colour: '#7a1f3d', retentionMonths: 36 },
  });

  const { revision, town: identity, features } = await town.guest().call(getConfig);
  expect([revision, identity.colour]).toEqual([before.revision + 1, '#7A1F3D']);
  expect([features[0].key, features[7].key]).toEqual(['polls', 'news']);
  expect(features[6]).toMatchObject({ names: { en: 'Council', fr: 'Élus' }, options: { answerDays: 5 } });
  expect(features.at(-1)).toMatchObject({ ...pool, enabled: true });

  const noor = await town.signedIn('staff', 'noor@town.example');
  const restore = (seen) =>
    noor.attempt(api.restoreRevision, { body: { revision: seen, restore: before.revision } });
  expect([(await restore(revision - 1)).status, (await restore(revision)).status]).toEqual([409, 200]);
  expect(await town.guest().call(getConfig)).toEqual({
    revision: revision + 1,
    town: { ...before.town, retentionMonths: 36 },
    features: before.features,
  });

  const [restored, published] = (await town.staff.call(api.listRevisions)).items;
  expect(restored).toMatchObject({
    author: 'noor@town.example',
    restoredFrom: before.revision,
    restoring: [],
  });
  expect(restored.changed).toContainEqual({ key: pool.key, subject: 'Pool', details: ['link removed'] });
  expect(published.author).toBe('clerk@town.example');
  expect(published.changed.map(({ subject }) => subject)).toEqual(['Town', 'Officials', 'Pool', 'Home']);
});

test('of two who publish at once, one wins and the other keeps their draft', async ({ town }) => {
  const clerks = [town.staff, await town.signedIn('staff', 'noor@town.example')];
  const revision = await revisionOf(town.staff);
  const drafts = ['waste', 'markets'].map((key) => ({ revision, changes: [{ key, state: 'on' }] }));
  const byEach = (endpoint) =>
    Promise.all(clerks.map((clerk, index) => clerk.attempt(endpoint, { body: drafts[index] })));
  await byEach(api.saveDraft);
  const statuses = (await byEach(api.publishFeatures)).map(({ status }) => status);

  expect([...statuses].sort()).toEqual([200, 409]);
  for (const [index, clerk] of clerks.entries()) {
    const won = statuses[index] === 200;
    expect((await clerk.call(api.getDraft)).draft).toEqual(won ? null : drafts[index]);
    expect((await seenBy(town.guest(), drafts[index].changes[0].key)).enabled).toBe(won);
  }
});

test('a schedule takes effect with nobody there', async ({ town }) => {
  await town.setTime('2031-05-01T00:00Z');
  const dates = { startsAt: '2031-06-01T09:00:00+02:00', endsAt: '2031-09-01T09:00:00+02:00' };
  await publish(town.staff, [
    { key: 'parking', state: 'on', ...dates },
    { key: 'family', state: 'paused', pauseReason: 'Closed for the summer.', ...dates },
  ]);
  const open = (feature) => town.guest().attempt(countOpen, { params: { feature } });
  const statusesAt = async (time) => {
    await town.setTime(time);
    return [(await open('parking')).status, (await open('family')).status];
  };
  expect(await statusesAt('2031-06-01T06:58Z')).toEqual([404, 200]);
  expect(await statusesAt('2031-06-01T07:00Z')).toEqual([200, 423]);
  await publish(town.staff, [
    { key: 'parking', endsAt: '2031-10-01T07:00:00Z' },
    { key: 'family', state: 'off', startsAt: '2031-10-01T07:00:00Z' },
  ]);
  expect((await open('family')).body.error.message).toBe('This service is paused. Closed for the summer.');
  expect(await statusesAt('2031-09-01T07:00Z')).toEqual([200, 200]);
  expect(await statusesAt('2031-10-01T07:00Z')).toEqual([404, 404]);
});

test('an answer that is still cached is not given once its feature has ended', async ({ town }) => {
  await town.setTime('2031-05-01T00:00Z');
  await publish(town.staff, [{ key: 'news', state: 'on', endsAt: '2031-06-01T07:00:00.600Z' }]);
  const newsAt = (time) => town.setTime(time).then(() => town.guest().fetch('/api/v1/news'));
  await newsAt('2031-06-01T07:00:00.000Z');
  expect((await newsAt('2031-06-01T07:00:00.600Z')).body.error.code).toBe('feature_off');
});

test('residents cannot tell a staff preview from off, whoever asks first', async ({ town }) => {
  const { features } = await town.guest().call(getConfig);
  await publish(town.staff, [
    { key: 'parking', state: 'preview', names: { en: 'Paid parking' }, icon: 'cash-outline' },
    { ...pool, state: 'preview' },
  ]);
  const forStaff = await town.staff.attempt(getConfig);
  expect(forStaff.headers.get('cache-control')).toBe('no-store');
  expect((await town.guest().call(getConfig)).features).toEqual(features);
  expect(await seenBy(town.staff, 'parking')).toMatchObject({ state: 'preview', label: 'Paid parking' });
});

test('a bad change is refused by its field, and takes the good ones with it', async ({ town }) => {
  const [JUNE, JULY] = ['2131-06-01T07:00:00Z', '2131-07-01T07:00:00Z'];
  await publish(town.staff, [{ key: 'markets', state: 'on', startsAt: JULY }]);
  const badUrls = [
    'http://pool.example',
    'javascript:alert(1)',
    'mailto:a@b.example',
    'tel:pool',
    'https://',
    '',
  ];
  for (const [change, field] of [
    [{ key: 'settings', state: 'off' }, 'key'],
    [{ key: 'news', removed: true }, 'removed'],
    [{ key: 'news', names: { fr: ' ' } }, 'names.fr'],
    [{ key: 'news', url: pool.url }, 'url'],
    [{ key: 'news', state: 'off', endsAt: JULY }, 'endsAt'],
    [{ key: 'news', state: 'paused', startsAt: JULY, endsAt: JUNE }, 'endsAt'],
    [{ key: 'news', state: 'paused', pauseLink: 'http://town.example' }, 'pauseLink'],
    [{ key: 'markets', endsAt: JUNE }, 'endsAt'],
    [{ key: 'officials', options: { answerDays: 0 } }, 'options.answerDays'],
    [{ key: 'officials', options: { colour: 3 } }, 'options'],
    [{ key: pool.key, state: 'on' }, 'names.en'],
    [{ ...pool, state: 'paused' }, 'state'],
    ...badUrls.map((url) => [{ ...pool, url }, 'url']),
  ]) {
    const { body } = await attempt(town.staff, [{ key: 'waste', state: 'on' }, change]);
    expect(Object.keys(body.error?.fields ?? {}), JSON.stringify(change)).toContain(`changes.1.${field}`);
  }
  const tooMany = Array.from({ length: api.MOST_LINK_TILES + 1 }, (_, index) => ({
    ...pool,
    key: `link-${index}`,
  }));
  expect((await attempt(town.staff, tooMany)).body.error.message).toMatch(/at most 20 link tiles/);
  expect((await seenBy(town.guest(), 'waste')).enabled).toBe(false);

  await publish(town.staff, [{ ...pool, url: '01 99 00 12 34' }]);
  expect((await seenBy(town.guest(), pool.key)).url).toBe('tel:01-99-00-12-34');
});

test('opens are daily totals of the last 30 days, without staff and without who', async ({ town }) => {
  const openAt = async (time, client = town.guest()) => {
    await town.setTime(time);
    await client.call(countOpen, { params: { feature: 'news' } });
  };
  await openAt('2031-05-31T21:30Z');
  await openAt('2031-05-31T22:30Z');
  await openAt('2031-06-30T10:00Z');
  await openAt('2031-06-30T11:00Z');
  await openAt('2031-06-30T12:00Z', town.staff);

  const { items } = await town.staff.call(api.listInsights);
  expect([settingIn(items, 'news').opens, settingIn(items, 'events').opens]).toEqual([3, 0]);
  expect(await town.db.rows(`select * from feature_opens order by day`)).toEqual([
    { day: '2031-05-31', feature: 'news', opens: 1 },
    { day: '2031-06-01', feature: 'news', opens: 1 },
    { day: '2031-06-30', feature: 'news', opens: 2 },
  ]);
});

test('counts stop at a thousand, and say so', async ({ town }) => {
  const addIdeas = (count) =>
    town.db.run(
      `insert into ideas (device_id, title, body, created_at) select gen_random_uuid(), 'A bench', 'By the river', now()
       from generate_series(1, $1::int)`,
      [count],
    );
  const openWork = async () =>
    (await town.staff.call(api.listInsights)).items.find(({ key }) => key === 'ideas').openWork;
  await addIdeas(999);
  expect(await openWork()).toEqual(['Ideas waiting for review: 999']);
  await addIdeas(5);
  expect(await openWork()).toEqual(['Ideas waiting for review: 999+']);
});
