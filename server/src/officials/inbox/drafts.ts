import type { Db } from '../../db/database';

export async function findDraft(db: Db, conversationId: string, userId: string): Promise<string> {
  const draft = await db.first<{ body: string }>(
    `select body from conversation_drafts where conversation_id = $1 and user_id = $2`,
    [conversationId, userId],
  );
  return draft?.body ?? '';
}

export const keepDraft = (db: Db, conversationId: string, userId: string, body: string): Promise<number> =>
  db.run(
    `insert into conversation_drafts values ($1, $2, $3)
     on conflict (conversation_id, user_id) do update set body = $3`,
    [conversationId, userId, body],
  );
