import { listEvents, lookUpEvents } from '@belfry/core/events/api';
import { staffEvents } from '@belfry/core/events/staffApi';
import { exportList, importFile } from '@belfry/core/imports/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const titlesOf = ({ items }) => items.map(({ title }) => title);

test('a month is the town’s, and a lookup leaves out events that are deleted or past', async ({ town }) => {
  const resident = town.guest();
  const add = async (title, start, end) => {
    const body = { title, startsAt: `2030-${start}:00+02:00`, endsAt: `2030-${end}:00+02:00` };
    return (await town.staff.attempt(staffEvents.create, { body })).body;
  };
  const events = [
    await add('Until midnight', '05-31T20:00', '06-01T00:00'),
    await add('Across', '05-30T10:00', '06-02T18:00'),
    await add('Small hours', '06-01T00:30', '06-01T01:30'),
    await add('Cancelled', '07-01T00:00', '07-01T12:00'),
  ];
  expect((await add('Backwards', '06-02T10:00', '06-01T10:00')).error.fields).toEqual({
    endsAt: 'The end cannot be before the start.',
  });
  expect(titlesOf(await resident.call(listEvents, { query: { month: '2030-05' } }))).toEqual([
    'Across',
    'Until midnight',
  ]);
  expect(titlesOf(await resident.call(listEvents, { query: { month: '2030-06' } }))).toEqual([
    'Across',
    'Small hours',
  ]);

  await town.setTime('2030-05-31T21:00:00+02:00');
  await town.staff.call(staffEvents.remove, { params: events[3] });
  const ids = events.map(({ id }) => id).join();
  expect(titlesOf(await resident.call(lookUpEvents, { query: { ids } }))).toEqual(['Small hours']);
});

test('staff page through what is to come, then back through the past', async ({ town }) => {
  await town.setTime('2030-06-03T12:00:00Z');
  for (const title of ['1', '2', '3', '4', '5']) {
    const startsAt = `2030-06-0${title}T10:00:00Z`;
    await town.staff.call(staffEvents.create, { body: { title, startsAt, endsAt: startsAt } });
  }
  async function titlesFrom(limit, cursor) {
    const page = await town.staff.call(staffEvents.list, { query: { limit, cursor } });
    return titlesOf(page).join('') + (page.nextCursor ? await titlesFrom(limit, page.nextCursor) : '');
  }
  for (const limit of [1, 2, 3, 30]) expect(await titlesFrom(limit)).toBe('45321');
});

const calendar = (concertDay) =>
  [
    'BEGIN:VCALENDAR',
    ...[
      `UID:concert\nSUMMARY:=Concert\nDTSTART:203003${concertDay}T200000\nDURATION:PT2H\nLOCATION:Église\nCATEGORIES:Culture`,
      'UID:stories\nSUMMARY:Stories\nDTSTART;TZID=Europe/Paris:20300327T163000\nDURATION:PT1H\nRRULE:FREQ=WEEKLY;COUNT=2',
      'UID:fair\nSUMMARY:Fair\nDTSTART;VALUE=DATE:20300501',
      'UID:nameless\nDTSTART:20300502T100000Z',
    ].map((event) => `BEGIN:VEVENT\n${event}\nEND:VEVENT`),
    'END:VCALENDAR',
  ].join('\n');

test('a calendar imported again moves its events and doubles none; the export is on the town’s clocks', async ({
  town,
}) => {
  await town.setTime('2030-01-01T00:00:00Z');
  const params = { featureKey: 'events' };
  const upload = (text) => town.staff.call(importFile, { params, file: new File([text], 'town.ics') });
  const ids = async () => (await town.guest().call(listEvents)).items.map(({ id }) => id);
  expect(await upload(calendar(10))).toMatchObject({
    created: 4,
    problems: [{ line: 22, message: 'It has no title.' }],
  });
  const before = await ids();
  expect(await upload(calendar(11))).toMatchObject({ created: 0, updated: 4 });
  expect(await ids()).toEqual(before);

  expect(
    String(await town.staff.call(exportList, { params }))
      .trim()
      .split('\r\n'),
  ).toEqual([
    'Title,Start,End,Place,Category,Description,Latitude,Longitude',
    "'=Concert,2030-03-11 20:00,2030-03-11 22:00,Église,Culture,,,",
    'Stories,2030-03-27 16:30,2030-03-27 17:30,,,,,',
    'Stories,2030-04-03 16:30,2030-04-03 17:30,,,,,',
    'Fair,2030-05-01 00:00,2030-05-02 00:00,,,,,',
  ]);
});
