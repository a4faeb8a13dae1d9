import { API_PREFIX, pathOf, type Endpoint } from '@belfry/core/api/endpoint';
import { found } from '@belfry/core/api/refusal';
import type { FileSize, StoredFile } from '@belfry/core/files/api';
import type { Entry } from '@belfry/core/officials/conversation';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepareFile } from '../../files/prepare';
import { sendFile, storeFile } from '../../files/store';
import type { Upload } from '../../http/route';

/** What someone wrote, and the stored files that go with it. */
export interface Words {
  body: string;
  attachmentIds?: readonly string[];
}

export type NewEntry = Words & Pick<Entry, 'kind' | 'author' | 'authorName'>;

/** The first message's text, for a query on `conversations`. */
export const FIRST_BODY = `(select body from conversation_entries where conversation_id = conversations.id order by number limit 1)`;

export async function addEntry({ db, now }: Context, conversationId: string, entry: NewEntry): Promise<void> {
  await db.run(
    `with entry as (
       insert into conversation_entries (conversation_id, kind, author, author_name, body, created_at)
       values ($1, $2, $3, $4, $5, $6) returning id
     )
     insert into conversation_files (entry_id, file_id, position)
     select entry.id, attached.* from entry, unnest($7::uuid[]) with ordinality as attached`,
    [conversationId, entry.kind, entry.author, entry.authorName, entry.body, now, entry.attachmentIds ?? []],
  );
}

/** All the entries, as the team sees them. Their files get addresses from `withFileUrls`. */
export const selectTeamEntries = (db: Db, conversationId: string): Promise<Entry[]> =>
  db.rows(
    `select id, kind, author, author_name, body, created_at, (
       select coalesce(json_agg(
         json_build_object('id', files.id, 'url', '', 'name', name, 'mediaType', media_type, 'size', size)
         order by position), '[]')
       from conversation_files join files on files.id = file_id where entry_id = entries.id
     ) as attachments
     from conversation_entries as entries where conversation_id = $1 order by number`,
    [conversationId],
  );

/** The entries as the resident and the official see them: no notes, and no clerk's name. */
export const selectEntries = async (db: Db, conversationId: string): Promise<Entry[]> =>
  (await selectTeamEntries(db, conversationId))
    .filter(({ kind }) => kind !== 'note')
    .map((entry) => (entry.author === 'staff' ? { ...entry, authorName: null } : entry));

export const withFileUrls = (entries: Entry[], route: Endpoint, params: object): Entry[] =>
  entries.map((entry) => ({
    ...entry,
    attachments: entry.attachments.map((file) => ({
      ...file,
      url: API_PREFIX + pathOf(route, { ...params, fileId: file.id }),
    })),
  }));

export const storeAttachment = async (
  context: Context,
  file: Upload,
  uploaderId: string,
): Promise<StoredFile> =>
  storeFile(context, await prepareFile(file, 'image-or-pdf'), {
    public: false,
    feature: 'officials',
    uploaderId,
  });

/** Answers with a file if it belongs to this conversation, whose reader the caller has checked. */
export async function sendAttachment(
  db: Db,
  conversationId: string,
  fileId: string,
  size: FileSize,
): Promise<Response> {
  found(
    await db.first(
      `select from conversation_files join conversation_entries on id = entry_id
       where file_id = $2 and conversation_id = $1`,
      [conversationId, fileId],
    ),
  );
  return sendFile(db, fileId, size);
}
