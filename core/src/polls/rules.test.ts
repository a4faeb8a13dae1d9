import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldErrors } from '../validation/issues';
import { pollStatus, requireValidVote, resultsOf } from './rules';
import { pollInput } from './staffApi';

const poll = {
  question: 'Which?',
  options: ['a', 'b', 'c'].map((id) => ({ id, label: id })),
  maxChoices: 2,
  opensAt: '2030-06-01T00:00:00Z',
  closesAt: '2030-06-10T00:00:00Z',
};

test('a vote is from 1 to maxChoices different options of the poll', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('a', 'b', 'c', 'unknown'), { maxLength: 4 }), (optionIds) => {
      const vote = () => requireValidVote(poll, optionIds, new Date(poll.opensAt));
      if (['a', 'b', 'c', 'ab', 'ac', 'bc'].includes([...optionIds].sort().join('')))
        expect(vote).not.toThrow();
      else expect(vote).toThrow(/^Choose/);
    }),
  );
});

test.each([
  ['2030-05-31T23:59:59.999Z', 'planned'],
  ['2030-06-01T00:00:00.000Z', 'open'],
  ['2030-06-09T23:59:59.999Z', 'open'],
  ['2030-06-10T00:00:00.000Z', 'closed'],
])('at %s the poll is %s', (now, status) => {
  expect(pollStatus(poll, new Date(now))).toBe(status);
});

test('percentages are of voters, rounded to whole numbers', () => {
  const percentages = (voters, counts) =>
    resultsOf({ voters, options: counts.map((count) => ({ count })) }).options.map(({ percent }) => percent);
  expect(percentages(3, [3, 2, 1, 0])).toEqual([100, 67, 33, 0]);
  expect(percentages(0, [0, 0])).toEqual([0, 0]);
});

test('a poll that contradicts itself is refused beside each field at fault', () => {
  const options = [{ label: 'Été' }, { label: 'ete' }];
  const { error } = pollInput.safeParse({ ...poll, options, maxChoices: 3, closesAt: poll.opensAt });
  expect(Object.keys(fieldErrors(error, 'en')).sort()).toEqual(['closesAt', 'maxChoices', 'options.1.label']);
});
