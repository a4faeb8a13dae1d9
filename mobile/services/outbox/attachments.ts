import { z } from 'zod';
import { ApiError } from '../apiError';
import { shelve, shelvedUri } from '../files/fileShelf';
import type { LocalFile } from '../files/localFile';
import { newUuid } from '../uuid';
import { outboxStrings } from './strings';

export interface Attachment extends LocalFile {
  /** Names the copy that outlives a restart. Staff's files have none. */
  key?: string;
}

/** What an AttachmentsField holds: `request.body.omit({ photoIds: true }).extend({ files: attachments })`. */
export const attachments = z.array(z.custom<Attachment>());

export async function keepFile(file: LocalFile): Promise<Attachment> {
  const key = newUuid();
  await shelve(key, file.uri);
  return { ...file, key };
}

/** The file at an address that works now. */
export async function openAttachment({ key, ...file }: Attachment): Promise<LocalFile> {
  const uri = key ? await shelvedUri(key) : file.uri;
  if (!uri) throw new ApiError('refused', outboxStrings()('fileGone', { name: file.name }));
  return { ...file, uri };
}
