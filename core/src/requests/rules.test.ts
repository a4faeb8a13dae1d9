import fc from 'fast-check';
import { expect, test } from 'vitest';
import { after, HOUR } from '../time/days';
import { formatsFor } from '../time/formats';
import { nextStatuses, requestProblem, whenText } from './rules';

const now = new Date('2027-03-01T12:00:00Z');
const inHours = (hours) => after(now, hours * HOUR).toISOString();

test('a hall can be asked for from now to two years ahead, for up to 14 days, within its capacity', () => {
  const near = (...edges) =>
    fc.tuple(fc.constantFrom(...edges), fc.integer({ min: -2, max: 2 })).map(([edge, step]) => edge + step);
  fc.assert(
    fc.property(near(0, 731 * 24), near(0, 14 * 24), near(80), (start, length, attendees) => {
      const input = { startsAt: inHours(start), endsAt: inHours(start + length), attendees, otherTimes: [] };
      const wrong = [
        (start <= 0 || start > 17_544) && 'startsAt',
        (length <= 0 || length > 336) && 'endsAt',
        attendees > 80 && 'attendees',
      ];
      expect(requestProblem('hire', { capacity: 80 }, input, now)?.[0]).toBe(wrong.find(Boolean));
    }),
  );
});

test('each of an appointment’s times is checked, and a blank one is skipped', () => {
  const problem = (otherTimes) =>
    requestProblem('appointment', { capacity: null }, { startsAt: inHours(1), otherTimes }, now)?.[0];
  expect(problem([null, inHours(2)])).toBeUndefined();
  expect(problem([null, inHours(-2)])).toBe('otherTimes.1');
});

test('an accepted request can be cancelled until it is over, and a closed one never changes', () => {
  const hire = (status, end) => ({ status, startsAt: inHours(-3), endsAt: inHours(end) });
  expect(nextStatuses(hire('accepted', 1), now)).toEqual(['cancelled']);
  expect(nextStatuses(hire('accepted', 0), now)).toEqual([]);
  expect(nextStatuses(hire('declined', 1), now)).toEqual([]);
  expect(nextStatuses(hire('cancelled', 1), now)).toEqual([]);
});

test('a period reads on the town’s clocks, across midnight and a clock change', () => {
  const formats = formatsFor('fr', 'Europe/Paris');
  const startsAt = '2027-03-27T18:00:00Z';
  expect(whenText({ startsAt, endsAt: '2027-03-27T22:30:00Z' }, formats)).toBe(
    'samedi 27 mars 2027, 19:00 – 23:30',
  );
  expect(whenText({ startsAt, endsAt: '2027-03-28T02:00:00Z' }, formats)).toBe(
    'samedi 27 mars 2027, 19:00 – dimanche 28 mars, 04:00',
  );
});
