import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, wholeListQuery } from '../api/shapes';
import { id, idParams, optional, text } from '../validation/fields';

export const defibrillatorStatus = z.enum(['working', 'out_of_order', 'under_check']);
export type DefibrillatorStatus = z.infer<typeof defibrillatorStatus>;

export const defibrillator = z.object({
  id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  /** Empty when they were not declared, which does not mean closed. */
  accessHours: z.string(),
  locationNote: z.string(),
  status: defibrillatorStatus,
  updatedAt: z.string(),
});
export type Defibrillator = z.infer<typeof defibrillator>;

export const faultProblem = z.enum(['missing', 'damaged', 'battery', 'inaccessible', 'other']);

export const LONGEST_COMMENT = 500;
const newFault = z.object({ problem: faultProblem, comment: optional(text(1, LONGEST_COMMENT)) });
export type NewFault = z.infer<typeof newFault>;

export const listDefibrillators = endpoint({
  method: 'get',
  path: '/defibrillators',
  summary: 'Every defibrillator, by name. The phone works out the distances, so it never sends its position',
  access: 'public',
  feature: 'defibrillators',
  query: wholeListQuery,
  response: page(defibrillator),
});

export const reportFault = endpoint({
  method: 'post',
  path: '/defibrillators/{id}/issues',
  summary: 'Report a defibrillator as faulty, at most once in 24 hours for each device',
  access: 'device',
  feature: 'defibrillators',
  params: idParams,
  body: newFault,
  response: z.object({ id }),
});
