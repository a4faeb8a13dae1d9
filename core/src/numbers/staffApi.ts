import { staffResource } from '../api/resource';
import { numberInput, usefulNumber } from './api';

export const staffNumbers = staffResource({
  path: '/staff/numbers',
  feature: 'numbers',
  plural: 'useful numbers',
  input: numberInput,
  item: usefulNumber,
});
