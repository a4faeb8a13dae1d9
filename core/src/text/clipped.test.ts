import { expect, test } from 'vitest';
import { excerpt } from './clipped';

test.each([
  ['A deep\n\npothole…', 'A deep pothole…'],
  ['A deep pothole. Cyclists swerve.', 'A deep pothole…'],
  ['😀'.repeat(11), `${'😀'.repeat(9)}…`],
])('an excerpt of %j cuts no word or emoji in two', (text, expected) => {
  expect(excerpt(text, 20)).toBe(expected);
});
