import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, wholeListQuery } from '../api/shapes';
import { id, idParams } from '../validation/fields';

export const infoPage = z.object({
  id,
  title: z.string(),
  body: z.string(),
  phone: z.string().nullable(),
  sortOrder: z.number(),
});
export type InfoPage = z.infer<typeof infoPage>;

const townInfo = { method: 'get', access: 'public', feature: 'town-info' } as const;

export const listInfoPages = endpoint({
  ...townInfo,
  path: '/town-info',
  summary: "The information pages, in the town's order",
  query: wholeListQuery,
  response: page(infoPage),
});

export const getInfoPage = endpoint({
  ...townInfo,
  path: '/town-info/{id}',
  summary: 'An information page',
  params: idParams,
  response: infoPage,
});
