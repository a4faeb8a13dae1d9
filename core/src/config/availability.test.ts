import { expect, test } from 'vitest';
import { config, toFeatureConfig } from './api';
import { availabilityOf, stateAt } from './availability';
import { resolveSettings } from './featureSetting';
import { nextOpening, unscheduled } from './schedule';

const now = new Date('2027-03-01T10:00Z');

test.each([
  ['off', 'off', 'off'],
  ['preview', 'off', 'preview'],
  ['on', 'on', 'on'],
  ['paused', 'paused', 'paused'],
])('%s is %s for guests and parents, and %s for staff', (state, forResidents, forStaff) => {
  const feature = { schedule: unscheduled(state), sinceAppVersion: '1.0.0' };
  expect([null, 'parent', 'staff'].map((role) => availabilityOf(feature, { now, role }))).toEqual([
    forResidents,
    forResidents,
    forStaff,
  ]);
});

test.each([
  ['on', '1.9.3', 'outdated'],
  ['on', '1.10.0', 'on'],
  ['on', '2.0', 'on'],
  ['on', null, 'on'],
  ['off', '1.9.3', 'off'],
])('a feature of version 1.10.0 that is %s is, to app %s, %s', (state, appVersion, expected) => {
  const feature = { schedule: unscheduled(state), sinceAppVersion: '1.10.0' };
  expect(availabilityOf(feature, { now, role: null, appVersion })).toBe(expected);
});

test('a state applies from its start, and ends as off or, after a pause, as on', () => {
  const dates = { startsAt: '2027-06-01T07:00:00.000Z', endsAt: '2027-09-01T07:00:00.000Z' };
  const moments = ['2027-06-01T06:59:59.999Z', dates.startsAt, '2027-09-01T06:59:59.999Z', dates.endsAt];
  const statesOf = (schedule) => moments.map((moment) => stateAt(schedule, new Date(moment)));
  const season = { ...dates, stateBefore: 'preview', state: 'on' };
  const pause = { ...dates, stateBefore: 'on', state: 'paused' };
  expect(statesOf(season)).toEqual(['preview', 'on', 'on', 'off']);
  expect(statesOf(pause)).toEqual(['on', 'paused', 'paused', 'on']);
  expect([nextOpening(season, now), nextOpening(pause, now)]).toEqual([dates.startsAt, dates.endsAt]);
});

test('what a newer server adds is ignored, and an answer with nothing readable is refused', () => {
  const [news, events, townInfo] = resolveSettings({}).map((setting) => toFeatureConfig(setting, now, 'en'));
  const unknown = [
    { ...news, key: 'drones' },
    { ...events, state: 'archived' },
    { ...news, key: 'link-odd', url: 'javascript:alert(1)' },
    { key: 'polls' },
    null,
  ];
  expect(config.shape.features.parse([...unknown, { ...townInfo, badge: 3 }])).toEqual([townInfo]);
  expect(config.shape.features.safeParse(unknown).success).toBe(false);
});
