import { formatsFor } from '@belfry/core/time/formats';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateOrderOf, readDay, readMonth, readTime } from './dates';
import { decimalMarkOf, readCents, readInteger, readNumber, withoutUnit } from './numbers';
import { objectionTo, readLatLng, readPair } from './positions';
import { cleanText, guardText } from './text';
import { readBoolean, readEmail, readPhone, readWebAddress } from './values';

const PARIS = 'Europe/Paris';
const townHall = { lat: 43.6085, lng: 3.8797 };

test.each([
  '2024-03-05',
  '2024/3/5',
  '05/03/2024',
  '5/3/24',
  '05.03.2024',
  '05-03-2024 08:30',
  '20240305',
  '45356',
  '45356.5',
  '5 Mar 2024',
  '05-mars-24',
  'Mardi 5 mars 2024',
  'mar. 5 mars 2024 à 18h30',
  'mar. 05/03/2024',
  'Mar 5, 2024',
  'Mar 5 2024 10:00',
  'Tuesday, March 5th, 2024',
  '2024-03-05T00:00:00',
  '2024-03-04T23:00:00+00:00',
])('“%s” is 5 March 2024', (text) => expect(readDay(text, 'day-first', PARIS)).toBe('2024-03-05'));

test.each(['31/02/2024', '5 March', 'March 2024', '2024', 'soon', '5 foo 2024', '1/2/3'])(
  '“%s” is no day',
  (text) => expect(readDay(text, 'day-first', PARIS)).toBeUndefined(),
);

test('any day reads back from its long spelling in either language', () => {
  const days = fc.date({ min: new Date('1950-01-01'), max: new Date('2150-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(days, fc.constantFrom('en', 'fr'), (date, language) => {
      const day = date.toISOString().slice(0, 10);
      expect(readDay(formatsFor(language, PARIS).day(day), 'month-first', PARIS)).toBe(day);
    }),
  );
});

test('one telling date settles the order of its column', async () => {
  const orderOf = (texts) => dateOrderOf(texts.map((text) => ({ text })));
  expect(await orderOf(['01/02/2024', '13/02/2024'])).toEqual({ order: 'day-first' });
  expect(await orderOf(['01/02/2024', '02/13/2024'])).toEqual({ order: 'month-first' });
  expect(await orderOf(['02/02/2024', '01/02/2024'])).toEqual({ doubtful: { text: '01/02/2024' } });
  expect(await orderOf(['2024-01-02'])).toEqual({});
});

test('months and times are read in both languages', () => {
  expect(['Août 2024', '08/2024', '2024-08'].map(readMonth)).toEqual(Array(3).fill('2024-08-01'));
  const times = ['8h30', '08:30:00', '8 h', '8:30 PM', '12am', '2024-03-05 18:05', '25:00', '830'];
  expect(times.map((text) => readTime(text, PARIS))).toEqual([
    '08:30',
    '08:30',
    '08:00',
    '20:30',
    '00:00',
    '18:05',
    undefined,
    undefined,
  ]);
});

test('a number that could be read two ways needs its column to tell', () => {
  expect(['1 234,5', '1.234,5', '1,234.5', '1.2345e3'].map((text) => readNumber(text))).toEqual(
    Array(4).fill(1234.5),
  );
  expect(readNumber(withoutUnit('1m90'))).toBe(1.9);
  expect(readNumber('1.234')).toBeUndefined();
  expect(decimalMarkOf('1.234')).toBeUndefined();
  expect(readNumber('1.234', decimalMarkOf('12,50 €'))).toBe(1234);
  expect(['1,200', '12.0', '120 places', '1.5', 'NaN'].map(readInteger)).toEqual([
    1200,
    12,
    120,
    undefined,
    undefined,
  ]);
});

test('any sum reads back to the cent', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.constantFrom('en', 'fr'), (cents, language) => {
      expect(readCents(cleanText(formatsFor(language, PARIS).euros(cents)))).toBe(cents);
    }),
  );
  expect([readCents('12€50'), readCents('12.505', '.')]).toEqual([1250, undefined]);
});

test('contact details and answers are read as people type them', () => {
  expect(['199001000', 'Tél. : 01 99 00 10 00 / 01 99 00 10 01', 'ask'].map(readPhone)).toEqual([
    '0199001000',
    '01 99 00 10 00',
    undefined,
  ]);
  expect(
    ['01.99.00.10.00 - 01.99.00.10.01', '18 - 112', '33199001000', cleanText('="0199001000"')].map(readPhone),
  ).toEqual(['01.99.00.10.00', '18', '+33199001000', '0199001000']);
  expect(readEmail('ana@town.example ben@town.example')).toBe('ana@town.example');
  expect(['Ana <Ana@town.example>', 'ana(at)town'].map(readEmail)).toEqual(['ana@town.example', undefined]);
  expect(['www.town.example/a', 'minutes.pdf', 'javascript:alert(1)'].map(readWebAddress)).toEqual([
    'https://www.town.example/a',
    undefined,
    undefined,
  ]);
  expect(['OUI', 't', '1.0', 'Faux', '0', 'maybe'].map(readBoolean)).toEqual([
    true,
    true,
    true,
    false,
    false,
    undefined,
  ]);
});

test.each([
  '43.61, 3.88',
  '43,61;3,88',
  '43,61 3,88',
  '[3.88,43.61]',
  'POINT (3.88 43.61)',
  '{"coordinates": [3.88, 43.61], "type": "Point"}',
])('“%s” is a position', (text) => expect(readPair(text, townHall)).toEqual({ lat: 43.61, lng: 3.88 }));

test('a position in metres, or more than 50 km away, is objected to', () => {
  expect(readLatLng(`43°30'00"N`, '1,250 W')).toEqual({ lat: 43.5, lng: -1.25 });
  expect(objectionTo({ lat: 44.05, lng: 3.88 }, townHall)).toBeUndefined();
  expect(objectionTo({ lat: 44.06, lng: 3.88 }, townHall).en).toContain('is 51 km');
  expect(objectionTo({ lat: 3.88, lng: 43.61 }, townHall).en).toContain('look swapped');
  expect(objectionTo({ lat: 6279070, lng: 771027 }, townHall).en).toContain('not latitude and longitude');
});

test('exported text never starts a formula, and reads back unchanged', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^['=+@0-]{0,3}[a-c0-9]{1,14}$/), (text) => {
      expect(guardText(text)).not.toMatch(/^[=+@-]|^0\d+$/);
      expect(cleanText(guardText(text))).toBe(text);
    }),
  );
});
