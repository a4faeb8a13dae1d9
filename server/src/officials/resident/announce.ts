import { inTransaction } from '../../context';
import { enqueue, job, type Job } from '../../jobs/job';
import { lockConversation, update } from '../conversations/store';
import { passOn } from '../letters/toOfficial';
import { acknowledge } from '../letters/toResident';
import { tellTeam } from '../letters/toTeam';

const BATCH = 20;

/** Composes a new message's mails, so that its sender does not wait for that. */
export const announceMessage = job<{ id: string }>('announce-message', (context, { id }) =>
  inTransaction(context, async (within) => {
    const conversation = await lockConversation(within.db, id);
    if (!conversation || conversation.announced || conversation.erased) return;
    await update(within.db, conversation, { announced: true });
    await acknowledge(within, conversation);
    await passOn(within, conversation, 'new');
    if (conversation.handling === 'team') await tellTeam(within, conversation, 'new');
  }),
);

/** Gives new messages a job each, so that one that fails holds up no other. */
export const dispatchNewMessages: Job<object> = job('dispatch-new-messages', (context) =>
  context.db.transaction(async (db) => {
    const taken = await db.rows<{ id: string }>(
      `delete from new_messages where number = any(array(select number from new_messages order by number limit $1))
       returning conversation_id as id`,
      [BATCH],
    );
    for (const message of taken) await enqueue(db, announceMessage, message);
    if (await db.run(`select from new_messages limit 1`)) await enqueue(db, dispatchNewMessages, {});
  }),
);
