import type { Endpoint } from '@belfry/core/api/endpoint';
import { found, invalidField } from '@belfry/core/api/refusal';
import { DONE } from '@belfry/core/api/shapes';
import type { User } from '@belfry/core/auth/api';
import * as api from '@belfry/core/officials/inboxApi';
import { unblockSender } from '@belfry/core/officials/staffApi';
import type { Context } from '../../context';
import { requireOwnUploads } from '../../files/store';
import { route, type Answer, type Call, type Route } from '../../http/route';
import { findColleague } from '../../team/queries';
import { markAsAbuse, unblock } from '../conversations/abuse';
import { answer } from '../conversations/answer';
import { close } from '../conversations/close';
import { addEntry, storeAttachment } from '../conversations/entries';
import { requireNotEnded, requireTeamHandling, requireUnchanged } from '../conversations/guards';
import { advance, lockConversation, update, type Conversation } from '../conversations/store';
import { nameOf, record } from '../conversations/trail';
import { handOver } from '../conversations/handOver';
import { findOtherOfficial } from '../directory/queries';
import { decideOn, lockHeld } from '../incoming/held';
import { keepDraft } from './drafts';

/** The route of something that staff do to a conversation which the team may read. */
const action = <E extends Endpoint>(
  endpoint: E,
  act: (call: Call<E>, conversation: Conversation, by: string) => Promise<unknown>,
): Route =>
  route(endpoint, async (call) => {
    const { db, params, user } = call as Context & { params: { id: string }; user: User };
    const conversation = requireNotEnded(requireTeamHandling(found(await lockConversation(db, params.id))));
    await act(call, conversation, nameOf(user));
    return DONE as Answer<E>;
  });

async function note(context: Context, conversation: Conversation, body: string, by: string): Promise<void> {
  await addEntry(context, conversation.id, { kind: 'note', author: 'staff', authorName: by, body });
  await advance(context, conversation);
  await record(context, conversation, 'noted', { by });
}

async function assign(
  call: Call<typeof api.assignMessage>,
  conversation: Conversation,
  by: string,
): Promise<void> {
  const { assigneeId } = call.body;
  const assignee = assigneeId ? await findColleague(call.db, assigneeId) : undefined;
  if (assigneeId && !assignee)
    throw invalidField('assigneeId', {
      en: 'Pick someone in the team.',
      fr: 'Choisissez un membre de l’équipe.',
    });
  await update(call.db, conversation, { assigneeId });
  await record(call, conversation, assignee ? 'assigned' : 'unassigned', {
    by,
    to: assignee && nameOf(assignee),
  });
}

export const actionRoutes = [
  action(api.answerMessage, async (call, conversation, by) => {
    const { db, body, user } = call;
    requireUnchanged(conversation, body.version);
    await requireOwnUploads(db, body.attachmentIds, user.id, 'attachmentIds');
    await answer(call, conversation, { ...body, kind: 'answer', author: 'staff', authorName: by });
    await keepDraft(db, conversation.id, user.id, '');
  }),
  action(api.markAnsweredByPhone, async (call, conversation, by) => {
    if (call.body.note) await note(call, conversation, call.body.note, by);
    await answer(call, conversation, { kind: 'phone', author: 'staff', authorName: by, body: '' });
  }),
  action(api.saveDraft, ({ db, user, body }, { id }) => keepDraft(db, id, user.id, body.body)),
  action(api.addNote, (call, conversation, by) => note(call, conversation, call.body.body, by)),
  action(api.assignMessage, assign),
  action(api.closeMessage, close),
  action(api.markAbuse, (call, conversation, by) => markAsAbuse(call, conversation, null, by)),

  route(api.uploadStaffAttachment, (call) => storeAttachment(call, call.file, call.user.id), {
    transaction: false,
  }),
  route(api.transferMessage, async (call) => {
    const conversation = requireNotEnded(found(await lockConversation(call.db, call.params.id)));
    const official = await findOtherOfficial(
      call.db,
      call.body.officialId,
      conversation.officialId,
      'officialId',
    );
    return handOver(call, conversation, official, nameOf(call.user));
  }),
  route(api.decideHeldMail, async (call) => {
    const held = await lockHeld(call.db, call.params.id);
    requireTeamHandling(held.conversation);
    await decideOn(call, held, call.body.decision, nameOf(call.user));
    return DONE;
  }),
  route(unblockSender, async (call) => {
    await unblock(call, call.params.id, nameOf(call.user));
    return DONE;
  }),
];
