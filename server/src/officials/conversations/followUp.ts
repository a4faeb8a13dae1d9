import { Refusal } from '@belfry/core/api/refusal';
import type { Context } from '../../context';
import { passOn } from '../letters/toOfficial';
import { tellTeam } from '../letters/toTeam';
import { offerNewReader } from './consent';
import { addEntry, type Words } from './entries';
import { reopening } from './reopening';
import { advance, update, type Conversation } from './store';
import { record } from './trail';

async function reopen(
  context: Context,
  before: Conversation,
  why: 'followed_up' | 'reopened',
): Promise<void> {
  const conversation = await advance(context, before, reopening(context, before));
  await record(context, conversation, why);
  await passOn(context, conversation, why);
  if (conversation.handling === 'team') await tellTeam(context, conversation, why);
  else if (!conversation.readerEmail && !before.waiting) await offerNewReader(context, conversation);
}

export async function addFollowUp(context: Context, conversation: Conversation, words: Words): Promise<void> {
  await addEntry(context, conversation.id, {
    ...words,
    kind: 'message',
    author: 'resident',
    authorName: null,
  });
  await reopen(context, conversation, 'followed_up');
}

export async function rate(context: Context, conversation: Conversation, helpful: boolean): Promise<void> {
  if (!conversation.answered) {
    throw new Refusal(409, 'not_answered', {
      en: 'There is no new answer to rate yet.',
      fr: 'Il n’y a pas encore de nouvelle réponse à évaluer.',
    });
  }
  if (helpful && !conversation.awaitsRating) return;
  const rated = await update(context.db, conversation, { helpful, awaitsRating: false });
  await (helpful ? record(context, rated, 'found_helpful') : reopen(context, rated, 'reopened'));
}
