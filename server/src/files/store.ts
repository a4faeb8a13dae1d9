import { found, invalidField } from '@belfry/core/api/refusal';
import { fileUrlOf, type FileSize, type StoredFile } from '@belfry/core/files/api';
import contentDisposition from 'content-disposition';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { PreparedFile } from './prepare';

interface Ownership {
  /** A private file is served only by its feature's own route, which checks the reader and calls `sendFile`. */
  public: boolean;
  feature?: string;
  /** The device or user that sent it. */
  uploaderId?: string;
}

export async function storeFile(
  { db, now }: Context,
  file: PreparedFile,
  ownership: Ownership,
): Promise<StoredFile> {
  const { name, mediaType, bytes, thumbnail } = file;
  const { id } = await db.one<{ id: string }>(
    `insert into files (public, feature, uploader_id, name, media_type, size, bytes, thumbnail, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning id`,
    [
      ownership.public,
      ownership.feature,
      ownership.uploaderId,
      name,
      mediaType,
      bytes.length,
      bytes,
      thumbnail,
      now,
    ],
  );
  return { id, url: fileUrlOf(id), name, mediaType, size: bytes.length };
}

/** Refuses `field` unless this caller uploaded each file, so that nobody attaches, and then reads, another's. */
export async function requireOwnUploads(
  db: Db,
  ids: readonly string[],
  uploaderId: string,
  field: string,
): Promise<void> {
  if (ids.length === 0) return;
  const owned = await db.run(`select from files where id = any($1) and uploader_id = $2`, [ids, uploaderId]);
  if (owned < ids.length) {
    throw invalidField(field, {
      en: 'A file did not arrive. Add it again.',
      fr: 'Un fichier n’est pas arrivé. Ajoutez-le à nouveau.',
    });
  }
}

/** The answer of a `download` route. */
export function download(
  name: string,
  mediaType: string,
  content: Buffer | string,
  cacheControl = 'no-store',
): Response {
  return new Response(content, {
    headers: {
      'Content-Type': mediaType,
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

/** Answers with a stored file. The caller has checked who is asking. */
export async function sendFile(db: Db, id: string, size: FileSize, cacheControl?: string): Promise<Response> {
  const file = found(
    await db.first<PreparedFile>(
      `select name, media_type, coalesce(case when $2 then thumbnail end, bytes) as bytes from files where id = $1`,
      [id, size === 'thumbnail'],
    ),
  );
  return download(file.name, file.mediaType, file.bytes, cacheControl);
}
