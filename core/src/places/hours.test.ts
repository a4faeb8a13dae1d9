import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, weekdayOf } from '../time/days';
import { wallTimeOf } from '../time/periods';
import { nextOpenings, openingsOn, openStateAt } from './hours';
import { readHours, writeHours } from './hoursText';

const timetable = (text, closures = []) => ({ hours: readHours(text).hours, closures });

const HALF_HOUR = 30 * 60_000;
const slot = (index) => new Date(Date.UTC(2026, 11, 24) + index * HALF_HOUR).toISOString().slice(0, 16);
const anyTime = fc.integer({ min: 0, max: 47 }).map((index) => slot(index).slice(11));
const anyHours = fc.array(
  fc.record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    opens: anyTime,
    closes: anyTime,
    monthWeek: fc.constant(null),
  }),
  { minLength: 1, maxLength: 4 },
);
const anyClosure = fc.tuple(fc.nat(14), fc.nat(5)).map(([start, length]) => ({
  from: addDays('2026-12-24', start),
  to: addDays('2026-12-24', start + length),
}));

/** What someone reading the sign on the door would conclude. */
function signSaysOpen({ hours, closures }, now) {
  const [today, time] = now.split('T');
  const applies = (span, day) =>
    span.weekdays.includes(weekdayOf(day)) && !closures.some(({ from, to }) => from <= day && day <= to);
  return hours.some((span) =>
    span.opens < span.closes
      ? applies(span, today) && span.opens <= time && time < span.closes
      : (applies(span, today) && time >= span.opens) ||
        (applies(span, addDays(today, -1)) && time < span.closes),
  );
}

test('a place is open when its sign says so, and stays as it is until the very time announced', () => {
  const anyTimetable = fc.record({ hours: anyHours, closures: fc.array(anyClosure, { maxLength: 2 }) });
  fc.assert(
    fc.property(anyTimetable, fc.nat(14 * 48), (place, start) => {
      const state = openStateAt(place, slot(start));
      const isOpen = signSaysOpen(place, slot(start));
      let next = start;
      while (next < start + 40 * 48 && signSaysOpen(place, slot(next)) === isOpen) next++;
      if (state.until === null) expect(isOpen && next - start > 7 * 48).toBe(true);
      else
        expect(state).toEqual(
          isOpen ? { is: 'open', until: slot(next) } : { is: 'closed', opens: slot(next) },
        );
    }),
    { numRuns: 400 },
  );
});

test.each([
  ['2027-03-28T01:59Z', 'open'],
  ['2027-03-28T02:00Z', 'closed'],
  ['2027-10-31T02:59Z', 'open'],
  ['2027-10-31T03:00Z', 'closed'],
])('on the night that the clocks change, a bar that shuts at 04:00 in Paris is, at %s, %s', (instant, is) => {
  expect(openStateAt(timetable('Sa 22:00-04:00'), wallTimeOf(instant, 'Europe/Paris')).is).toBe(is);
});

test('unknown hours are not closed, except during a closure', () => {
  const place = { hours: [], closures: [{ from: '2027-08-01', to: '2027-08-15' }] };
  expect(openStateAt(place, '2027-07-31T23:59')).toEqual({ is: 'unknown' });
  expect(openStateAt(place, '2027-08-15T23:59')).toEqual({ is: 'closed', opens: null });
});

test('a monthly market is next held on the next such Sunday that is not cancelled', () => {
  const market = timetable('Su[-1] 07:00-14:00', [{ from: '2027-02-28', to: '2027-02-28' }]);
  const starts = nextOpenings(market, '2027-01-31T13:59', 2).map(({ start }) => start);
  expect(starts).toEqual(['2027-01-31T07:00', '2027-03-28T07:00']);
});

test.each([
  ['24/7', 'Mo,Tu,We,Th,Fr,Sa,Su 00:00-24:00'],
  ['8:00-20:00', 'Mo,Tu,We,Th,Fr,Sa,Su 08:00-20:00'],
  ['Mo-We 08:00-12:00,14:00-18:00; Tu off', 'Mo,We 08:00-12:00, Mo,We 14:00-18:00'],
  ['Mo-We 09:00-17:00; We 09:00-12:00', 'Mo,Tu 09:00-17:00, We 09:00-12:00'],
  ['Sa-Mo 22:00-26:00', 'Mo,Sa,Su 22:00-02:00'],
  ['Du mardi au jeudi de 9h à 12h30 et de 14h à 18h. ', 'Tu,We,Th 09:00-12:30, Tu,We,Th 14:00-18:00'],
  ['Mercredi et samedi : 8h-13h\nFermé le dimanche', 'We,Sa 08:00-13:00'],
  ['Monday to Wednesday 9.30 – 17.00', 'Mo,Tu,We 09:30-17:00'],
])('“%s” reads as %s', (text, meaning) => {
  const { hours, complete } = readHours(text);
  expect([writeHours(hours), complete]).toEqual([meaning, true]);
});

test.each([
  'Mo-Su off',
  'sur rendez-vous',
  'sunrise-sunset',
  'Mo-Su 09:00-18:00; Nov-Mar off',
  'Mo-Su 09:00-18:00; Mar off',
  'Mon-Fri 9:00-5:00',
  'Mon-Fri 9:00am-5:00pm',
])('“%s” leaves the hours unknown, and is kept as a note', (text) => {
  expect(readHours(text)).toEqual({ hours: [], complete: false });
});

test('a rule for public holidays keeps the usual hours, and the text as a note', () => {
  const { hours, complete } = readHours('Mo 09:00-12:00; Su,PH off');
  expect([writeHours(hours), complete]).toEqual(['Mo 09:00-12:00', false]);
});

test('exported hours read back to the same week', () => {
  const weekOf = (hours) =>
    [1, 2, 3, 4, 5, 6, 7].map((day) => openingsOn({ hours, closures: [] }, `2027-02-0${day}`));
  fc.assert(
    fc.property(
      anyHours,
      (hours) => void expect(weekOf(readHours(writeHours(hours)).hours)).toEqual(weekOf(hours)),
    ),
  );
});
