import { exportList, importFile } from '@belfry/core/imports/staffApi';
import { listRotas, listZones } from '@belfry/core/rotas/api';
import { staffChanges, staffRotas, staffZones } from '@belfry/core/rotas/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { afterEach, expect, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

const params = { feature: 'waste' };
const add = (town, resource, body) => town.staff.call(resource.create, { params, body });
const refusedFields = async (town, resource, body) =>
  Object.keys((await town.staff.attempt(resource.create, { params, body })).body.error.fields);

async function daysByName(town, query) {
  const { items } = await town.guest().call(listRotas, { params, query });
  return Object.fromEntries(items.map(({ name, days }) => [name, days]));
}

function bring(town, name, ...events) {
  const blocks = events.flatMap(([summary, day, ...more]) => [
    ...['BEGIN:VEVENT', `UID:${summary}${day}`, `SUMMARY:${summary}`, `DTSTART;VALUE=DATE:${day}`],
    ...[...more, 'END:VEVENT'],
  ]);
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', `X-WR-CALNAME:${name}`, ...blocks, 'END:VCALENDAR'];
  return town.staff.call(importFile, {
    params: { featureKey: 'waste' },
    file: new File([lines.join('\r\n')], 'bins.ics'),
  });
}

test("a zone has its own bins and the whole town's, and a change to one bin overrules a change to all", async ({
  town,
}) => {
  await town.setFeature('waste', 'on');
  const north = await add(town, staffZones, { name: 'North' });
  const south = await add(town, staffZones, { name: 'South' });
  const saturdays = { repeats: 'weekly', weekdays: [6] };
  await add(town, staffRotas, { name: 'Yellow', zoneId: north.id, ...saturdays });
  await add(town, staffRotas, { name: 'Green', zoneId: south.id, ...saturdays });
  const bulky = await add(town, staffRotas, { name: 'Bulky', ...saturdays });
  await add(town, staffChanges, { day: '2027-05-01', rotaId: bulky.id });
  await add(town, staffChanges, { day: '2027-05-01', movedTo: '2027-05-03' });

  const week = { from: '2027-05-01', to: '2027-05-08' };
  expect(await daysByName(town, { ...week, zoneId: north.id })).toEqual({
    Yellow: ['2027-05-03', '2027-05-08'],
    Bulky: ['2027-05-08'],
  });
  expect(await daysByName(town, { ...week, from: '2027-05-02', zoneId: north.id })).toEqual({
    Yellow: ['2027-05-03', '2027-05-08'],
    Bulky: ['2027-05-08'],
  });
  expect((await daysByName(town, { from: '2199-12-25' })).Bulky).toEqual(['2199-12-28']);

  expect(await refusedFields(town, staffChanges, { day: '2027-05-01' })).toEqual(['day']);
  expect(await refusedFields(town, staffChanges, { day: '2027-05-02', rotaId: bulky.id })).toEqual(['day']);
  expect(await refusedFields(town, staffChanges, { day: '2027-05-10', movedTo: '2027-05-08' })).toEqual([
    'day',
  ]);
  expect(await refusedFields(town, staffZones, { name: 'North' })).toEqual(['name']);
  expect(await refusedFields(town, staffRotas, { name: 'Glass', repeats: 'cycle', weekdays: [1] })).toEqual([
    'firstDay',
  ]);
  expect(
    (await town.guest().attempt(listRotas, { params, query: { ...week, to: '2030-01-01' } })).status,
  ).toBe(400);

  await town.staff.call(staffZones.remove, { params: { ...params, id: south.id } });
  expect(Object.keys(await daysByName(town, week))).toEqual(['Bulky', 'Yellow']);

  // Half past midnight on Monday in Paris: Sunday's night is still running, and Saturday's is over.
  await add(town, staffRotas, { name: 'Nightly', repeats: 'weekly', weekdays: [6, 7] });
  await town.setTime('2027-05-09T22:30Z');
  expect((await daysByName(town, {})).Nightly[0]).toBe('2027-05-09');
});

test.for(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a calendar gives the same days on a server in %s',
  async (zone, { town }) => {
    vi.stubEnv('TZ', zone);
    await town.setFeature('waste', 'on');
    await bring(
      town,
      'Centre',
      ['Bac jaune', '20201203', 'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=TH', 'EXDATE;VALUE=DATE:20201217'],
      ['Encombrants', '20201127', 'RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=4FR'],
    );
    expect(await daysByName(town, { from: '2020-11-01', to: '2021-01-25' })).toEqual({
      'Bac jaune': ['2020-12-03', '2020-12-31', '2021-01-14'],
      Encombrants: ['2020-11-27', '2021-01-22'],
    });
  },
);

test('a corrected calendar replaces its own dates, and keeps the names and moved days that staff set', async ({
  town,
}) => {
  await town.setFeature('waste', 'on');
  const on = (...days) => days.map((day) => ['Bac jaune', day]);
  const { notes } = await bring(town, 'Secteur A', ...on('20241230'));
  expect(notes).toEqual([expect.stringContaining('no date still to come')]);
  await bring(town, 'Secteur A', ...on('20250106', '20250113', '20250120'));
  const [zone] = (await town.guest().call(listZones, { params })).items;
  const [rota] = (await town.staff.call(staffRotas.list, { params })).items;
  expect(rota).toMatchObject({ colour: 'yellow', zoneName: 'Secteur A' });
  await town.staff.call(staffZones.update, {
    params: { ...params, id: zone.id },
    body: { name: 'Old Town' },
  });
  await town.staff.call(staffRotas.update, {
    params: { ...params, id: rota.id },
    body: { ...rota, name: 'Packaging' },
  });
  await add(town, staffChanges, { day: '2025-01-20', movedTo: '2025-01-21' });

  expect(await bring(town, 'Secteur A', ...on('20250106', '20250114', '20250120'))).toMatchObject({
    created: 1,
    updated: 2,
  });
  expect((await bring(town, 'Secteur B', ...on('20250107'))).created).toBe(1);

  const { body } = await town.staff.attempt(exportList, { params: { featureKey: 'waste' } });
  expect(body.toString().trim().split('\r\n')).toEqual([
    'Date,Bin,Zone,Note',
    '2024-12-30,Packaging,Old Town,',
    '2025-01-06,Packaging,Old Town,',
    '2025-01-07,Bac jaune,Secteur B,',
    '2025-01-14,Packaging,Old Town,',
    '2025-01-21,Packaging,Old Town,',
  ]);
});
