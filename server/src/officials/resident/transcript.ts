import type { Language } from '@belfry/core/i18n/language';
import type { Entry } from '@belfry/core/officials/conversation';
import { formatsFor } from '@belfry/core/time/formats';
import type { Conversation } from '../conversations/store';
import { officialWording } from '../letters/officialWording';

/** A conversation as plain text, for its sender to keep. */
export function transcriptOf(
  conversation: Conversation,
  entries: readonly Entry[],
  language: Language,
  timeZone: string,
): string {
  const { ref, subject, senderName, replyEmail, officialName, officialRole } = conversation;
  const say = officialWording[language];
  const sender = [senderName, replyEmail].filter(Boolean).join(', ');
  const paragraphs = entries.map(({ author, authorName, kind, body, attachments, createdAt }) => [
    `${author === 'resident' ? sender : (authorName ?? say.team)} · ${formatsFor(language, timeZone).dateTime(createdAt, 'long')}`,
    kind === 'phone' ? say.byPhone : body,
    ...attachments.map(({ name }) => say.attachment(name)),
  ]);
  const heading = [`${ref} · ${subject}`, `${officialName}, ${officialRole}`];
  return [heading, ...paragraphs].map((lines) => `${lines.join('\n')}\n`).join('\n');
}
