import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cameraShowing, offsetOf, positionAt } from './camera';
import { metresBetween } from './distance';
import { distanceText, nearestFirst } from './nearest';

const inFrance = fc.record({
  lat: fc.double({ min: 42, max: 51, noNaN: true }),
  lng: fc.double({ min: -5, max: 8, noNaN: true }),
});

test('distance is the haversine distance', () => {
  expect(metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 48.8566, lng: 2.3522 }, { lat: 51.5074, lng: -0.1278 })).toBeCloseTo(
    343_556,
    0,
  );
});

test('a list is nearest first and loses nothing', () => {
  fc.assert(
    fc.property(fc.array(inFrance), inFrance, (positions, from) => {
      const sorted = nearestFirst(
        positions.map((position) => ({ ...position, name: '' })),
        from,
      );
      const distances = positions.map((position) => metresBetween(from, position));
      expect(sorted.map(({ metres }) => metres)).toEqual(distances.sort((one, other) => one - other));
    }),
  );
});

test('what has no distance goes by name, whatever its accents and case', () => {
  const items = [
    { name: 'Zoo', lat: 1, lng: 1 },
    { name: 'gare' },
    { name: 'École 10' },
    { name: 'École 2' },
  ];
  const names = (from) => nearestFirst(items, from).map(({ name }) => name);
  expect(names(null)).toEqual(['École 2', 'École 10', 'gare', 'Zoo']);
  expect(names({ lat: 0, lng: 0 })).toEqual(['Zoo', 'École 2', 'École 10', 'gare']);
});

test.each([
  [64.6, 'en', '65 m'],
  [999.6, 'en', '1 km'],
  [1240, 'fr', '1,2 km'],
  [14_400, 'en', '14 km'],
])('%d metres read in %s as %s', (metres, language, text) => {
  expect(distanceText(metres, language).replace('\u00A0', ' ')).toBe(text);
});

test('a tap on a map gives the position that is drawn there', () => {
  const points = fc.integer({ min: -300, max: 300 });
  fc.assert(
    fc.property(inFrance, fc.integer({ min: 5, max: 20 }), points, points, (centre, zoom, x, y) => {
      const drawn = offsetOf(positionAt({ x, y }, { centre, zoom }), { centre, zoom });
      expect(drawn).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    }),
  );
});

test('a fitted map shows every pin', () => {
  fc.assert(
    fc.property(fc.array(inFrance, { minLength: 1 }), (pins) => {
      const camera = cameraShowing(pins, { width: 320, height: 240 });
      for (const { x, y } of pins.map((pin) => offsetOf(pin, camera))) {
        expect(Math.abs(x)).toBeLessThan(160);
        expect(Math.abs(y)).toBeLessThan(120);
      }
    }),
  );
});
