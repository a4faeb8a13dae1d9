import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, after, MINUTE } from '../time/days';
import { wallTimeOf } from '../time/periods';
import { dutiesAt } from './duties';

const year = Array.from({ length: 400 }, (_, offset) => addDays('2026-12-20', offset));

test('with a day and a night shift, exactly one is on duty and the other follows, through clock changes', () => {
  const rotas = [
    { name: 'day', startTime: '08:00', endTime: '20:00', days: year },
    { name: 'night', startTime: '20:00', endTime: '08:00', days: year },
  ];
  const moments = fc.constantFrom('2027-03-28T01:00Z', '2027-10-31T01:00Z', '2026-12-31T23:00Z');
  const hourInParis = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/Paris', hour: 'numeric' });
  fc.assert(
    fc.property(moments, fc.integer({ min: -1500, max: 1500 }), (moment, minutes) => {
      const instant = after(moment, minutes * MINUTE);
      const hour = Number(hourInParis.format(instant));
      const { current, next } = dutiesAt(rotas, wallTimeOf(instant, 'Europe/Paris'));
      expect(current.map(({ rota }) => rota.name)).toEqual([hour >= 8 && hour < 20 ? 'day' : 'night']);
      expect(next[0].start).toBe(current[0].end);
    }),
  );
});

test('full days in a row are one duty', () => {
  const weekend = { startTime: '09:00', endTime: '09:00', days: ['2027-01-09', '2027-01-10'] };
  expect(dutiesAt([weekend], '2027-01-09T09:00')).toMatchObject({
    current: [{ end: '2027-01-11T09:00' }],
    next: [],
  });
  expect(dutiesAt([weekend], '2027-01-11T09:00').current).toEqual([]);
});
