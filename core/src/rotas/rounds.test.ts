import { expect, test } from 'vitest';
import { eveOf, namesIn, nextRound } from './rounds';

test("today's round gives way to tomorrow's in the evening", () => {
  const rotas = [
    { name: 'Glass', days: ['2027-01-10', '2027-01-11', '2027-01-12'] },
    { name: 'Paper', days: ['2027-01-12'] },
  ];
  expect(nextRound(rotas, '2027-01-11T18:59', 19).day).toBe('2027-01-11');
  expect(namesIn(nextRound(rotas, '2027-01-11T19:00', 19))).toBe('Glass, Paper');
  expect(nextRound(rotas, '2027-01-13T00:00', 19)).toBeUndefined();
});

test("the reminder is at the same hour on the town's clocks on both sides of a clock change", () => {
  const eves = ['2027-03-28', '2027-03-29'].map((day) => eveOf(day, 19, 'Europe/Paris').toISOString());
  expect(eves).toEqual(['2027-03-27T18:00:00.000Z', '2027-03-28T17:00:00.000Z']);
});
