import { endpoint } from '../api/endpoint';
import { done } from '../api/shapes';

export const eraseMyData = endpoint({
  method: 'delete',
  path: '/privacy/data',
  summary: 'Erase the personal data that this device left, in every feature and whatever its state',
  access: 'device',
  feature: null,
  response: done,
});

export const deleteMyAccount = endpoint({
  method: 'delete',
  path: '/privacy/account',
  summary: 'Delete the signed-in account, unless it is the last with the staff role',
  access: 'user',
  feature: null,
  response: done,
});
