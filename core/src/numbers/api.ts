import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, wholeListQuery } from '../api/shapes';
import { id, line, optional, phone } from '../validation/fields';

export const numberInput = z.object({
  name: line(1, 120),
  phone,
  /** When to call, or when it answers. */
  note: optional(line(1, 300)),
  category: optional(line(1, 60)),
  emergency: z.boolean().default(false),
});
export type NumberInput = z.infer<typeof numberInput>;

export const usefulNumber = numberInput.extend({ id });
export type UsefulNumber = z.infer<typeof usefulNumber>;

export const listNumbers = endpoint({
  method: 'get',
  path: '/numbers',
  summary: 'The useful numbers: emergencies first, then by category and name',
  access: 'public',
  feature: 'numbers',
  query: wholeListQuery,
  response: page(usefulNumber),
});
