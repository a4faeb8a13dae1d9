import { found } from '@belfry/core/api/refusal';
import type { Handling, Handover, HandoverReason } from '@belfry/core/officials/conversation';
import type { StaffOfficial } from '@belfry/core/officials/staffApi';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { findOfficial } from '../directory/queries';
import { askSenderForConsent } from '../letters/toResident';
import { update, type Conversation } from './store';
import { record } from './trail';

export const addressOf = ({ active, email }: StaffOfficial): string | null => (active ? email : null);

export const findHandover = async (
  db: Db,
  conversationId: string,
): Promise<(Handover & { officialId: string }) | null> =>
  (await db.first<Handover & { officialId: string }>(
    `select handovers.*, name as official_name from handovers join officials on officials.id = official_id
     where conversation_id = $1`,
    [conversationId],
  )) ?? null;

export const dropHandover = (db: Db, conversationId: string): Promise<number> =>
  db.run(`delete from handovers where conversation_id = $1`, [conversationId]);

interface Proposal {
  reason: HandoverReason;
  official: StaffOfficial;
  /** By default it stays personal, provided that this official can be mailed. */
  handling?: Handling;
  by?: string;
}

/** A proposal replaces the one before under a new id, so that consent is only ever to what was shown. */
export async function askConsent(
  context: Context,
  conversation: Conversation,
  proposal: Proposal,
): Promise<void> {
  const { reason, official, handling = addressOf(official) ? 'personal' : 'team', by } = proposal;
  await dropHandover(context.db, conversation.id);
  await context.db.run(
    `insert into handovers (conversation_id, reason, official_id, handling) values ($1, $2, $3, $4)`,
    [conversation.id, reason, official.id, handling],
  );
  await update(context.db, conversation, { updatedAt: context.now.toISOString() });
  await record(context, conversation, 'consent_asked', { by });
  await askSenderForConsent(context, conversation, { reason, handling, officialName: official.name });
}

/** For a personal conversation whose official has left office, or no longer has the address that it went to. */
export async function offerNewReader(
  context: Context,
  conversation: Conversation,
  successor?: StaffOfficial,
): Promise<void> {
  const official = found(await findOfficial(context.db, conversation.officialId));
  const reason = official.active ? 'address_change' : 'departure';
  await askConsent(context, conversation, { reason, official: successor ?? official });
}
