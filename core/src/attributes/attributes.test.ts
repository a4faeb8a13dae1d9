import { expect, test } from 'vitest';
import { fieldErrors } from '../validation/issues';
import { describeValues, iconOfValues } from './describe';
import { passesFilters } from './filters';
import { valuesSchemaOf } from './schema';

const named = (en, fr) => ({ label: { en, fr }, icon: 'apps-outline' });
const attributes = {
  kind: {
    ...named('Kind', 'Type'),
    type: 'choice',
    required: true,
    choices: { pool: { ...named('Pool', 'Piscine'), icon: 'water-outline' } },
  },
  takes: {
    ...named('Takes', 'Accepte'),
    type: 'choices',
    choices: { glass: named('Glass', 'Verre'), paper: named('Paper', 'Papier') },
  },
  height: { ...named('Height', 'Hauteur'), type: 'number', decimal: true, max: 10, unit: 'm' },
  free: { ...named('Free', 'Gratuit'), type: 'switch', whenOff: { en: 'Paying', fr: 'Payant' } },
  covered: { ...named('Covered', 'Couvert'), type: 'switch' },
};

test('values are held to their manifest', () => {
  const schema = valuesSchemaOf(attributes);
  expect(schema.parse({ kind: 'pool', takes: ['paper', 'glass'], stray: 1 })).toEqual({
    kind: 'pool',
    takes: ['glass', 'paper'],
    height: null,
    free: null,
    covered: null,
  });
  expect(fieldErrors(schema.safeParse({ height: 11 }).error, 'en')).toEqual({
    kind: 'Choose one of the options.',
    height: 'Enter 10 or less.',
  });
});

test('known values are put into words, and "no" only where it is worth telling', () => {
  const values = { kind: 'pool', takes: ['glass', 'newer'], height: 1.9, free: false, covered: false };
  expect(describeValues(attributes, values, 'fr').map(({ words }) => words)).toEqual([
    ['Piscine'],
    ['Verre'],
    ['1,9\u00a0m'],
    ['Payant'],
  ]);
  expect(iconOfValues(attributes, values)).toBe('water-outline');
});

test('an item passes only when it meets every filter', () => {
  const values = { kind: 'pool', takes: ['glass'], free: null };
  expect(passesFilters(values, { kind: 'pool', takes: 'glass', free: undefined })).toBe(true);
  expect(passesFilters(values, { kind: 'pool', takes: 'paper' })).toBe(false);
  expect(passesFilters(values, { free: true })).toBe(false);
});
