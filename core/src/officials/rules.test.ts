import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../time/days';
import {
  findOfficials,
  firstContactOf,
  isAway,
  isExecutive,
  neighbourhoodsOf,
  rankOfRole,
} from './directory';
import { dueDateOf, isWorkingDay, needsReminder } from './dueDate';
import { daysLeft, stepsOf } from './status';

const town = { timeZone: 'Europe/Paris', closedWeekdays: [6, 7], closedDays: [] };

test('ten working days from a Monday is the Monday two weeks on, or later by each closed day', () => {
  expect(dueDateOf('2027-01-04T07:41:00Z', 10, town)).toBe('2027-01-18');
  expect(dueDateOf('2027-01-04T07:41:00Z', 10, { ...town, closedDays: ['2027-01-06', '2027-01-09'] })).toBe(
    '2027-01-19',
  );
});

test("the day of sending is the town's, not UTC's", () => {
  expect(dueDateOf('2027-01-04T23:30:00Z', 1, town)).toBe('2027-01-06');
});

test('a due date is a working day, with exactly the promised number of them up to it', () => {
  const day = fc.nat(60).map((offset) => addDays('2027-03-01', offset));
  const calendar = fc.record({
    closedWeekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { maxLength: 6 }),
    closedDays: fc.array(day),
    timeZone: fc.constant('Europe/Paris'),
  });
  fc.assert(
    fc.property(day, fc.integer({ min: 1, max: 60 }), calendar, (sentOn, promised, closed) => {
      const dueOn = dueDateOf(`${sentOn}T10:00:00Z`, promised, closed);
      const days = Array.from({ length: daysBetween(sentOn, dueOn) }, (_, index) =>
        addDays(sentOn, index + 1),
      );
      expect(isWorkingDay(dueOn, closed)).toBe(true);
      expect(days.filter((each) => isWorkingDay(each, closed))).toHaveLength(promised);
    }),
  );
});

test('reminders fall two working days before the due date, the day after it, then weekly', () => {
  const sent = [];
  for (let today = '2027-01-05'; today < '2027-02-01'; today = addDays(today, 1)) {
    const waiting = { dueOn: '2027-01-18', remindedOn: sent.at(-1) ?? null };
    if (isWorkingDay(today, town) && needsReminder(waiting, today, town)) sent.push(today);
  }
  expect(sent).toEqual(['2027-01-14', '2027-01-19', '2027-01-26']);
});

test("roles sort in the council's order, in English and French", () => {
  const roles = [
    'Maire',
    '1re adjointe',
    'Second deputy mayor',
    'Troisième adjoint',
    '10ème adjoint au Maire',
    'Maire-adjointe',
    'Conseiller délégué auprès du maire',
    'Councillor',
  ];
  expect(roles.toReversed().sort((one, other) => rankOfRole(one) - rankOfRole(other))).toEqual(roles);
  expect(roles.filter((role) => !isExecutive({ role }))).toEqual(roles.slice(-2));
});

const helene = {
  name: 'Hélène Marchais',
  role: 'Mayor',
  portfolio: 'Safety',
  keywords: '',
  neighbourhoods: ['Les Prés'],
};
const ines = {
  name: 'Inès Carvalho',
  role: 'Deputy',
  portfolio: 'Écoles',
  keywords: 'canteen',
  neighbourhoods: ['Old Town', 'les pres'],
};

test('the search ignores case and accents, and covers name, role, portfolio and keywords', () => {
  for (const search of ['INES', 'deputy', 'ecoles', 'Canteen'])
    expect(findOfficials([helene, ines], search)).toEqual([ines]);
});

test('neighbourhoods filter the list, however they were spelled', () => {
  expect(neighbourhoodsOf([helene, ines])).toEqual(['Les Prés', 'Old Town']);
  expect(findOfficials([helene, ines], '', 'Les Prés')).toEqual([helene, ines]);
  expect(findOfficials([helene, ines], '', 'Old Town')).toEqual([ines]);
});

test("someone who is not sure goes to the town's pick, or else to the head of the list", () => {
  expect(firstContactOf([helene, ines])).toBe(helene);
  expect(firstContactOf([helene, { ...ines, firstContact: true }]).name).toBe(ines.name);
});

test('an absence includes its first and last day', () => {
  const away = { awayFrom: '2027-01-10', awayUntil: '2027-01-11' };
  expect(['09', '10', '11', '12'].map((day) => isAway(away, `2027-01-${day}`))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('only a message that waits can be late, and one answered by the team alone was never passed on', () => {
  expect(daysLeft({ status: 'passed_on', dueOn: '2027-01-18' }, '2027-01-20')).toBe(-2);
  expect(daysLeft({ status: 'answered', dueOn: '2027-01-18' }, '2027-01-20')).toBeNull();
  const message = { createdAt: '2027-01-04T07:41:00Z', passedOnAt: null, answeredAt: '2027-01-06T17:02:00Z' };
  expect(stepsOf(message).map(({ step }) => step)).toEqual(['received', 'answered']);
});
