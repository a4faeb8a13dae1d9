import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, searchQuery } from '../api/shapes';
import { fileUrl } from '../files/api';
import { day, id, line, optional, webAddress } from '../validation/fields';
import { documentsKeys } from './shelves';

export const documentFields = z.object({
  title: line(1, 1000),
  /** One of its feature's kinds. */
  kind: optional(line(1, 40)),
  reference: optional(line(1, 60)),
  day,
  lastDay: optional(day),
  /** The PDF. Without one, residents are sent to `link`. */
  fileUrl: optional(fileUrl),
  link: optional(webAddress),
  coverUrl: optional(fileUrl),
});
export type DocumentInput = z.infer<typeof documentFields>;

export const townDocument = documentFields.extend({ id });
export type TownDocument = z.infer<typeof townDocument>;

export const documentsScope = { feature: z.enum(documentsKeys) };

const reading = {
  method: 'get',
  access: 'public',
  feature: '{feature}',
  params: z.object(documentsScope),
} as const;

const documentsQuery = searchQuery.extend({ year: z.coerce.number().int().min(1900).max(2199).optional() });
export type DocumentsQuery = z.infer<typeof documentsQuery>;

export const listDocuments = endpoint({
  ...reading,
  path: '/documents/{feature}',
  summary: 'The documents that residents can see today, latest first',
  query: documentsQuery,
  response: page(townDocument),
});

export const listDocumentYears = endpoint({
  ...reading,
  path: '/documents/{feature}/years',
  summary: 'The years that have such documents, latest first',
  response: z.object({ years: z.array(z.number()) }),
});
