import { awaitsAnswer } from '@belfry/core/officials/status';
import { useStrings } from '@/hooks/useStrings';
import type { Summary } from '@/registry/extension';
import { useQueued } from '@/services/outbox/outboxStore';
import { outboxStrings } from '@/services/outbox/strings';
import { useMyMessages } from './officials.service';
import { summaryStrings } from './strings';

/** The message that most needs its sender's eye: one not sent, a new answer, other news, then one that waits. */
export function useMessageSummary(): Summary | null {
  const t = useStrings(summaryStrings);
  const outbox = useStrings(outboxStrings);
  const [unsent] = useQueued('officials');
  const messages = useMyMessages().data ?? [];
  const withNews = messages.filter(({ unread }) => unread);
  const message = withNews.find(({ answered }) => answered) ?? withNews[0] ?? messages.find(awaitsAnswer);
  const label = t('yourMessage');
  if (unsent) return { label, value: outbox(unsent.state), detail: unsent.title, href: '/messages' };
  if (!message) return null;
  return { label, value: t(message.status), detail: message.officialName, href: `/messages/${message.id}` };
}
