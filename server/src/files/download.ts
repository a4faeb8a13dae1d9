import type { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';

/** Bytes that are read only as fast as they are sent. */
export interface Streamed {
  size: number;
  stream: Readable;
}

/** Unlike `Readable.toWeb`, it copies no piece and reads none before it is asked for. */
function toWeb(stream: Readable): ReadableStream<Uint8Array> {
  const pieces: AsyncIterator<Uint8Array> = stream[Symbol.asyncIterator]();
  return new ReadableStream(
    {
      async pull(controller) {
        const piece = await pieces.next();
        if (piece.done) controller.close();
        else controller.enqueue(piece.value);
      },
      cancel: () => void stream.destroy(),
    },
    { highWaterMark: 0 },
  );
}

/** The answer of a `download` route. */
export function download(
  name: string,
  mediaType: string,
  content: Buffer | string | Streamed,
  cacheControl = 'no-store',
): Response {
  const isWhole = typeof content === 'string' || Buffer.isBuffer(content);
  const body = isWhole ? content : toWeb(content.stream);
  return new Response(body, {
    headers: {
      'Content-Type': mediaType,
      'Content-Length': String(isWhole ? Buffer.byteLength(content) : content.size),
      'Content-Disposition': contentDisposition(name, {
        type: mediaType.startsWith('image/') ? 'inline' : 'attachment',
        fallback: name.replace(/[^ -~]/g, '_'),
      }),
      'Content-Security-Policy': "default-src 'none'; sandbox",
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': cacheControl,
    },
  });
}
