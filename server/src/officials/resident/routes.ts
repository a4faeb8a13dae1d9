import { DONE } from '@belfry/core/api/shapes';
import * as api from '@belfry/core/officials/api';
import { inTransaction } from '../../context';
import { download } from '../../files/download';
import { requireOwnUploads } from '../../files/store';
import { route, type Call } from '../../http/route';
import { isSenderBlocked, senderBlocked } from '../conversations/abuse';
import { selectEntries, sendAttachment, storeAttachment } from '../conversations/entries';
import { eraseConversations } from '../conversations/erase';
import { addFollowUp, rate } from '../conversations/followUp';
import { requireNotEnded } from '../conversations/guards';
import { update, type Conversation } from '../conversations/store';
import { decide } from '../conversations/handOver';
import { changeAddress, tryCode } from './address';
import { uploadLimits, writingLimits } from './limits';
import { asSenderSees, findOwn, lockOwn, selectOwn } from './queries';
import { takeMessage } from './send';
import { transcriptOf } from './transcript';

async function lockToWrite(
  call: Call<typeof api.followUp> | Call<typeof api.rateAnswer>,
): Promise<Conversation> {
  const conversation = requireNotEnded(await lockOwn(call));
  if (await isSenderBlocked(call, conversation)) throw senderBlocked();
  return conversation;
}

export const residentRoutes = [
  route(api.uploadAttachment, (call) => storeAttachment(call, call.file, call.deviceId), {
    limits: (call) => uploadLimits(call.deviceId, call.network()),
    transaction: false,
  }),
  route(api.sendMessage, takeMessage, {
    transaction: false,
    savesOwnResult: true,
    limits: (call) => writingLimits(call, call.body.replyEmail),
  }),

  route(api.listMyMessages, ({ db, deviceId, query }) => selectOwn(db, deviceId, query)),
  route(api.getMyConversation, async (call) => asSenderSees(call.db, await findOwn(call))),
  route(api.getMyAttachment, async (call) =>
    sendAttachment(call.db, (await findOwn(call)).id, call.params.fileId, call.query.size),
  ),
  route(api.exportMyConversation, async (call) => {
    const conversation = await findOwn(call);
    const entries = await selectEntries(call.db, conversation.id);
    const transcript = transcriptOf(conversation, entries, call.language, call.town.timeZone);
    return download(`${conversation.ref}.txt`, 'text/plain; charset=utf-8', transcript);
  }),
  route(api.eraseMyConversation, async (call) => {
    await eraseConversations(call, [(await lockOwn(call)).id]);
    return DONE;
  }),
  route(api.markMessageRead, async (call) => {
    await update(call.db, await lockOwn(call), { unread: false });
    return DONE;
  }),

  route(
    api.confirmAddress,
    async (call) => {
      const refusal = await inTransaction(call, async (within) =>
        tryCode(within, await lockOwn(within), call.body.code),
      );
      if (refusal) throw refusal;
      return DONE;
    },
    { transaction: false },
  ),
  route(
    api.correctAddress,
    async (call) => {
      await changeAddress(call, requireNotEnded(await lockOwn(call)), call.body.replyEmail);
      return DONE;
    },
    { limits: (call) => writingLimits(call, call.body.replyEmail) },
  ),
  route(api.decideHandover, async (call) => {
    await decide(call, await lockOwn(call), call.body.handoverId, call.body.agree);
    return DONE;
  }),

  route(
    api.followUp,
    async (call) => {
      const conversation = await lockToWrite(call);
      await requireOwnUploads(call.db, call.body.attachmentIds, call.deviceId, 'attachmentIds');
      await addFollowUp(call, conversation, call.body);
      return DONE;
    },
    { limits: writingLimits },
  ),
  route(api.rateAnswer, async (call) => {
    await rate(call, await lockToWrite(call), call.body.helpful);
    return DONE;
  }),
];
