import type { Context } from '../../context';
import type { Party } from '../letters/participants';
import { sendReceipt } from '../letters/toOfficial';
import { sendAnswer } from '../letters/toResident';
import { dropHandover } from './consent';
import { addEntry, type NewEntry, type Words } from './entries';
import { maskPrivate } from './masking';
import { advance, type Conversation } from './store';
import { record } from './trail';

/** Adds an answer, written or by phone, and sends it to the resident. */
export async function answer(context: Context, conversation: Conversation, entry: NewEntry): Promise<void> {
  const now = context.now.toISOString();
  await addEntry(context, conversation.id, entry);
  await dropHandover(context.db, conversation.id);
  const answered = await advance(context, conversation, {
    status: 'answered',
    answeredAt: now,
    firstAnsweredAt: conversation.firstAnsweredAt ?? now,
    awaitsRating: true,
    bounced: conversation.bounced && entry.author !== 'official',
  });
  await record(context, answered, entry.kind === 'phone' ? 'answered_by_phone' : 'answered', {
    by: entry.authorName,
  });
  await sendAnswer(context, answered);
}

/** `leftOut` names the attachments that could not be taken, for the receipt. */
export async function answerAsOfficial(
  context: Context,
  { conversation, participant }: Party,
  words: Words,
  leftOut: readonly string[] = [],
): Promise<void> {
  await answer(context, conversation, {
    kind: 'answer',
    author: 'official',
    authorName: participant.name,
    body: maskPrivate(words.body, [participant.email]),
    attachmentIds: words.attachmentIds,
  });
  // The conversation is no longer theirs, so the receipt would go to someone else.
  if (!participant.revoked) await sendReceipt(context, conversation, leftOut);
}
