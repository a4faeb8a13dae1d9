import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addDays, clockTimeOf, dayOf, daysBetween, instantAt, weekdayOf } from './days';
import { formatsFor } from './formats';

const days = fc.integer({ min: 0, max: 4000 }).map((count) => addDays('2020-01-01', count));
const zones = fc.constantFrom('Europe/Paris', 'America/Martinique', 'Pacific/Auckland', 'Asia/Kathmandu');

test("a day and a time on the town's clocks come back as they went in", () => {
  fc.assert(
    fc.property(days, fc.constantFrom('00:00', '08:41', '23:59'), zones, (day, time, zone) => {
      const instant = instantAt(day, time, zone);
      expect([dayOf(instant, zone), clockTimeOf(instant, zone)]).toEqual([day, time]);
    }),
  );
});

test('adding days moves the date and the weekday by as many', () => {
  fc.assert(
    fc.property(days, fc.nat(800), (day, count) => {
      expect(daysBetween(day, addDays(day, count))).toBe(count);
      expect(weekdayOf(addDays(day, count))).toBe(((weekdayOf(day) - 1 + count) % 7) + 1);
    }),
  );
});

test('noon moves by an hour of UTC across a clock change', () => {
  expect(instantAt('2027-03-27', '12:00', 'Europe/Paris').toISOString()).toBe('2027-03-27T11:00:00.000Z');
  expect(instantAt('2027-03-28', '12:00', 'Europe/Paris').toISOString()).toBe('2027-03-28T10:00:00.000Z');
});

test("a moment is written in the town's zone, and a day in none", () => {
  expect(formatsFor('fr', 'Europe/Paris').dateTime('2027-01-03T23:30:00Z')).toBe('4 janv., 00:30');
  expect(['2031-05-01', '2031-05-21'].map((day) => formatsFor('fr', 'UTC').day(day, 'full'))).toEqual([
    'jeudi 1er mai 2031',
    'mercredi 21 mai 2031',
  ]);
  expect(formatsFor('en', 'America/Martinique').day('2027-01-04')).toBe('4 January 2027');
});

test("the hour after midnight is 00, although Android's Intl counts hours from 1 to 24", () => {
  const { DateTimeFormat } = Intl;
  const android = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, { ...options, hourCycle: 'h24' });
  });
  onTestFinished(() => android.mockRestore());
  expect(formatsFor('en', 'Indian/Mayotte').time('2027-01-03T21:30:00Z')).toBe('00:30');
});
