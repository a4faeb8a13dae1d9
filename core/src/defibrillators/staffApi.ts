import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { staffResource } from '../api/resource';
import { id, idParams, latitude, line, longitude, text } from '../validation/fields';
import { defibrillator, defibrillatorStatus, faultProblem } from './api';

export const defibrillatorInput = z.object({
  name: line(1, 200),
  address: line(0, 300).default(''),
  accessHours: text(0, 1000).default(''),
  locationNote: text(0, 1000).default(''),
  lat: latitude,
  lng: longitude,
});
export type DefibrillatorInput = z.infer<typeof defibrillatorInput>;

const fault = z.object({
  id,
  defibrillatorId: id,
  problem: faultProblem,
  comment: z.string().nullable(),
  createdAt: z.string(),
  handled: z.boolean(),
});
export type Fault = z.infer<typeof fault>;

/** `issues` holds its latest fault reports, newest first. */
const staffDefibrillator = defibrillator.extend({ issues: z.array(fault) });
export type StaffDefibrillator = z.infer<typeof staffDefibrillator>;

export const staffDefibrillators = staffResource({
  path: '/staff/defibrillators',
  feature: 'defibrillators',
  plural: 'defibrillators',
  input: defibrillatorInput,
  item: staffDefibrillator,
});

/** Apart from the editor's routes, so that saving an old form cannot undo a resident's fault report. */
export const setDefibrillatorStatus = endpoint({
  method: 'put',
  path: '/staff/defibrillators/{id}/status',
  summary: 'Mark a defibrillator as working or out of order, which settles its open fault reports',
  access: 'staff',
  feature: 'defibrillators',
  params: idParams,
  body: z.object({ status: defibrillatorStatus.exclude(['under_check']) }),
  response: staffDefibrillator,
});
