import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checklistOf } from './checklist';

test('a pasted list loses its bullets, numbers, blank lines and repeats, but not its quantities', () => {
  const items = checklistOf('• Passport\r\n\n 2) Proof of address\n- Passport\n2 photos\n1.50 € stamp');
  expect(items.map(({ text }) => text)).toEqual(['Passport', 'Proof of address', '2 photos', '1.50 € stamp']);
});

test('ticks follow their items however staff reorder or shorten the list', () => {
  const some = fc.shuffledSubarray(['Photo', 'Passport', 'Proof of address', 'Stamp']);
  fc.assert(
    fc.property(some, some, (lines, ticks) => {
      const ticked = checklistOf(lines.join('\n'), ticks).filter((item) => item.ticked);
      expect(ticked.map(({ text }) => text).sort()).toEqual(
        ticks.filter((tick) => lines.includes(tick)).sort(),
      );
    }),
  );
});
