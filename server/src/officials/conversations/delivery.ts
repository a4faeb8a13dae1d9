import { found } from '@belfry/core/api/refusal';
import { inTransaction, type Context } from '../../context';
import { job } from '../../jobs/job';
import type { MailOutcome } from '../../mail/outbox';
import { findOfficial } from '../directory/queries';
import { lockParty, type Party } from '../letters/participants';
import { DELIVERY_JOB, type Delivery } from '../letters/post';
import { tellTeam } from '../letters/toTeam';
import { askConsent } from './consent';
import { update } from './store';
import { record } from './trail';

/** Mail to a participant was refused, or came back. */
export async function recordBounce(context: Context, { participant, conversation }: Party): Promise<void> {
  const toOfficial = participant.role === 'official';
  if (participant.revoked || (toOfficial ? conversation.bounced : conversation.senderBounced)) return;
  await update(context.db, conversation, toOfficial ? { bounced: true } : { senderBounced: true });
  await record(context, conversation, toOfficial ? 'bounced' : 'sender_bounced', { to: participant.name });
  if (!toOfficial) return;
  await tellTeam(context, conversation, 'bounced');
  if (conversation.handling === 'personal' && conversation.waiting) {
    const official = found(await findOfficial(context.db, conversation.officialId));
    await askConsent(context, conversation, { reason: 'undeliverable', official, handling: 'team' });
  }
}

async function recordPassedOn(context: Context, { participant, conversation }: Party): Promise<void> {
  if (participant.revoked) return;
  await update(context.db, conversation, {
    status: conversation.waiting ? 'passed_on' : conversation.status,
    passedOnAt: conversation.passedOnAt ?? context.now.toISOString(),
  });
  await record(context, conversation, 'passed_on', { to: participant.name });
}

export const recordDelivery = job<Delivery & { outcome: MailOutcome }>(
  DELIVERY_JOB,
  async (context, { participantId, passesOn, outcome }) => {
    if (outcome === 'accepted' && !passesOn) return;
    await inTransaction(context, async (within) => {
      const party = await lockParty(within.db, participantId);
      await (outcome === 'accepted' ? recordPassedOn(within, party) : recordBounce(within, party));
    });
  },
);
