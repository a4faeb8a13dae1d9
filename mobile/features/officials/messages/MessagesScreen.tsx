import { isUsable } from '@belfry/core/config/availability';
import type { MyMessage } from '@belfry/core/officials/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { QueuedItems } from '@/components/outbox/QueuedItems';
import { Pill } from '@/components/Pill';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFeature, useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useQueued } from '@/services/outbox/outboxStore';
import { useMyMessages } from '../officials.service';
import { summaryStrings } from '../strings';
import { StatusPill } from '../thread/StatusPills';
import { WATCH_FOR_ANSWERS } from './conversation.service';
import { messageStrings } from './strings';

function MessageCard({ message }: { message: MyMessage }): ReactNode {
  const t = useStrings(messageStrings);
  const formats = useFormats();
  return (
    <Card onPress={() => router.push(`/messages/${message.id}`)}>
      <Inline wrap spread>
        <Inline wrap>
          <StatusPill status={message.status} />
          {message.unread && <Pill tone="action" label={t('new')} />}
        </Inline>
        <Text variant="caption" colour="muted">
          {`${message.ref} · ${formats.date(message.createdAt, 'short')}`}
        </Text>
      </Inline>
      <Text variant="strong">{message.subject}</Text>
      <Text variant="caption" colour="muted">
        {t('to', { name: message.officialName, role: message.officialRole })}
      </Text>
    </Card>
  );
}

export function MessagesScreen(): ReactNode {
  const t = useStrings(messageStrings);
  const summary = useStrings(summaryStrings);
  const messages = useMyMessages(WATCH_FOR_ANSWERS);
  const queued = useQueued('officials');
  const canWrite = isUsable(useFeature('officials').availability);
  const write = { label: t('write'), onPress: () => router.dismissTo('/officials') };
  const onlyQueued = queued.length > 0 && !messages.data?.length;
  return (
    <Screen title={summary('myMessages')} scroll={onlyQueued}>
      {onlyQueued ? (
        <QueuedItems items={queued} />
      ) : (
        <QueryList
          query={messages}
          header={queued.length > 0 && <QueuedItems items={queued} />}
          empty={{
            icon: 'chatbubbles-outline',
            title: t('empty'),
            hint: t('emptyHint'),
            action: canWrite ? write : undefined,
          }}
          renderItem={(message) => <MessageCard message={message} />}
        />
      )}
    </Screen>
  );
}
