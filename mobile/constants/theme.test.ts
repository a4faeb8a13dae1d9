import { contrastOf } from '@belfry/core/config/colour';
import fc from 'fast-check';
import { BELFRY_BLUE, paletteFor } from './theme';

const colour = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('whatever colour a town picks, text and buttons in it can be read, in light and dark', () => {
  fc.assert(
    fc.property(colour, fc.constantFrom('light', 'dark'), (chosen, scheme) => {
      const palette = paletteFor(scheme, chosen);
      for (const ground of ['page', 'surface', 'actionTint', 'neutralTint', 'onAction'])
        expect(contrastOf(palette.action, palette[ground])).toBeGreaterThanOrEqual(4.5);
      for (const ground of ['heroStart', 'heroEnd'])
        expect(contrastOf(palette.onHero, palette[ground])).toBeGreaterThanOrEqual(4.5);
    }),
    {
      seed: 2027,
      numRuns: 500,
      examples: [
        ['#FFFFFF', 'light'],
        ['#FFFF00', 'light'],
        ['#000000', 'dark'],
      ],
    },
  );
});

test('a colour that can be read already is left as it is', () => {
  expect(paletteFor('light', BELFRY_BLUE).action).toBe(BELFRY_BLUE);
  expect(paletteFor('light', '#7A1F3D').action).toBe('#7A1F3D');
});

test('contrast is measured as WCAG does', () => {
  expect(contrastOf('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrastOf('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});
