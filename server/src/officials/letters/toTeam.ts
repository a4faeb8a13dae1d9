import type { Localized } from '@belfry/core/i18n/language';
import type { Context } from '../../context';
import { mailStaff } from '../../team/mailStaff';
import type { Conversation } from '../conversations/store';

const subjects = {
  new: { en: 'New message from a resident', fr: 'Nouveau message d’un habitant' },
  followed_up: { en: 'The resident has added to their message', fr: 'L’habitant a complété son message' },
  reopened: { en: 'The answer did not settle the question', fr: 'La réponse n’a pas réglé la question' },
  handed_to_team: { en: 'A message has been handed to the team', fr: 'Un message a été confié à l’équipe' },
  bounced: { en: 'Mail to an official came back', fr: 'Un e-mail destiné à un élu est revenu' },
  held: { en: 'An e-mail waits to be released', fr: 'Un e-mail retenu attend votre décision' },
} satisfies Record<string, Localized>;

export function tellTeam(
  context: Context,
  { id, ref }: Conversation,
  news: keyof typeof subjects,
): Promise<void> {
  const { en, fr } = subjects[news];
  return mailStaff(
    context,
    'messages',
    { en: `[${ref}] ${en}`, fr: `[${ref}] ${fr}` },
    `/staff/messages/${id}`,
  );
}
