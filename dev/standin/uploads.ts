import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { StoredFile } from '@belfry/core/files/api';
import type { Upload } from '@belfry/server/http/route';
import { getMimeType } from 'hono/utils/mime';
import { byId, listsByDevice } from './route';

interface Uploads {
  store(call: { deviceId: string; file: Upload }): StoredFile;
  find(call: { deviceId: string }, id: string): StoredFile;
  send(call: { deviceId: string }, id: string): Response;
}

/** Residents' files, kept as they came. */
export function createUploads(): Uploads {
  const filesOf = listsByDevice<StoredFile & { bytes: Buffer }>();
  return {
    store(call) {
      const { name, path, size } = call.file;
      const mediaType = getMimeType(name) ?? 'application/octet-stream';
      const file = { id: randomUUID(), url: '', name, mediaType, size, bytes: readFileSync(path) };
      filesOf(call).push(file);
      return file;
    },
    find: (call, id) => byId(filesOf(call), id),
    send(call, id) {
      const { bytes, mediaType } = byId(filesOf(call), id);
      return new Response(bytes, { headers: { 'Content-Type': mediaType } });
    },
  };
}
