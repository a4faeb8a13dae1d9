import type { Endpoint } from '@belfry/core/api/endpoint';
import { invalidField, Refusal, validate } from '@belfry/core/api/refusal';
import { MEGABYTE } from '@belfry/core/files/api';
import type { HonoRequest, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { receiveFile } from '../files/receive';
import { withTemporaryPath } from '../files/temporary';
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

const limit = bodyLimit({
  maxSize: JSON_MAX_BYTES,
  onError: () => {
    throw tooLarge(JSON_MAX_BYTES);
  },
});

const declaredLength = (request: HonoRequest): number => Number(request.header('content-length'));

const uploadPaths = new WeakMap<HonoRequest, string>();

/** Holds a body to its size, and gives an upload its room on disk for as long as the request lasts. */
export function sizeLimitOf({ upload }: Endpoint): MiddlewareHandler {
  // Node holds a body to its declared length, and `bodyLimit` builds a costly web stream only to read that header.
  if (!upload)
    return (http, next) => (declaredLength(http.req) <= JSON_MAX_BYTES ? next() : limit(http, next));
  return ({ req }, next) => {
    if (declaredLength(req) > upload.maxBytes + MULTIPART_OVERHEAD) throw tooLarge(upload.maxBytes);
    return withTemporaryPath((path) => {
      uploadPaths.set(req, path);
      return next();
    });
  };
}

const readJson = (request: HonoRequest): Promise<unknown> =>
  request.json().catch(() => {
    throw new Refusal(400, 'invalid_json', {
      en: 'The request’s body is not valid JSON.',
      fr: 'Le corps de la requête n’est pas du JSON valide.',
    });
  });

async function* bodyOf(request: HonoRequest, maxBytes: number): AsyncGenerator<Uint8Array> {
  let size = 0;
  for await (const piece of (request.raw.body ?? []) as AsyncIterable<Uint8Array>) {
    size += piece.length;
    if (size > maxBytes + MULTIPART_OVERHEAD) throw tooLarge(maxBytes);
    yield piece;
  }
}

/** A malformed or broken-off form has no file. A failed system call, as on a full disk, is not the sender's fault. */
function unlessMalformed(error: NodeJS.ErrnoException): undefined {
  if (error instanceof Refusal || error.syscall) throw error;
}

async function readUpload(request: HonoRequest, maxBytes: number): Promise<Upload> {
  const path = uploadPaths.get(request);
  if (!path) throw new Error('An upload must pass through sizeLimitOf.');
  const body = bodyOf(request, maxBytes);
  const file = await receiveFile(body, request.header('content-type'), path).catch(unlessMalformed);
  if (!file) throw invalidField('file', { en: 'Choose a file.', fr: 'Choisissez un fichier.' });
  if (file.size > maxBytes) throw tooLarge(maxBytes);
  return file;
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
