import { getAlert, listCurrentAlerts } from '@belfry/core/alerts/api';
import { createAlert, getAlertReach, withdrawAlert } from '@belfry/core/alerts/staffApi';
import { getMe } from '@belfry/core/auth/api';
import {
  listUpdates,
  registerDevice,
  setDeviceTopics,
  topics,
  unregisterDevice,
} from '@belfry/core/notifications/api';
import { eraseMyData } from '@belfry/core/privacy/api';
import { after, HOUR } from '@belfry/core/time/days';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { createApp } from '../app';
import { openContext } from '../context';
import { notifyDevice } from './notify';

const storm = { topic: 'weather', title: 'Storm', body: 'Stay indoors.' };
const inHours = (hours) => after(new Date(), hours * HOUR).toISOString();

async function register(device, pushToken) {
  await device.call(registerDevice, { body: { pushToken, platform: 'ios', topics } });
  return device;
}

const updatesOf = async (device, query) =>
  (await device.call(listUpdates, { query })).items.map(({ title }) => title.en);

async function tell(town, pushToken, title) {
  const { id } = await town.db.one(`select id from devices where push_token = $1`, [pushToken]);
  const text = { en: title, fr: `${title} (fr)` };
  await notifyDevice(await openContext(town.runtime), id, {
    feature: 'reports',
    title: text,
    body: text,
    link: '/my-reports',
  });
  await town.jobsDone();
}

test('an alert is pushed only to the devices subscribed to its topic, once each', async ({ town }) => {
  await register(town.guest(), 'reinstalled');
  await register(town.guest(), 'reinstalled');
  const unsubscribed = await register(town.guest(), 'unsubscribed');
  await unsubscribed.call(setDeviceTopics, { body: { topics: ['events'] } });
  await (await register(town.guest(), 'refused')).call(unregisterDevice);
  expect(await town.staff.call(getAlertReach)).toEqual({
    pushConfigured: true,
    devices: { weather: 1, roadworks: 1, events: 2 },
  });

  const send = () => town.staff.call(createAlert, { body: storm, idempotencyKey: 'double-click' });
  const [{ id, sentBy }] = await Promise.all([send(), send()]);
  expect(sentBy).toBe((await town.staff.call(getMe)).id);
  await town.jobsDone();
  expect(town.push.sent).toMatchObject([
    { tokens: ['reinstalled'], note: { id, title: 'Storm', body: 'Stay indoors.', link: `/alerts/${id}` } },
  ]);
  expect(await updatesOf(unsubscribed, { muted: 'weather,roadworks' })).toEqual([]);
});

test('with no relay, staff are told so, and Updates still has the alert', async ({ town }) => {
  const app = createApp({ ...town.runtime, push: null });
  const { headers } = town.staff;
  expect(await (await app.request('/api/v1/staff/alerts/reach', { headers })).json()).toMatchObject({
    pushConfigured: false,
  });
  await app.request('/api/v1/staff/alerts', { method: 'POST', headers, body: JSON.stringify(storm) });
  expect(await updatesOf(town.guest())).toEqual(['Storm']);
});

test('Home shows an alert until its end, 24 hours by default, or until staff withdraw it', async ({
  town,
}) => {
  const resident = town.guest();
  const current = async () => (await resident.call(listCurrentAlerts)).items.map(({ title }) => title);
  const send = async (title, endsAt) =>
    (await town.staff.attempt(createAlert, { body: { ...storm, title, endsAt } })).body;
  expect((await send('Too late', inHours(-1))).error.fields).toHaveProperty('endsAt');
  await send('Heat', inHours(72));
  await send('Storm');
  const mistake = await send('Mistake');
  expect(await current()).toEqual(['Mistake', 'Storm', 'Heat']);

  await town.staff.call(withdrawAlert, { params: mistake });
  expect(await resident.call(getAlert, { params: mistake })).toMatchObject({ withdrawn: true });
  expect(await updatesOf(resident)).toEqual(['Storm', 'Heat']);
  await town.setTime(inHours(23.9));
  expect(await current()).toEqual(['Storm', 'Heat']);
  await town.setTime(inHours(24));
  expect(await current()).toEqual(['Heat']);

  await town.setTime(inHours(91 * 24));
  await town.runJob('forget-old-notifications');
  expect(await updatesOf(resident)).toEqual([]);
});

test('a notice reaches its own device alone, in its language, until that erases its data', async ({
  town,
}) => {
  const mine = await register(town.guest({ 'Accept-Language': 'fr' }), 'mine');
  const other = await register(town.guest(), 'other');
  await tell(town, 'mine', 'Resolved');
  expect(town.push.sent).toMatchObject([{ tokens: ['mine'], note: { title: 'Resolved (fr)' } }]);
  expect([await updatesOf(mine), await updatesOf(other)]).toEqual([['Resolved'], []]);

  await mine.call(eraseMyData);
  expect(await updatesOf(mine)).toEqual([]);
  expect(await town.db.rows(`select push_token from devices`)).toEqual([{ pushToken: 'other' }]);
});

test('push and Updates obey the feature’s state; on again, all is back and nobody is notified twice', async ({
  town,
}) => {
  const resident = await register(town.guest(), 'resident');
  await register(town.staff, 'clerk');
  await tell(town, 'resident', 'While on');
  await town.setFeature('reports', 'preview');
  await tell(town, 'clerk', 'For staff');
  await tell(town, 'resident', 'In preview');
  await town.setFeature('reports', 'off');
  await tell(town, 'resident', 'While off');
  expect(await updatesOf(resident)).toEqual([]);

  await town.setFeature('reports', 'on');
  await town.jobsDone();
  expect(await updatesOf(resident)).toEqual(['While off', 'In preview', 'While on']);
  expect(town.push.sent.map(({ note }) => note.title)).toEqual(['While on', 'For staff']);
});
