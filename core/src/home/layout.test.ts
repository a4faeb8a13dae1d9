import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrangeTiles, markOpened, mergeLayout, NO_LAYOUT, resetLayout, showTile } from './layout';

const KEYS = ['news', 'events', 'family', 'polls', 'waste', 'link-pool'];
const TILES = [...KEYS, 'settings'];
const NOW = new Date('2027-03-01T10:00Z');

const shuffled = (keys) => fc.shuffledSubarray(keys, { minLength: keys.length });
const availability = fc.constantFrom('off', 'on', 'paused', 'preview', 'outdated');
const anyTown = fc.tuple(...KEYS.map((key) => fc.record({ key: fc.constant(key), availability })));
const anyStep = fc.oneof(
  fc.record({ kind: fc.constant('switch'), key: fc.constantFrom(...KEYS), availability }),
  fc.record({ kind: fc.constant('townOrder'), order: shuffled(KEYS) }),
  fc.record({ kind: fc.constant('arrange'), order: shuffled(TILES) }),
  fc.record({ kind: fc.constant('show'), key: fc.constantFrom(...TILES), shown: fc.boolean() }),
  fc.record({ kind: fc.constant('open'), key: fc.constantFrom(...KEYS) }),
  fc.record({ kind: fc.constant('reset') }),
);

const townSteps = {
  switch: (town, { key, availability }) => town.map((one) => (one.key === key ? { key, availability } : one)),
  townOrder: (town, { order }) => order.map((key) => town.find((one) => one.key === key)),
};
const residentSteps = {
  arrange: (layout, { order }) => arrangeTiles(layout, order, NOW),
  show: (layout, { key, shown }) => showTile(layout, key, shown),
  open: (layout, { key }) => markOpened(layout, key),
  reset: resetLayout,
};

const keysOf = (town) => town.map(({ key }) => key);
const offeredBy = (town) => [
  ...keysOf(town.filter((one) => one.availability !== 'off' && one.availability !== 'outdated')),
  'settings',
];

/** Calls `check` after each step of any story of town changes and resident moves. */
const afterEveryStep = (check) =>
  fc.assert(
    fc.property(anyTown, fc.array(anyStep, { maxLength: 30, size: 'max' }), (firstTown, steps) => {
      let before = { town: firstTown, layout: mergeLayout(NO_LAYOUT, firstTown), arranged: false };
      for (const step of steps) {
        const town = townSteps[step.kind]?.(before.town, step) ?? before.town;
        const layout = mergeLayout(residentSteps[step.kind]?.(before.layout, step) ?? before.layout, town);
        const arranged = step.kind === 'arrange' || (before.arranged && step.kind !== 'reset');
        check({ step, before, town, layout, arranged });
        before = { town, layout, arranged };
      }
    }),
  );

test('a first start has the town’s order, Settings last, and nothing hidden or new', () => {
  fc.assert(
    fc.property(anyTown, (town) => {
      expect(mergeLayout(NO_LAYOUT, town)).toMatchObject({
        featureKeys: offeredBy(town),
        hidden: [],
        unopened: [],
      });
    }),
  );
});

test('the layout holds each offered feature once and no other, and Settings always shows', () =>
  afterEveryStep(({ town, layout }) => {
    expect([...layout.featureKeys].sort()).toEqual(offeredBy(town).sort());
    expect(layout.featureKeys).toEqual(expect.arrayContaining([...layout.hidden, ...layout.unopened]));
    expect(layout.hidden).not.toContain('settings');
    expect(mergeLayout(layout, town)).toEqual(layout);
  }));

test('a feature switched on joins at the end as new, one switched off leaves, and a pause moves nothing', () =>
  afterEveryStep(({ step, before, town, layout }) => {
    if (step.kind !== 'switch') return;
    const [was, is] = [before.town, town].map((one) => offeredBy(one).includes(step.key));
    const staying = (keys) => keys.filter((key) => is || key !== step.key);
    const joining = is && !was ? [step.key] : [];
    expect(layout.featureKeys).toEqual([...staying(before.layout.featureKeys), ...joining]);
    expect(layout.unopened).toEqual([...staying(before.layout.unopened), ...joining]);
    expect(layout.hidden).toEqual(staying(before.layout.hidden));
  }));

test('a new default order reaches only those who never arranged, and shows nothing that they hid', () =>
  afterEveryStep(({ step, before, town, layout, arranged }) => {
    if (step.kind !== 'townOrder' || step.order.join() === keysOf(before.town).join()) return;
    expect(layout.featureKeys).toEqual(arranged ? before.layout.featureKeys : offeredBy(town));
    expect(layout.hidden).toEqual(before.layout.hidden);
  }));

test('arranging, hiding, opening and resetting do what the resident asked', () =>
  afterEveryStep(({ step, before, town, layout }) => {
    const offered = offeredBy(town);
    if (step.kind === 'arrange')
      expect(layout.featureKeys).toEqual(step.order.filter((key) => offered.includes(key)));
    if (step.kind === 'reset') expect(layout).toMatchObject({ featureKeys: offered, hidden: [] });
    if (step.kind === 'open')
      expect(layout).toEqual({
        ...before.layout,
        unopened: before.layout.unopened.filter((key) => key !== step.key),
      });
    if (step.kind === 'show' && step.key !== 'settings' && offered.includes(step.key)) {
      expect(layout.hidden.includes(step.key)).toBe(!step.shown);
      expect(layout.featureKeys).toEqual(before.layout.featureKeys);
    }
  }));
