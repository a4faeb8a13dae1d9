import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { featureKeys } from '../catalogue/catalogue';
import { DOCUMENT_MAX_BYTES, IMAGE_MAX_BYTES, storedFile } from './api';

const staffUpload = {
  method: 'post',
  access: 'staff',
  feature: null,
  /** Residents can fetch the file while they can see this feature. Without one, always. */
  query: z.object({ feature: z.enum(featureKeys).optional() }),
  response: storedFile,
} as const;

export const uploadImage = endpoint({
  ...staffUpload,
  path: '/staff/images',
  summary: 'Store a picture for public content: re-encoded, upright and without its metadata',
  upload: { maxBytes: IMAGE_MAX_BYTES },
});

export const uploadPdf = endpoint({
  ...staffUpload,
  path: '/staff/pdfs',
  summary: 'Store a PDF for public content',
  upload: { maxBytes: DOCUMENT_MAX_BYTES },
});
