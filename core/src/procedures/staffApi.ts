import { z } from 'zod';
import { staffResource } from '../api/resource';
import { line, optional, text, webAddress } from '../validation/fields';
import { procedure } from './api';

const procedureInput = z.object({
  title: line(1, 120),
  situation: procedure.shape.situation,
  description: text(0, 5000).default(''),
  checklist: text(0, 3000).default(''),
  place: line(0, 200).default(''),
  url: optional(webAddress),
  byAppointment: z.boolean().default(false),
});
export type ProcedureInput = z.infer<typeof procedureInput>;

export const staffProcedures = staffResource({
  path: '/staff/procedures',
  feature: 'procedures',
  plural: 'procedures',
  input: procedureInput,
  item: procedure,
});
