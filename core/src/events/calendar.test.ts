import fc from 'fast-check';
import { expect, test } from 'vitest';
import { after, dayOf, HOUR } from '../time/days';
import { entriesIn, monthOf, nextMonth, previousMonth, reminderTimeOf, tooLateToRemind } from './calendar';

test('an event shows once on each town day in which it is under way, and on no other', () => {
  const zones = fc.constantFrom('Europe/Paris', 'America/Martinique', 'Pacific/Auckland');
  const hours = fc.integer({ min: 1, max: 120 });
  fc.assert(
    fc.property(fc.nat(2 * 366 * 24), hours, zones, (firstHour, length, zone) => {
      const at = (hour) => after('2028-01-01T00:00:00Z', (firstHour + hour) * HOUR).toISOString();
      const days = [...new Set(Array.from({ length }, (_, hour) => dayOf(at(hour), zone)))];
      const month = monthOf(days[0]);
      const entries = [previousMonth(month), month, nextMonth(month)].flatMap((shown) =>
        entriesIn(shown, [{ startsAt: at(0), endsAt: at(length) }], zone),
      );
      expect(entries.map(({ day }) => day)).toEqual(days);
    }),
  );
});

test('an event with no length, at midnight, shows on its day', () => {
  const startsAt = '2030-05-01T00:00:00+02:00';
  expect(entriesIn('2030-05', [{ startsAt, endsAt: startsAt }], 'Europe/Paris')).toMatchObject([
    { day: '2030-05-01' },
  ]);
});

test.each([
  ['2030-03-31T10:00:00+02:00', '2030-03-30T09:00:00+01:00'],
  ['2030-10-27T10:00:00+01:00', '2030-10-26T11:00:00+02:00'],
])('across a clock change, the reminder for %s is at %s', (startsAt, expected) => {
  expect(reminderTimeOf({ startsAt })).toBe(Date.parse(expected));
});

test.each([
  ['2030-06-09T09:59:59Z', null],
  ['2030-06-09T10:00:00Z', 'soon'],
  ['2030-06-10T10:00:00Z', 'started'],
  ['2030-06-10T12:00:00Z', 'over'],
])('at %s, what stands in the way of a reminder is %s', (now, reason) => {
  const event = { startsAt: '2030-06-10T10:00:00Z', endsAt: '2030-06-10T12:00:00Z' };
  expect(tooLateToRemind(event, new Date(now))).toBe(reason);
});
