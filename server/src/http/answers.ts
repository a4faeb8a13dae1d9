import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { HonoRequest } from 'hono';
import { hash } from '../secrets';

const JSON_HEADERS = { 'Content-Type': 'application/json', 'X-Content-Type-Options': 'nosniff' };
const WORTH_COMPRESSING = 1024;

export const privateAnswer = (result: unknown): Response =>
  new Response(JSON.stringify(result), { headers: { 'Cache-Control': 'no-store', ...JSON_HEADERS } });

interface Variant {
  body: Buffer | null;
  status: number;
  headers: Record<string, string>;
}

/** A public answer, serialised and compressed once for all who ask for it. */
export interface SharedAnswer {
  etag: string;
  unchanged: Variant;
  plain: Variant;
  gzipped: Variant;
  byteLength: number;
}

export async function prepareSharedAnswer(result: unknown): Promise<SharedAnswer> {
  const json = JSON.stringify(result);
  const etag = `W/"${hash(json).slice(0, 24)}"`;
  const headers = { ETag: etag, 'Cache-Control': 'no-cache', Vary: 'Accept-Language, Accept-Encoding' };
  const variantOf = (body: Buffer, more?: object): Variant => ({
    body,
    status: 200,
    headers: { 'Content-Length': String(body.length), ...JSON_HEADERS, ...headers, ...more },
  });
  const bytes = Buffer.from(json);
  const compressed = bytes.length > WORTH_COMPRESSING ? await promisify(gzip)(bytes) : null;
  return {
    etag,
    unchanged: { body: null, status: 304, headers },
    plain: variantOf(bytes),
    gzipped: compressed ? variantOf(compressed, { 'Content-Encoding': 'gzip' }) : variantOf(bytes),
    byteLength: bytes.length + (compressed?.length ?? 0),
  };
}

export function sendSharedAnswer(
  { etag, unchanged, plain, gzipped }: SharedAnswer,
  request: HonoRequest,
): Response {
  const full = request.header('accept-encoding')?.includes('gzip') ? gzipped : plain;
  const variant = request.header('if-none-match')?.includes(etag) ? unchanged : full;
  return new Response(variant.body, variant);
}
