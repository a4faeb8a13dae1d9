import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import busboy from 'busboy';
import type { Upload } from '../http/route';
import { OWNER_ONLY } from './temporary';

/** React Native percent-encodes a file's name, as RFC 7578 allows. Browsers leave a bare % as it is. */
function decoded(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

async function save(content: Readable, name: string, path: string): Promise<Upload> {
  const file = createWriteStream(path, { flags: 'wx', mode: OWNER_ONLY });
  await pipeline(content, file);
  return { name, path, size: file.bytesWritten };
}

/** Writes a multipart form's `file` to `path` as it arrives, so that no upload is ever whole in memory. */
export async function receiveFile(
  body: AsyncIterable<Uint8Array>,
  contentType: string | undefined,
  path: string,
): Promise<Upload | undefined> {
  const form = busboy({
    headers: { 'content-type': contentType },
    defParamCharset: 'utf8',
    limits: { fields: 0 },
  });
  let saving: Promise<Upload> | undefined;
  form.on('file', (field, content, { filename = '' }) => {
    // The form reports the same error.
    if (field !== 'file' || saving) return void content.on('error', () => undefined).resume();
    saving = save(content, decoded(filename), path);
    saving.catch((error: Error) => form.destroy(error));
  });
  await pipeline(body, form).finally(() => Promise.allSettled([saving]));
  return saving;
}
