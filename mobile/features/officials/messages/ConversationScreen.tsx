import { isUsable } from '@belfry/core/config/availability';
import type { MyConversation } from '@belfry/core/officials/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Fact } from '@/components/Fact';
import { Stack } from '@/components/Layout';
import { QueuedItems } from '@/components/outbox/QueuedItems';
import { QueryView, shownData } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Heading, Text } from '@/components/Text';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useQueued } from '@/services/outbox/outboxStore';
import { summaryStrings } from '../strings';
import { StatusPill } from '../thread/StatusPills';
import { AddressCard } from './AddressCard';
import { ConsentCard } from './ConsentCard';
import { followsUp, useMarkRead, useMyConversation } from './conversation.service';
import { Entries } from './Entries';
import { FollowUpForm } from './FollowUpForm';
import { OwnDataActions } from './OwnDataActions';
import { Progress } from './Progress';
import { Rating } from './Rating';
import { messageStrings } from './strings';

function Thread({ conversation, canWrite }: { conversation: MyConversation; canWrite: boolean }): ReactNode {
  const t = useStrings(messageStrings);
  const queued = useQueued('officials').filter(followsUp(conversation.id));
  return (
    <>
      <Stack gap={2}>
        <Heading variant="title">{conversation.subject}</Heading>
        <Text variant="small" colour="muted">
          {t('to', { name: conversation.officialName, role: conversation.officialRole })}
        </Text>
      </Stack>
      {conversation.handling === 'personal' && <Fact icon="lock-closed-outline" text={t('personal')} />}
      <ConsentCard conversation={conversation} />
      <Progress message={conversation} />
      <Entries entries={conversation.entries} />
      <QueuedItems items={queued} />
      {conversation.status === 'closed' && <Banner tone="neutral" text={t('closed')} />}
      {canWrite ? <Rating conversation={conversation} /> : <Banner tone="neutral" text={t('noFollowUp')} />}
      <AddressCard conversation={conversation} />
      <OwnDataActions conversation={conversation} />
    </>
  );
}

export function ConversationScreen(): ReactNode {
  const summary = useStrings(summaryStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMyConversation(id);
  const conversation = shownData(query);
  const canWrite = isUsable(useFeature('officials').availability);
  useMarkRead(conversation);
  return (
    <Screen
      title={conversation?.ref ?? summary('yourMessage')}
      back="/messages"
      actions={conversation && <StatusPill status={conversation.status} />}
      footer={canWrite && conversation?.canFollowUp && <FollowUpForm key={id} id={id} />}
    >
      <QueryView query={query}>{(found) => <Thread conversation={found} canWrite={canWrite} />}</QueryView>
    </Screen>
  );
}
