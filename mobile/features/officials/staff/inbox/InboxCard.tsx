import type { InboxMessage } from '@belfry/core/officials/inboxApi';
import { awaitsAnswer } from '@belfry/core/officials/status';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, type CardProps } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { useTextScale } from '@/hooks/useWindow';
import { DuePill } from '../../thread/StatusPills';
import { inboxStrings } from './strings';

/** Its subject, or why staff see none. */
export const titleOf = ({ subject, erased }: InboxMessage): string =>
  subject ?? inboxStrings()(erased ? 'erased' : 'personal');

export function InboxPill({ message }: { message: InboxMessage }): ReactNode {
  const t = useStrings(inboxStrings);
  if (message.abusive) return <Pill tone="bad" label={t('abuse')} />;
  const bounced = message.senderBounced || (message.bounced && awaitsAnswer(message));
  if (bounced && message.status !== 'closed') return <Pill tone="bad" label={t('bounced')} />;
  return <DuePill message={message} />;
}

export function InboxCard({ message, ...card }: CardProps & { message: InboxMessage }): ReactNode {
  const t = useStrings(inboxStrings);
  const scale = useTextScale();
  const lead = [styles.lead, { flexBasis: 150 * scale }];
  const unreachable = !message.officialHasAddress && awaitsAnswer(message);
  return (
    <Card {...card}>
      <Inline wrap>
        <Inline gap={6} style={lead}>
          {message.handling === 'personal' && <Icon name="lock-closed-outline" size={16} colour="text" />}
          <Text variant="strong" grow numberOfLines={Math.round(2 * scale)}>
            {titleOf(message)}
          </Text>
        </Inline>
        <InboxPill message={message} />
      </Inline>
      <Inline wrap>
        <Text variant="caption" colour="muted" style={lead}>
          {t('to', { name: message.officialName })}
          {unreachable && <Text variant="caption" colour="warning">{` (${t('noAddress')})`}</Text>}
          {message.assigneeName ? ` · ${message.assigneeName}` : null}
        </Text>
        <Text variant="caption" colour="muted">
          {message.ref}
        </Text>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ lead: { flexGrow: 1, flexShrink: 1 } });
