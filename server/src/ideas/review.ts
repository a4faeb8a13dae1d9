import { found } from '@belfry/core/api/refusal';
import type { Localized } from '@belfry/core/i18n/language';
import type { Idea } from '@belfry/core/ideas/api';
import type { Review } from '@belfry/core/ideas/staffApi';
import type { Context } from '../context';
import { notifyDevice } from '../notifications/notify';
import { lockIdea, saveReview } from './queries';

function newsOf(before: Idea, { status, answer }: Review): Localized | undefined {
  if (status === before.status) {
    const answered = answer !== '' && answer !== before.answer;
    return answered
      ? { en: 'The town has answered your idea', fr: 'La commune a répondu à votre idée' }
      : undefined;
  }
  return status === 'published'
    ? { en: 'Your idea is published', fr: 'Votre idée est publiée' }
    : { en: 'Your idea was not published', fr: 'Votre idée n’a pas été publiée' };
}

export async function review(context: Context, id: string, decision: Review): Promise<Idea> {
  const before = found(await lockIdea(context.db, id));
  const title = newsOf(before, decision);
  if (title) {
    const body = { en: 'Open My ideas to read more.', fr: 'Ouvrez Mes idées pour en savoir plus.' };
    await notifyDevice(context, before.deviceId, { feature: 'ideas', title, body, link: '/my-ideas' });
  }
  return saveReview(context.db, id, decision);
}
