import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyEdits, asOf, draft, editsBetween } from './changes';
import { describeChanges } from './describe';
import { resolveSettings, settingIn, toOverrides } from './featureSetting';
import { statesAhead } from './schedule';

const now = new Date('2027-03-01T10:00Z');
const [PAST, JUNE, JULY] = [
  '2027-01-01T08:00:00.000Z',
  '2027-06-01T07:00:00.000Z',
  '2027-07-01T16:30:00.000Z',
];
const fresh = {
  town: { name: 'Valmont', timeZone: 'Europe/Paris', colour: '#0B6FB8', setUp: true },
  features: resolveSettings({}),
};
const after = (setup, ...changes) => applyEdits(setup, { changes }, now);
const pool = { key: 'link-pool', names: { en: 'Pool', fr: 'Piscine' }, url: 'https://pool.example' };

const key = fc.constantFrom('news', 'officials', 'waste', pool.key);
const anyChange = fc.oneof(
  fc.record(
    {
      key,
      state: fc.constantFrom('off', 'preview', 'on', 'paused'),
      startsAt: fc.constantFrom(null, PAST, JUNE),
      endsAt: fc.constantFrom(null, JULY),
      pauseReason: fc.constantFrom(null, 'Works'),
      names: fc.constantFrom({ en: 'Other' }, { fr: 'Autre' }),
      icon: fc.constant('leaf-outline'),
    },
    { requiredKeys: ['key'] },
  ),
  fc.constantFrom(pool, { key: pool.key, removed: true }, { key: 'officials', options: { answerDays: 5 } }),
);
const anyEdits = fc.record({
  changes: fc.array(anyChange),
  order: fc.array(key),
  town: fc.constantFrom({}, { colour: '#7A1F3D' }),
});
const current = ({ town, features }) => ({ town, features: features.map((setting) => asOf(setting, now)) });

test('the draft between any two set-ups is a valid request, leads from one to the other, and has words', () => {
  fc.assert(
    fc.property(anyEdits, anyEdits, (first, second) => {
      const published = applyEdits(fresh, first, now);
      const wanted = applyEdits(published, { ...second, changes: second.changes.slice(0, 1) }, now);
      const edits = draft.parse({ revision: 1, ...editsBetween(published, wanted, now) });
      expect(current(applyEdits(published, edits, now))).toEqual(current(wanted));
      for (const { details } of describeChanges(published, wanted, now, 'fr'))
        expect(details).not.toEqual([]);
    }),
  );
});

test('a revision reads back as it was stored', () => {
  fc.assert(
    fc.property(anyEdits, (edits) => {
      const { features } = applyEdits(fresh, edits, now);
      expect(resolveSettings(toOverrides(features))).toEqual(features);
    }),
  );
});

test('a change that is taken back leaves no draft', () => {
  const back = after(fresh, { key: 'waste', state: 'on' }, { key: 'waste', state: 'off' });
  expect(editsBetween(fresh, back, now)).toEqual({ changes: [] });
});

test('the reason of one pause does not show on the next', () => {
  const ended = after(fresh, { key: 'news', state: 'paused', endsAt: JUNE, pauseReason: 'Election period' });
  const again = applyEdits(ended, { changes: [{ key: 'news', state: 'paused' }] }, new Date(JULY));
  expect(settingIn(again.features, 'news').pauseReason).toBeNull();
});

test.each([
  ['on', 'on', ['on', 'off', 'on']],
  ['on', 'paused', ['on', 'off', 'paused']],
  ['on', 'off', ['on', 'off']],
  ['paused', 'off', ['paused', 'on', 'off']],
  ['paused', 'paused', ['paused', 'on', 'paused']],
  ['paused', 'on', ['paused', 'on']],
])('%s until June, then %s from July, goes through %j', (present, next, expected) => {
  const { features } = after(
    fresh,
    { key: 'news', state: present, endsAt: JUNE },
    { key: 'news', state: 'preview', startsAt: JULY },
    { key: 'news', state: next, startsAt: JULY },
  );
  const news = settingIn(features, 'news');
  expect(statesAhead(news.schedule, now)).toEqual(expected);
  expect(statesAhead(asOf(news, new Date(JUNE)).schedule, new Date(JUNE))).toEqual(expected.slice(-2));
});

test('a pause keeps its reason when a clerk picks Off, and only then a date for it', () => {
  const published = after(fresh, { key: 'news', state: 'paused', pauseReason: 'Election period' });
  const edit = (drafted, change) =>
    applyEdits(published, editsBetween(published, after(drafted, change), now), now);
  const { features } = edit(edit(published, { key: 'news', state: 'off' }), { key: 'news', startsAt: JULY });
  expect(settingIn(features, 'news').pauseReason).toBe('Election period');
});

test('the words tell of a plan that is dropped, and of what a restored schedule does at once', () => {
  const detailsOf = (before, wanted) => describeChanges(before, wanted, now, 'en')[0].details;
  const season = after(fresh, { key: 'news', endsAt: JULY });
  expect(detailsOf(season, after(season, { key: 'news', state: 'paused' }))).toEqual([
    'paused',
    'cancels the closing planned for 1 July 2027, 18:30',
  ]);
  const off = after(season, { key: 'news', state: 'off' });
  expect(detailsOf(season, off)).toEqual(['switched off']);
  expect(detailsOf(off, after(fresh, { key: 'news', state: 'off', startsAt: JULY }))).toEqual([
    'switched on',
    'switched off from 1 July 2027, 18:30',
  ]);
});

test('changes are told in words, with dates on the town’s clocks', () => {
  const changes = [
    { key: 'family', state: 'paused', endsAt: JULY, pauseReason: 'New prices' },
    { key: 'officials', names: { en: 'Council' }, options: { answerDays: 5 } },
    { key: 'parking', state: 'on', startsAt: JUNE },
    pool,
  ];
  const edited = applyEdits(fresh, { changes, order: ['events', 'news'], town: { name: 'Aure' } }, now);
  const lines = (language) =>
    describeChanges(fresh, edited, now, language).map(({ subject, details }) => [subject, ...details]);
  expect(lines('en')).toEqual([
    ['Town', 'named “Aure”'],
    ['Family', 'paused until 1 July 2027, 18:30', 'reason “New prices”'],
    ['Officials', 'renamed “Council” (English)', '“Answer time, in working days” set to 5'],
    ['Parking', 'switched on from 1 June 2027, 09:00'],
    ['Pool', 'new link to https://pool.example', 'switched on'],
    ['Home', 'new default order'],
  ]);
  expect(lines('fr')[3]).toEqual(['Stationnement', 'activation à partir du 1er juin 2027, 09:00']);
});
