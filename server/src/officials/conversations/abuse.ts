import { found, Refusal } from '@belfry/core/api/refusal';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import type { BlockedSender } from '@belfry/core/officials/staffApi';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { NEWEST_FIRST, selectPage } from '../../db/pages';
import { keyedHash } from '../../secrets';
import { dropHandover } from './consent';
import { advance, lockConversation, type Conversation } from './store';
import { record } from './trail';

export const senderBlocked = (): Refusal =>
  new Refusal(403, 'sender_blocked', {
    en: 'Your messages are no longer accepted here. If you think this is a mistake, contact the town hall.',
    fr: 'Vos messages ne sont plus acceptés ici. S’il s’agit d’une erreur, contactez la mairie.',
  });

export async function isSenderBlocked(
  { db, settings }: Context,
  conversation: Conversation,
): Promise<boolean> {
  const { blocked } = await db.one<{ blocked: boolean }>(`select is_sender_blocked($1, $2, $3) as blocked`, [
    conversation.deviceId,
    keyedHash(settings, conversation.replyEmail),
    conversation.officialId,
  ]);
  return blocked;
}

/** Closes a conversation and blocks its sender from one official or, with null, from all. */
export async function markAsAbuse(
  context: Context,
  conversation: Conversation,
  officialId: string | null,
  by: string,
): Promise<void> {
  const { db, now, settings } = context;
  // An unconfirmed address may be a bystander's, who would be silenced in the abuser's place.
  const emailHash =
    conversation.addressState === 'confirmed' ? keyedHash(settings, conversation.replyEmail) : null;
  await db.run(
    `insert into blocked_senders (conversation_id, device_id, email_hash, official_id, actor_name, created_at)
     values ($1, $2, $3, $4, $5, $6)`,
    [conversation.id, conversation.deviceId, emailHash, officialId, by, now],
  );
  await dropHandover(db, conversation.id);
  await advance(context, conversation, { status: 'closed', abusive: true, awaitsRating: false });
  await record(context, conversation, 'marked_abuse', { by });
}

export async function unblock(context: Context, conversationId: string, by: string): Promise<void> {
  const conversation = found(await lockConversation(context.db, conversationId));
  if (!conversation.abusive) return;
  await context.db.run(`delete from blocked_senders where conversation_id = $1`, [conversationId]);
  await advance(context, conversation, { abusive: false });
  await record(context, conversation, 'unblocked', { by });
}

export const selectBlockedSenders = (db: Db, query: PageQuery): Promise<Page<BlockedSender>> =>
  selectPage(
    db,
    {
      sql: `select conversations.id, ref, officials.name as official_name, actor_name, blocked.created_at
            from blocked_senders as blocked
            join conversations on conversations.id = conversation_id
            left join officials on officials.id = blocked.official_id`,
      ...NEWEST_FIRST,
    },
    query,
  );
