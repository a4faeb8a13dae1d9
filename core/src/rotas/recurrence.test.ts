import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, daysBetween, weekdayOf } from '../time/days';
import { calendarOf, fallsOn, repeatKinds, weekNumberOf } from './recurrence';

afterEach(() => vi.unstubAllEnvs());

const rule = (given) => ({
  weekdays: [],
  everyWeeks: 2,
  monthWeeks: [],
  firstDay: null,
  lastDay: null,
  dates: [],
  ...given,
});
const daysOf = (given, from, to, changes = []) => calendarOf(rule(given), changes, from, to).days;

const anyDay = fc.nat(5000).map((offset) => addDays('2020-01-01', offset));
const anyRule = fc.record({
  repeats: fc.constantFrom(...repeatKinds),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  everyWeeks: fc.integer({ min: 2, max: 5 }),
  monthWeeks: fc.subarray([1, 2, 3, 4, -1], { minLength: 1 }),
  firstDay: fc.constant('2020-01-03'),
  lastDay: fc.option(anyDay),
  dates: fc.array(anyDay),
});

test('week numbers are those of the ISO calendar around a new year', () => {
  const days = ['2024-12-29', '2024-12-30', '2026-12-28', '2027-01-03', '2027-01-04', '2028-01-02'];
  expect(days.map(weekNumberOf)).toEqual([52, 1, 53, 53, 1, 52]);
});

test('week 53 and week 1 are both odd, while a fortnight keeps its step', () => {
  const around = (given) => daysOf({ weekdays: [2], ...given }, '2026-12-14', '2027-01-17');
  expect(around({ repeats: 'oddWeeks' })).toEqual(['2026-12-15', '2026-12-29', '2027-01-05']);
  expect(around({ repeats: 'evenWeeks' })).toEqual(['2026-12-22', '2027-01-12']);
  expect(around({ repeats: 'cycle', firstDay: '2026-12-01' })).toEqual([
    '2026-12-15',
    '2026-12-29',
    '2027-01-12',
  ]);
});

test('a cycle starts on its first day and never slips', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 2, max: 6 }), (firstDay, everyWeeks) => {
      const given = { repeats: 'cycle', firstDay, everyWeeks, weekdays: [weekdayOf(firstDay)] };
      const days = daysOf(given, addDays(firstDay, -50), addDays(firstDay, 30 * 7 * everyWeeks));
      expect(days.map((day) => daysBetween(firstDay, day))).toEqual(
        Array.from({ length: 31 }, (_, turn) => turn * 7 * everyWeeks),
      );
    }),
  );
});

test('the nth weekday is the one found by counting through the month', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom(1, 2, 3, 4, -1), (day, nth) => {
      const first = `${day.slice(0, 8)}01`;
      const month = Array.from({ length: 31 }, (_, offset) => addDays(first, offset)).filter((other) =>
        other.startsWith(day.slice(0, 8)),
      );
      const counted = month.filter((other) => weekdayOf(other) === weekdayOf(day)).at(nth > 0 ? nth - 1 : -1);
      const given = { repeats: 'monthly', monthWeeks: [nth], weekdays: [weekdayOf(day)] };
      expect(daysOf(given, first, month.at(-1))).toEqual([counted]);
    }),
  );
});

test("a calendar has every day on which its rule falls, whatever the machine's time zone", () => {
  const anyZone = fc.constantFrom(
    'America/Santiago',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Europe/Paris',
  );
  fc.assert(
    fc.property(anyRule, anyDay, anyZone, (given, from, zone) => {
      vi.stubEnv('TZ', 'UTC');
      const every = Array.from({ length: 200 }, (_, offset) => addDays(from, offset));
      const expected = every.filter((day) => fallsOn(given, day));
      vi.stubEnv('TZ', zone);
      expect(daysOf(given, from, every.at(-1))).toEqual(expected);
    }),
  );
});

test('a moved day leaves its place, even from outside the period asked for, and moves only once', () => {
  const changes = [
    { day: '2027-04-30', movedTo: '2027-05-02' },
    { day: '2027-05-07', movedTo: '2027-05-08' },
    { day: '2027-05-08', movedTo: '2027-05-10' },
    { day: '2027-05-14', movedTo: null },
  ];
  const days = daysOf({ repeats: 'weekly', weekdays: [5] }, '2027-05-01', '2027-05-21', changes);
  expect(days).toEqual(['2027-05-02', '2027-05-08', '2027-05-21']);
});
