import { found } from '@belfry/core/api/refusal';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import type { HeldMail } from '@belfry/core/officials/conversation';
import type { Context } from '../../context';
import { countRows } from '../../db/counts';
import type { Db } from '../../db/database';
import { selectPage } from '../../db/pages';
import { requireNotEnded } from '../conversations/guards';
import { record } from '../conversations/trail';
import { parseMail } from './parse';
import { acceptReply, readReply } from './reply';
import { lockMail, settle, type StoredMail } from './store';

const HELD = `
  select incoming_mail.id, conversation_id, ref, role as author, received_at, held ->> 'reason' as reason,
    held ->> 'from' as "from", held ->> 'body' as body, held -> 'attachmentNames' as attachment_names
  from incoming_mail
  join participants on participants.id = participant_id
  join conversations on conversations.id = conversation_id
  where outcome = 'held'`;
const HELD_FOR_TEAM = `${HELD} and handling = 'team'`;

export const selectHeldForTeam = (db: Db, query: PageQuery): Promise<Page<HeldMail>> =>
  selectPage(db, { sql: HELD_FOR_TEAM, orderBy: ['received_at', 'id'] }, query);

export const countHeldForTeam = (db: Db): Promise<number> => countRows(db, `(${HELD_FOR_TEAM}) as held`);

export const selectHeldIn = (db: Db, conversationId: string): Promise<HeldMail[]> =>
  db.rows(`${HELD} and conversation_id = $1 order by received_at`, [conversationId]);

export const lockHeld = async (db: Db, id: string): Promise<StoredMail> =>
  found(await lockMail(db, id, 'held'));

export async function decideOn(
  context: Context,
  held: StoredMail,
  decision: 'release' | 'discard',
  by: string,
): Promise<void> {
  const { db } = context;
  await record(context, held.conversation, decision === 'release' ? 'mail_released' : 'mail_discarded', {
    by,
  });
  if (decision === 'discard') {
    await settle(db, held.id, 'discarded');
    return;
  }
  requireNotEnded(held.conversation);
  const reply = await readReply(db, held.participant, await parseMail(held.raw));
  await settle(db, held.id, await acceptReply(context, held, reply));
}
