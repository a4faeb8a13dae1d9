import { Readable } from 'node:stream';
import { found, invalidField } from '@belfry/core/api/refusal';
import { fileUrlOf, type FileSize, type StoredFile } from '@belfry/core/files/api';
import pLimit from 'p-limit';
import { inTransaction, type Context } from '../context';
import type { Db } from '../db/database';
import { download } from './download';

/** pg holds several copies of a value that it sends or receives, so a large file travels in pieces. */
export const PIECE_BYTES = 60 * 1024;

export interface PreparedFile {
  name: string;
  mediaType: string;
  size: number;
  content: Buffer | AsyncIterable<Buffer>;
  thumbnail: Buffer | null;
}

interface Ownership {
  /** A private file is served only by its feature's own route, which checks the reader and calls `sendFile`. */
  public: boolean;
  feature?: string;
  /** The device or user that sent it. */
  uploaderId?: string;
}

/** PostgreSQL joins the pieces: adding each to the row would write the whole file again every time. */
async function fillFile(db: Db, id: string, pieces: AsyncIterable<Buffer>): Promise<void> {
  await db.run(`create temporary table file_pieces (position serial, piece bytea)`);
  for await (const piece of pieces) await db.run(`insert into file_pieces (piece) values ($1)`, [piece]);
  await db.run(
    `update files set bytes = (select string_agg(piece, '' order by position) from file_pieces) where id = $1`,
    [id],
  );
  await db.run(`drop table file_pieces`);
}

const insertFile = (context: Context, file: PreparedFile, ownership: Ownership): Promise<StoredFile> =>
  inTransaction(context, async ({ db, now }) => {
    const { name, mediaType, size, content, thumbnail } = file;
    const { feature, uploaderId } = ownership;
    const isWhole = Buffer.isBuffer(content);
    const { id } = await db.one<{ id: string }>(
      `insert into files (public, feature, uploader_id, name, media_type, size, bytes, thumbnail, created_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning id`,
      [ownership.public, feature, uploaderId, name, mediaType, size, isWhole ? content : '', thumbnail, now],
    );
    if (!isWhole) await fillFile(db, id, content);
    return { id, url: fileUrlOf(id), name, mediaType, size };
  });

/** A file in pieces holds a connection for a while, so a crowd of them would leave none for anyone else. */
const fewAtATime = pLimit(2);

export const storeFile: typeof insertFile = (context, file, ownership) =>
  Buffer.isBuffer(file.content)
    ? insertFile(context, file, ownership)
    : fewAtATime(insertFile, context, file, ownership);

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

type Piece = Pick<PreparedFile, 'name' | 'mediaType' | 'size'> & { bytes: Buffer };

/** The columns are stored uncompressed, so PostgreSQL reads only the part that is asked for. */
const selectPiece = async (db: Db, id: string, size: FileSize, start: number): Promise<Piece> =>
  found(
    await db.first<Piece>(
      `select name, media_type, length(content) as size, substring(content from $3::int for $4::int) as bytes
       from (select *, coalesce(case when $2 then thumbnail end, bytes) as content from files where id = $1) as file`,
      [id, size === 'thumbnail', start + 1, PIECE_BYTES],
    ),
  );

/** Answers with a stored file. The caller has checked who is asking. A slow reader holds no connection. */
export async function sendFile(db: Db, id: string, size: FileSize, cacheControl?: string): Promise<Response> {
  const first = await selectPiece(db, id, size, 0);
  async function* pieces(): AsyncGenerator<Buffer> {
    yield first.bytes;
    for (let start = PIECE_BYTES; start < first.size; start += PIECE_BYTES)
      yield (await selectPiece(db, id, size, start)).bytes;
  }
  const content =
    first.size <= PIECE_BYTES ? first.bytes : { size: first.size, stream: Readable.from(pieces()) };
  return download(first.name, first.mediaType, content, cacheControl);
}
