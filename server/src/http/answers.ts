import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { HonoRequest } from 'hono';
import { hash } from '../secrets';

const JSON_HEADERS = { 'Content-Type': 'application/json', 'X-Content-Type-Options': 'nosniff' };
const WORTH_COMPRESSING = 1024;

export const privateAnswer = (result: unknown): Response =>
  new Response(JSON.stringify(result), { headers: { ...JSON_HEADERS, 'Cache-Control': 'no-store' } });

/** A public answer, serialised and compressed once for all who ask for it. */
export interface SharedAnswer {
  plain: Buffer;
  gzipped: Buffer | null;
  etag: string;
  byteLength: number;
}

export async function prepareSharedAnswer(result: unknown): Promise<SharedAnswer> {
  const json = JSON.stringify(result);
  const plain = Buffer.from(json);
  const gzipped = plain.length > WORTH_COMPRESSING ? await promisify(gzip)(plain) : null;
  return {
    plain,
    gzipped,
    etag: `W/"${hash(json).slice(0, 24)}"`,
    byteLength: plain.length + (gzipped?.length ?? 0),
  };
}

export function sendSharedAnswer({ plain, gzipped, etag }: SharedAnswer, request: HonoRequest): Response {
  const headers = {
    ...JSON_HEADERS,
    ETag: etag,
    'Cache-Control': 'no-cache',
    Vary: 'Accept-Language, Accept-Encoding',
  };
  if (request.header('if-none-match')?.includes(etag)) return new Response(null, { status: 304, headers });
  if (gzipped && request.header('accept-encoding')?.includes('gzip')) {
    return new Response(gzipped, { headers: { ...headers, 'Content-Encoding': 'gzip' } });
  }
  return new Response(plain, { headers });
}
