import { expect, test } from 'vitest';
import { kindOf } from './kinds';
import { periodText, shownNotices } from './phases';

const notice = (title, startsOn, endsOn, attributes = {}) => ({ title, startsOn, endsOn, attributes });
const notices = [
  notice('planned', '2027-03-11', '2027-03-12'),
  notice('returned', '2027-03-09', '2027-04-01', { returned: true }),
  notice('starts today', '2027-03-10', '2027-03-20'),
  notice('ends today', '2027-03-01', '2027-03-10'),
  notice('expired', '2027-03-01', '2027-03-09'),
];

test.each([
  ['roadworks', ['ends today', 'returned', 'starts today', 'planned']],
  ['jobs', ['ends today', 'starts today', 'returned']],
  ['lost-found', ['starts today', 'ends today', 'returned']],
])('%s are shown and ordered as their manifest says', (feature, titles) => {
  expect(shownNotices(notices, kindOf(feature), '2027-03-10').map(({ title }) => title)).toEqual(titles);
});

test('a period names the year only when it is not this one', () => {
  const works = notice('', '2027-12-20', '2028-01-05');
  expect(periodText(works, kindOf('roadworks'), '2027-12-01', 'en')).toBe('20 Dec to 5 January 2028');
});
