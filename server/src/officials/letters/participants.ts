import { found } from '@belfry/core/api/refusal';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { cancelMail } from '../../mail/outbox';
import { hash } from '../../secrets';
import { lockConversation, type Conversation } from '../conversations/store';
import { newLinkToken } from './tokens';

export interface Participant {
  id: string;
  conversationId: string;
  role: 'resident' | 'official';
  email: string;
  name: string | null;
  revoked: boolean;
}

export interface Party {
  participant: Participant;
  conversation: Conversation;
}

const PAGES = { answer: '/answer', open: '/messages/open', not_me: '/messages/not-me' };
export type LinkPurpose = keyof typeof PAGES;
type Purpose = LinkPurpose | 'reply';

/** The conversation's present resident or official. `isNew` when nothing has been mailed to them yet. */
export function ensureParticipant(
  db: Db,
  { id, replyEmail, readerEmail, officialName }: Conversation,
  role: Participant['role'],
): Promise<Participant & { isNew: boolean }> {
  return db.one(
    `with added as (
       insert into participants (conversation_id, role, email, name) values ($1, $2, $3, $4)
       on conflict do nothing returning *
     )
     select *, true as is_new from added
     union all select *, false from participants where conversation_id = $1 and role = $2 and not revoked`,
    role === 'resident' ? [id, role, replyEmail, null] : [id, role, readerEmail, officialName],
  );
}

/** Locks a participant's conversation, and reads the participant as they are once it is locked. */
export async function lockParty(db: Db, participantId: string): Promise<Party> {
  const read = (): Promise<Participant> =>
    db.one(`select * from participants where id = $1`, [participantId]);
  const conversation = found(await lockConversation(db, (await read()).conversationId));
  return { conversation, participant: await read() };
}

/** Stops their reply addresses and links, and the mail to them that has not left yet. */
export async function revokeParticipants(
  db: Db,
  conversationIds: readonly string[],
  roles: readonly Participant['role'][],
): Promise<void> {
  const revoked = await db.rows<{ id: string }>(
    `update participants set revoked = true where conversation_id = any($1) and role = any($2) and not revoked
     returning id`,
    [conversationIds, roles],
  );
  await cancelMail(
    db,
    revoked.map(({ id }) => id),
  );
}

export async function saveToken(
  { db, now }: Context,
  { id }: Participant,
  purpose: Purpose,
  token: string,
): Promise<void> {
  await db.run(`insert into participant_tokens values ($1, $2, $3, $4) on conflict do nothing`, [
    hash(token),
    id,
    purpose,
    now,
  ]);
}

export async function issueLink(
  context: Context,
  participant: Participant,
  purpose: LinkPurpose,
): Promise<{ token: string; link: string }> {
  const token = newLinkToken();
  await saveToken(context, participant, purpose, token);
  return { token, link: `${context.settings.PUBLIC_URL}${PAGES[purpose]}/${token}` };
}

/** Whose these tokens are, in their order. Unknown ones are passed over. */
export const selectHolders = (
  db: Db,
  tokens: readonly string[],
  purpose?: Purpose,
): Promise<(Participant & { issuedAt: string })[]> =>
  db.rows(
    `select participants.*, issued_at from participant_tokens join participants on id = participant_id
     where token_hash = any($1) and purpose = coalesce($2, purpose)
     order by array_position($1, token_hash)`,
    [tokens.map(hash), purpose],
  );
