import { getWorkload } from '@belfry/core/config/staffApi';
import { listDefibrillators, reportFault } from '@belfry/core/defibrillators/api';
import { setDefibrillatorStatus, staffDefibrillators } from '@belfry/core/defibrillators/staffApi';
import { addColleague } from '@belfry/core/team/api';
import { test, townFor } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const library = { name: 'Library', lat: 43.61, lng: 3.88 };
const add = (town, name = library.name) =>
  town.staff.call(staffDefibrillators.create, { body: { ...library, name } });
const report = (device, params) =>
  device.attempt(reportFault, { params, body: { problem: 'battery', comment: 'It beeps' } });
const statusOf = async (town, { id }) =>
  (await town.guest().call(listDefibrillators)).items.find((item) => item.id === id).status;

test('a fault report sets the defibrillator to under_check until staff give their verdict', async ({
  town,
}) => {
  await town.staff.call(addColleague, {
    body: { email: 'noor@town.example', mailTopics: ['defibrillators'] },
  });
  await add(town, 'Arena');
  const params = await add(town);
  expect(await statusOf(town, params)).toBe('working');

  await report(town.guest(), params);
  await report(town.guest(), params);
  await town.staff.call(staffDefibrillators.update, { params, body: { ...library, status: 'working' } });
  expect(await statusOf(town, params)).toBe('under_check');
  expect((await town.staff.call(getWorkload)).waiting.defibrillators).toBe(1);
  expect(await town.mailsTo('noor@town.example')).toMatchObject([
    { subject: 'Defibrillator reported faulty: Library' },
  ]);
  const open = { problem: 'battery', comment: 'It beeps', handled: false };
  expect((await town.staff.call(staffDefibrillators.list)).items).toMatchObject([
    { name: 'Library', issues: [open, open] },
    { name: 'Arena', issues: [] },
  ]);

  const { issues } = await town.staff.call(setDefibrillatorStatus, {
    params,
    body: { status: 'out_of_order' },
  });
  expect(issues).toMatchObject([{ handled: true }, { handled: true }]);
  expect(await statusOf(town, params)).toBe('out_of_order');

  await town.setTime('2099-01-01T00:00:00Z');
  await town.runJob('delete-old-faults');
  expect((await town.staff.call(staffDefibrillators.find, { params })).issues).toEqual([]);
});

test('a device reports each defibrillator at most once in 24 hours, even with two taps at once', async ({
  town,
}) => {
  await town.setTime('2030-03-30T12:00:00Z');
  const [one, other, device] = [await add(town), await add(town, 'Arena'), town.guest()];
  const taps = await Promise.all([report(device, one), report(device, one)]);
  expect(taps.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await report(device, other)).status).toBe(200);

  await town.setTime('2030-03-31T11:58:00Z');
  expect((await report(device, one)).body.error.code).toBe('already_reported');
  await town.setTime('2030-03-31T12:02:00Z');
  expect((await report(device, one)).status).toBe(200);
});

test('minting device ids does not get one network past its limit on fault reports', async () => {
  const town = await townFor({ settings: { TRUSTED_PROXY_HOPS: '1' } });
  const params = await add(town);
  const from = async (address) => (await report(town.guest({ 'X-Forwarded-For': address }), params)).status;
  for (let count = 0; count < 20; count++) expect(await from('192.0.2.1')).toBe(200);
  expect(await from('192.0.2.1')).toBe(429);
  expect(await from('192.0.2.2')).toBe(200);
});
