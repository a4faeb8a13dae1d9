import { expect, test } from 'vitest';
import { listedFrom } from './listed';

const goingNorth = Array.from({ length: 25 }, (_, step) => ({
  name: `Site ${step}`,
  lat: 43 + step / 1000,
  lng: 3,
}));

test('the list shows the 20 nearest, or all by name when there is no position', () => {
  const names = (items) => items.map(({ name }) => name);
  expect(names(listedFrom(goingNorth, { lat: 44, lng: 3 }))).toEqual(names(goingNorth.slice(5)).reverse());
  expect(names(listedFrom([...goingNorth].reverse(), null))).toEqual(names(goingNorth));
});
