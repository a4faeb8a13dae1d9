import { found, Refusal } from '@belfry/core/api/refusal';
import type { TransferResult } from '@belfry/core/officials/conversation';
import type { StaffOfficial } from '@belfry/core/officials/staffApi';
import type { Context } from '../../context';
import { findOfficial, holdOfficial } from '../directory/queries';
import { revokeParticipants } from '../letters/participants';
import { passOn } from '../letters/toOfficial';
import { tellSender } from '../letters/toResident';
import { tellTeam } from '../letters/toTeam';
import { close } from './close';
import { addressOf, askConsent, dropHandover, findHandover } from './consent';
import { reopening } from './reopening';
import { advance, update, type Conversation } from './store';
import { record } from './trail';

async function moveTo(
  context: Context,
  before: Conversation,
  official: StaffOfficial,
  by?: string,
): Promise<void> {
  await revokeParticipants(context.db, [before.id], ['official']);
  const conversation = await advance(context, before, {
    ...reopening(context, before),
    officialId: official.id,
    readerEmail: addressOf(official),
    status: 'received',
    passedOnAt: null,
    remindedOn: null,
    withTeam: false,
    bounced: false,
  });
  await record(context, conversation, 'transferred', { by, to: official.name });
  await passOn(context, conversation, 'transferred');
  if (!conversation.readerEmail) await tellTeam(context, conversation, 'handed_to_team');
  await tellSender(context, conversation, 'transferred');
}

async function moveToTeam(context: Context, before: Conversation, by?: string): Promise<void> {
  if (before.withTeam) return;
  const conversation = await advance(context, before, { ...reopening(context, before), withTeam: true });
  await record(context, conversation, 'handed_to_team', { by });
  await tellTeam(context, conversation, 'handed_to_team');
  await tellSender(context, conversation, 'handed_to_team');
}

/** Hands a conversation to a colleague or, without one, to the team. For a personal one, it only asks. */
export async function handOver(
  context: Context,
  conversation: Conversation,
  colleague: StaffOfficial | undefined,
  by: string,
): Promise<TransferResult> {
  if (conversation.handling === 'personal') {
    const official = colleague ?? found(await findOfficial(context.db, conversation.officialId));
    const handling = colleague ? undefined : 'team';
    await askConsent(context, conversation, { reason: 'transfer', official, handling, by });
    return { outcome: 'consent_asked' };
  }
  await (colleague ? moveTo(context, conversation, colleague, by) : moveToTeam(context, conversation, by));
  return { outcome: 'transferred' };
}

async function keepReader(context: Context, conversation: Conversation): Promise<void> {
  await record(context, conversation, 'consent_refused');
  if (!conversation.waiting) return;
  if (!conversation.readerEmail || conversation.bounced) await close(context, conversation);
  else await passOn(context, conversation, 'consent_refused');
}

export async function decide(
  context: Context,
  before: Conversation,
  handoverId: string,
  agree: boolean,
): Promise<void> {
  const { db } = context;
  const handover = await findHandover(db, before.id);
  if (handover?.id !== handoverId) {
    throw new Refusal(409, 'handover_changed', {
      en: 'This request has changed. Open the conversation again to see where it stands.',
      fr: 'Cette demande a changé. Rouvrez la conversation pour voir où elle en est.',
    });
  }
  await dropHandover(db, before.id);
  if (!agree) return keepReader(context, before);

  const { handling, reason } = handover;
  const isSameOfficial = handover.officialId === before.officialId;
  // A change to the conversation's own official waits for this conversation, so waiting for it would deadlock.
  const official = found(await (isSameOfficial ? findOfficial : holdOfficial)(db, handover.officialId));
  // The proposed reader can no longer be mailed, and the sender has not agreed to the team.
  if (handling === 'personal' && !addressOf(official))
    return askConsent(context, before, { reason, official });

  await record(context, before, 'consent_given');
  const conversation = await update(db, before, { handling, readerEmail: addressOf(official) });
  const isForTeam = handling === 'team' && isSameOfficial;
  await (isForTeam ? moveToTeam(context, conversation) : moveTo(context, conversation, official));
}
