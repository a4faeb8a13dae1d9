import type { HeldMail } from '@belfry/core/officials/conversation';
import { decideHeldMail, listHeldMail } from '@belfry/core/officials/inboxApi';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { useApiAction, useApiPages } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { HeldMailCard } from '../../thread/HeldMailCard';
import { toolStrings } from './strings';

export function StaffHeldMail({ mail, children }: { mail: HeldMail; children?: ReactNode }): ReactNode {
  const { mutate, isPending } = useApiAction(decideHeldMail);
  return (
    <HeldMailCard
      mail={mail}
      busy={isPending}
      onDecide={(decision) => mutate({ params: { id: mail.id }, body: { decision } })}
    >
      {children}
    </HeldMailCard>
  );
}

export function HeldMailScreen(): ReactNode {
  const t = useStrings(toolStrings);
  const section = useSection();
  return (
    <Screen title={t('held')} back="/staff/messages" backInPane scroll={false}>
      <QueryList
        query={useApiPages(listHeldMail)}
        empty={{ icon: 'mail-open-outline', title: t('heldEmpty'), hint: t('heldHint') }}
        renderItem={(mail) => (
          <StaffHeldMail mail={mail}>
            <Button
              kind="plain"
              label={t('openConversation', { ref: mail.ref })}
              onPress={() => section.open(mail.conversationId)}
            />
          </StaffHeldMail>
        )}
      />
    </Screen>
  );
}
