import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { staffResource } from '../api/resource';
import { done } from '../api/shapes';
import { id, line, optional, phone, text } from '../validation/fields';
import { infoPage } from './api';

const infoPageInput = z.object({ title: line(1, 120), body: text(1, 20_000), phone: optional(phone) });
export type InfoPageInput = z.infer<typeof infoPageInput>;

export const staffInfoPages = staffResource({
  path: '/staff/town-info',
  feature: 'town-info',
  plural: 'information pages',
  input: infoPageInput,
  item: infoPage,
});

export const orderInfoPages = endpoint({
  method: 'put',
  path: '/staff/town-info/order',
  summary: 'Put the information pages in this order. Those left out come after.',
  access: 'staff',
  feature: 'town-info',
  body: z.object({ ids: z.array(id).max(1000) }),
  response: done,
});
