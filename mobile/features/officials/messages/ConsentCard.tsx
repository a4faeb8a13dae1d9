import { decideHandover, type MyConversation } from '@belfry/core/officials/api';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import { useApiAction } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { messageStrings } from './strings';

/** Asks the sender of a personal message whether it may have a new reader. */
export function ConsentCard({
  conversation: { id, officialName, handover },
}: {
  conversation: MyConversation;
}): ReactNode {
  const t = useStrings(messageStrings);
  const common = useStrings(commonStrings);
  const decision = useApiAction(decideHandover, { done: common('saved') });
  if (!handover) return null;
  const reader =
    handover.handling === 'team' && handover.officialName === officialName ? 'teamOnly' : handover.handling;
  const decide = (agree: boolean): void =>
    decision.mutate({ params: { id }, body: { handoverId: handover.id, agree } });
  return (
    <Row
      icon="lock-open-outline"
      tone="warning"
      title={t('consentTitle')}
      subtitle={t(handover.reason, { name: officialName })}
    >
      <Text>{t(`consent_${reader}`, { name: handover.officialName })}</Text>
      <Inline wrap>
        <Button
          kind="secondary"
          label={t('agree')}
          disabled={decision.isPending}
          onPress={() => decide(true)}
        />
        <Button
          kind="secondary"
          label={t(handover.reason === 'transfer' ? 'refuse' : 'refuseAndClose')}
          disabled={decision.isPending}
          onPress={() => decide(false)}
        />
      </Inline>
    </Row>
  );
}
