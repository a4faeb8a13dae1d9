import type { Endpoint } from '@belfry/core/api/endpoint';
import { invalidField, Refusal, validate } from '@belfry/core/api/refusal';
import { MEGABYTE } from '@belfry/core/files/api';
import type { HonoRequest, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { Upload } from './route';

const JSON_MAX_BYTES = MEGABYTE;
const MULTIPART_OVERHEAD = 64 * 1024;

function tooLarge(maxBytes: number): Refusal {
  const size = Math.round(maxBytes / MEGABYTE);
  return new Refusal(413, 'too_large', {
    en: `This is too large. The limit is ${size} MB.`,
    fr: `C’est trop volumineux. La limite est de ${size} Mo.`,
  });
}

export function sizeLimitOf({ upload }: Endpoint): MiddlewareHandler {
  const maxSize = upload ? upload.maxBytes + MULTIPART_OVERHEAD : JSON_MAX_BYTES;
  const limit = bodyLimit({
    maxSize,
    onError: () => {
      throw tooLarge(upload?.maxBytes ?? JSON_MAX_BYTES);
    },
  });
  // Node holds a body to its declared length, and `bodyLimit` builds a costly web stream only to read that header.
  return (http, next) => (Number(http.req.header('content-length')) <= maxSize ? next() : limit(http, next));
}

const readJson = (request: HonoRequest): Promise<unknown> =>
  request.json().catch(() => {
    throw new Refusal(400, 'invalid_json', {
      en: 'The request’s body is not valid JSON.',
      fr: 'Le corps de la requête n’est pas du JSON valide.',
    });
  });

async function readUpload(request: HonoRequest, maxBytes: number): Promise<Upload> {
  const form = await request.formData().catch(() => undefined);
  const file = form?.get('file');
  if (!(file instanceof File))
    throw invalidField('file', { en: 'Choose a file.', fr: 'Choisissez un fichier.' });
  if (file.size > maxBytes) throw tooLarge(maxBytes);
  return { name: file.name, bytes: Buffer.from(await file.arrayBuffer()) };
}

export type Input = Record<'params' | 'query' | 'body' | 'file', unknown>;

export async function readInput(
  { params, query, body, upload }: Endpoint,
  request: HonoRequest,
): Promise<Input> {
  return {
    params: params && validate(params, request.param()),
    // `?cursor=&limit=` means the same as leaving them out.
    query:
      query &&
      validate(query, Object.fromEntries(Object.entries(request.query()).filter(([, text]) => text))),
    body: body && validate(body, await readJson(request)),
    file: upload && (await readUpload(request, upload.maxBytes)),
  };
}
