import { found } from '@belfry/core/api/refusal';
import * as api from '@belfry/core/officials/inboxApi';
import { listBlockedSenders } from '@belfry/core/officials/staffApi';
import { route, type Call } from '../../http/route';
import { selectBlockedSenders } from '../conversations/abuse';
import { findHandover } from '../conversations/consent';
import { selectTeamEntries, sendAttachment, withFileUrls } from '../conversations/entries';
import { requireTeamHandling } from '../conversations/guards';
import { findConversation } from '../conversations/store';
import { recordReading, selectTrail } from '../conversations/trail';
import { countHeldForTeam, selectHeldForTeam, selectHeldIn } from '../incoming/held';
import { findDraft } from './drafts';
import { countInbox, findInboxMessage, selectInbox } from './queries';

async function readConversation(call: Call<typeof api.getConversation>): Promise<api.StaffConversation> {
  const { db, params, user } = call;
  const message = found(await findInboxMessage(db, params.id));
  const readable = message.handling === 'team';
  if (readable) await recordReading(call, message.id, user);
  return {
    ...message,
    entries: readable
      ? withFileUrls(await selectTeamEntries(db, message.id), api.getStaffAttachment, params)
      : [],
    heldMail: readable ? await selectHeldIn(db, message.id) : [],
    trail: await selectTrail(db, message),
    handover: await findHandover(db, message.id),
    draft: await findDraft(db, message.id, user.id),
  };
}

export const readingRoutes = [
  route(api.listInbox, (call) => selectInbox(call, call.query, call.user.id)),
  route(api.getInboxCounts, async (call) => {
    const count = (view: api.InboxView): Promise<number> =>
      countInbox(call, { ...call.query, view }, call.user.id);
    return {
      toAnswer: await count('to_answer'),
      mine: await count('mine'),
      late: await count('late'),
      held: await countHeldForTeam(call.db),
    };
  }),
  route(api.getConversation, readConversation),
  route(api.getStaffAttachment, async ({ db, params, query }) => {
    requireTeamHandling(found(await findConversation(db, params.id)));
    return sendAttachment(db, params.id, params.fileId, query.size);
  }),
  route(api.listHeldMail, ({ db, query }) => selectHeldForTeam(db, query)),
  route(listBlockedSenders, ({ db, query }) => selectBlockedSenders(db, query)),
];
