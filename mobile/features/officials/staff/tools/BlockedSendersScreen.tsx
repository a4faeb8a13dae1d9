import { listBlockedSenders, unblockSender, type BlockedSender } from '@belfry/core/officials/staffApi';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { useApiAction, useApiPages } from '@/hooks/useApi';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { toolStrings } from './strings';

function BlockedRow({
  sender: { id, ref, officialName, actorName, createdAt },
}: {
  sender: BlockedSender;
}): ReactNode {
  const t = useStrings(toolStrings);
  const formats = useFormats();
  const section = useSection();
  const { mutate, isPending } = useApiAction(unblockSender, { done: t('unblocked') });
  return (
    <Row
      icon="ban-outline"
      tone="bad"
      title={t('senderOf', { ref })}
      subtitle={[
        officialName ? t('blockedForOne', { name: officialName }) : t('blockedForAll'),
        t('blockedBy', { name: actorName, day: formats.date(createdAt) }),
      ]}
      trailing={
        <Inline wrap gap={12}>
          <Button kind="plain" label={t('openConversation', { ref })} onPress={() => section.open(id)} />
          <Button
            kind="secondary"
            label={t('unblock')}
            busy={isPending}
            onPress={() => mutate({ params: { id } })}
          />
        </Inline>
      }
    />
  );
}

export function BlockedSendersScreen(): ReactNode {
  const t = useStrings(toolStrings);
  return (
    <Screen title={t('blocked')} back="/staff/messages" backInPane scroll={false}>
      <QueryList
        query={useApiPages(listBlockedSenders)}
        empty={{ icon: 'ban-outline', title: t('blockedEmpty'), hint: t('blockedHint') }}
        renderItem={(sender) => <BlockedRow sender={sender} />}
      />
    </Screen>
  );
}
