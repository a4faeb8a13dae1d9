import { z } from 'zod';
import { API_PREFIX, endpoint } from '../api/endpoint';
import { id, idParams, says } from '../validation/fields';

export const MEGABYTE = 1024 * 1024;
export const IMAGE_MAX_BYTES = 10 * MEGABYTE;
export const DOCUMENT_MAX_BYTES = 25 * MEGABYTE;

export const storedFile = z.object({
  id,
  /** Relative to the server. A private file's address answers only with its reader's headers. */
  url: z.string(),
  name: z.string(),
  mediaType: z.string(),
  size: z.number(),
});
export type StoredFile = z.infer<typeof storedFile>;

const FILES_PATH = `${API_PREFIX}/files/`;

export const fileUrlOf = (fileId: string): string => FILES_PATH + fileId;
const fileIdOf = (url: string): string => url.slice(FILES_PATH.length);

/** A stored image at the size that lists need. */
export const thumbnailOf = (url: string): string => `${url}?size=thumbnail`;

/** The `url` that a staff upload answered with, as content refers to it (imageUrl, photoUrl). */
export const fileUrl = z
  .string()
  .refine(
    (url) => url.startsWith(FILES_PATH) && id.safeParse(fileIdOf(url)).success,
    says({ en: 'Upload the file first.', fr: 'Envoyez d’abord le fichier.' }),
  );

export const fileQuery = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type FileSize = z.infer<typeof fileQuery>['size'];

export const getFile = endpoint({
  method: 'get',
  path: '/files/{id}',
  summary: 'A public file, for as long as its feature is available',
  access: 'public',
  feature: null,
  params: idParams,
  query: fileQuery,
  response: 'download',
});
