import { expect, test } from 'vitest';
import { instant } from './fields';

test.each([
  ['1900-01-01T00:00:00Z', '1900-01-01T00:00:00.000Z'],
  ['2200-01-01T00:30:00+01:00', '2199-12-31T23:30:00.000Z'],
  ['1900-01-01T00:00:00+01:00', undefined],
  ['2199-12-31T23:00:00-05:00', undefined],
  ['9999-12-31T23:00:00-05:00', undefined],
  ['tomorrow', undefined],
])('%s is taken only if it is still valid once stored in UTC', (given, stored) => {
  expect(instant.safeParse(given).data).toBe(stored);
});
