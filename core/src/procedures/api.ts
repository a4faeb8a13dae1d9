import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, wholeListQuery } from '../api/shapes';
import { id } from '../validation/fields';
import { situationKeys } from './situations';

export const procedure = z.object({
  id,
  title: z.string(),
  situation: z.enum(situationKeys),
  description: z.string(),
  /** What to do and bring, one item a line. */
  checklist: z.string(),
  place: z.string(),
  url: z.string().nullable(),
  byAppointment: z.boolean(),
});
export type Procedure = z.infer<typeof procedure>;

export const listProcedures = endpoint({
  method: 'get',
  path: '/procedures',
  summary: "The town's procedures, by title",
  access: 'public',
  feature: 'procedures',
  query: wholeListQuery,
  response: page(procedure),
});
