import type { HeldMail } from '@belfry/core/officials/conversation';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Inline } from '@/components/Layout';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { confirm } from '@/store/confirmStore';
import { threadStrings } from './strings';

interface Props {
  mail: HeldMail;
  busy: boolean;
  onDecide(decision: 'release' | 'discard'): void;
  /** More buttons. */
  children?: ReactNode;
}

export function HeldMailCard({ mail, busy, onDecide, children }: Props): ReactNode {
  const t = useStrings(threadStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();

  async function discard(): Promise<void> {
    const question = { title: t('discardMail'), body: t('discardMailBody'), action: common('delete') };
    if (await confirm({ ...question, destructive: true })) onDecide('discard');
  }

  return (
    <Row
      icon="mail-unread-outline"
      tone="warning"
      title={t('held')}
      subtitle={[`${mail.from} · ${formats.dateTime(mail.receivedAt)}`, t(mail.reason)]}
    >
      <Card>
        <Text selectable>{mail.body}</Text>
        <Fact icon="attach-outline" text={mail.attachmentNames.join(', ')} />
      </Card>
      <Inline wrap>
        <Button
          kind="secondary"
          label={t(`release_${mail.author}`)}
          disabled={busy}
          onPress={() => onDecide('release')}
        />
        <Button kind="danger" label={common('delete')} disabled={busy} onPress={discard} />
        {children}
      </Inline>
    </Row>
  );
}
