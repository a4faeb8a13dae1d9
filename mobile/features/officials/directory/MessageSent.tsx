import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Reference } from '@/components/Reference';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { AddressCard } from '../messages/AddressCard';
import { useMyConversation } from '../messages/conversation.service';
import type { Receipt } from './MessageForm';
import { directoryStrings } from './strings';

export function MessageSent({ receipt }: { receipt: Receipt }): ReactNode {
  const t = useStrings(directoryStrings);
  const formats = useFormats();
  const conversation = useMyConversation(receipt.id).data;
  return (
    <>
      <EmptyState
        icon="checkmark-circle-outline"
        tone="good"
        title={t('sent')}
        hint={t('sentDue', { day: formats.day(receipt.dueOn, 'weekday') })}
        action={{ label: t('follow'), onPress: () => router.replace(`/messages/${receipt.id}`) }}
      >
        <Reference value={receipt.ref} />
      </EmptyState>
      {conversation && <AddressCard conversation={conversation} />}
    </>
  );
}
