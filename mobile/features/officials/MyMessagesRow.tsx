import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { useStrings } from '@/hooks/useStrings';
import { useQueued } from '@/services/outbox/outboxStore';
import { outboxStrings } from '@/services/outbox/strings';
import { useMyMessages } from './officials.service';
import { summaryStrings } from './strings';

/** The way to My messages, for someone who has written. */
export function MyMessagesRow(): ReactNode {
  const t = useStrings(summaryStrings);
  const outbox = useStrings(outboxStrings);
  const { data: messages = [], hasNextPage } = useMyMessages();
  const [unsent] = useQueued('officials');
  const count = messages.length;
  const unread = messages.filter((message) => message.unread).length;
  if (count === 0 && !unsent) return null;
  return (
    <Row
      icon="chatbubbles-outline"
      title={t('myMessages')}
      subtitle={count > 0 ? t(hasNextPage ? 'manyConversations' : 'conversations', { count }) : null}
      trailing={
        unsent ? (
          <Pill tone={unsent.state === 'refused' ? 'bad' : 'warning'} label={outbox(unsent.state)} />
        ) : (
          unread > 0 && <Pill tone="action" label={t('unread', { count: unread })} />
        )
      }
      onPress={() => router.push('/messages')}
    />
  );
}
