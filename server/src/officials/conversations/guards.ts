import { Refusal } from '@belfry/core/api/refusal';
import type { Conversation } from './store';

export const isEnded = ({ abusive, erased }: Conversation): boolean => abusive || erased;

export function requireNotEnded(conversation: Conversation): Conversation {
  if (!isEnded(conversation)) return conversation;
  throw new Refusal(409, 'conversation_ended', {
    en: 'This conversation has ended, so nothing can be added to it.',
    fr: 'Cette conversation est terminée : rien ne peut y être ajouté.',
  });
}

export function requireUnchanged(conversation: Conversation, seenVersion = conversation.version): void {
  if (seenVersion === conversation.version) return;
  throw new Refusal(409, 'conversation_changed', {
    en: 'This conversation changed while you were writing. Read what is new, then send your answer again.',
    fr: 'Cette conversation a changé pendant que vous écriviez. Lisez les nouveautés, puis renvoyez votre réponse.',
  });
}

export function requireTeamHandling(conversation: Conversation): Conversation {
  if (conversation.handling === 'team') return conversation;
  throw new Refusal(403, 'personal_message', {
    en: 'This message is personal: only its official can read or answer it.',
    fr: 'Ce message est personnel : seul son destinataire peut le lire ou y répondre.',
  });
}
