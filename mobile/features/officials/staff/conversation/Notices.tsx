import type { StaffConversation } from '@belfry/core/officials/inboxApi';
import { unblockSender } from '@belfry/core/officials/staffApi';
import { awaitsAnswer } from '@belfry/core/officials/status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useApiAction } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { threadStrings } from '../../thread/strings';
import { toolStrings } from '../tools/strings';
import { conversationStrings } from './strings';

/** What staff should know of a conversation before they act on it. */
export function Notices({ conversation }: { conversation: StaffConversation }): ReactNode {
  const t = useStrings(conversationStrings);
  const thread = useStrings(threadStrings);
  const tool = useStrings(toolStrings);
  const unblocking = useApiAction(unblockSender, { done: tool('unblocked') });
  const { id, officialId, officialName: name } = conversation;
  const editOfficial = {
    label: t('editOfficial'),
    onPress: () => router.push(`/staff/officials/${officialId}`),
  };
  const unblock = {
    label: tool('unblock'),
    busy: unblocking.isPending,
    onPress: () => unblocking.mutate({ params: { id } }),
  };
  if (conversation.erased) return <Banner tone="neutral" icon="trash-outline" text={t('erased')} />;
  return (
    <>
      {conversation.handling === 'personal' && (
        <Banner tone="neutral" icon="lock-closed-outline" text={t('personal', { name })} />
      )}
      {awaitsAnswer(conversation) && (
        <>
          {conversation.withTeam && <Banner text={t('withTeam')} />}
          {conversation.bounced && (
            <Banner tone="warning" text={t('bounced', { name })} action={editOfficial} />
          )}
          {!conversation.officialHasAddress && (
            <Banner tone="warning" text={t('noAddress', { name })} action={editOfficial} />
          )}
        </>
      )}
      {conversation.senderBounced && <Banner tone="warning" text={t('senderBounced')} />}
      {conversation.handover && <Banner text={thread('consentAwaited')} />}
      {conversation.abusive && (
        <Banner tone="neutral" icon="ban-outline" text={t('abusive')} action={unblock} />
      )}
    </>
  );
}
