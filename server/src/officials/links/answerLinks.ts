import { notFound } from '@belfry/core/api/refusal';
import { DONE } from '@belfry/core/api/shapes';
import * as api from '@belfry/core/officials/linkApi';
import { HOUR } from '@belfry/core/time/days';
import { requireOwnUploads } from '../../files/store';
import { route } from '../../http/route';
import { markAsAbuse } from '../conversations/abuse';
import { answerAsOfficial } from '../conversations/answer';
import { findHandover } from '../conversations/consent';
import { selectEntries, sendAttachment, storeAttachment, withFileUrls } from '../conversations/entries';
import { requireNotEnded, requireUnchanged } from '../conversations/guards';
import type { Conversation } from '../conversations/store';
import { handOver } from '../conversations/handOver';
import { findOtherOfficial, selectAllOfficials } from '../directory/queries';
import { decideOn, lockHeld, selectHeldIn } from '../incoming/held';
import type { Party } from '../letters/participants';
import { tellOfficial } from '../letters/toOfficial';
import { uploadLimits } from '../resident/limits';
import { linkExpired, openLink, requireOpen, type LinkCall } from './openLink';

async function asOfficialSees(
  { db, params }: LinkCall,
  conversation: Conversation,
): Promise<api.OfficialsConversation> {
  const { id, officialId } = conversation;
  return {
    ...conversation,
    entries: withFileUrls(await selectEntries(db, id), api.getLinkAttachment, params),
    handover: await findHandover(db, id),
    heldMail: await selectHeldIn(db, id),
    colleagues: (await selectAllOfficials(db)).filter(
      (official) => official.active && official.id !== officialId,
    ),
  };
}

async function lockToAct(call: LinkCall): Promise<Party> {
  const party = requireOpen(await openLink(call, 'answer', 'lock'));
  requireNotEnded(party.conversation);
  return party;
}

export const answerLinkRoutes = [
  route(api.getAnswerLink, async (call) => {
    const { state, conversation } = await openLink(call, 'answer');
    return { state, conversation: state === 'open' ? await asOfficialSees(call, conversation) : null };
  }),
  route(
    api.renewAnswerLink,
    async (call) => {
      const { state, conversation } = await openLink(call, 'answer', 'lock');
      if (state === 'revoked') throw linkExpired();
      await tellOfficial(call, conversation, 'renewed');
      return DONE;
    },
    { limits: ({ params }) => [[{ name: 'link-renewals', most: 3, per: HOUR }, params.token]] },
  ),

  route(api.getLinkAttachment, async (call) => {
    const { db, params, query, settings } = call;
    const { state, conversation } = await openLink(call, 'answer');
    // These links are opened straight from a mail, so an old one leads to the page that explains.
    if (state !== 'open') return Response.redirect(`${settings.PUBLIC_URL}/answer/${params.token}`, 302);
    return sendAttachment(db, conversation.id, params.fileId, query.size);
  }),
  route(
    api.uploadLinkAttachment,
    async (call) =>
      storeAttachment(call, call.file, requireOpen(await openLink(call, 'answer')).participant.id),
    { limits: (call) => uploadLimits(call.params.token, call.network()), transaction: false },
  ),

  route(api.answerByLink, async (call) => {
    const { conversation, participant } = await lockToAct(call);
    requireUnchanged(conversation, call.body.version);
    await requireOwnUploads(call.db, call.body.attachmentIds, participant.id, 'attachmentIds');
    await answerAsOfficial(call, { conversation, participant }, call.body);
    return DONE;
  }),
  route(api.handOverByLink, async (call) => {
    const { conversation } = await lockToAct(call);
    const colleague = await findOtherOfficial(
      call.db,
      call.body.officialId,
      conversation.officialId,
      'officialId',
    );
    return handOver(call, conversation, colleague, conversation.officialName);
  }),
  route(api.blockByLink, async (call) => {
    const { conversation } = await lockToAct(call);
    await markAsAbuse(call, conversation, conversation.officialId, conversation.officialName);
    return DONE;
  }),
  route(api.decideHeldMailByLink, async (call) => {
    const { conversation } = await lockToAct(call);
    const held = await lockHeld(call.db, call.params.id);
    if (held.conversation.id !== conversation.id) throw notFound();
    await decideOn(call, held, call.body.decision, conversation.officialName);
    return DONE;
  }),
];
