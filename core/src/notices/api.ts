import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, wholeListQuery } from '../api/shapes';
import { attributeValues } from '../attributes/schema';
import { id } from '../validation/fields';
import { noticeFeatures } from './kinds';

export const noticeFeature = z.enum(noticeFeatures);

export const notice = z.object({
  id,
  title: z.string(),
  body: z.string(),
  place: z.string(),
  /** Days in the town's time zone. A notice lasts to the end of `endsOn`. */
  startsOn: z.string(),
  endsOn: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  photoUrl: z.string().nullable(),
  link: z.string().nullable(),
  email: z.string().nullable(),
  attributes: attributeValues,
});
export type Notice = z.infer<typeof notice>;

export const listNotices = endpoint({
  method: 'get',
  path: '/notices/{feature}',
  summary: 'The notices that residents can see today',
  access: 'public',
  feature: '{feature}',
  params: z.object({ feature: noticeFeature }),
  query: wholeListQuery,
  response: page(notice),
});
