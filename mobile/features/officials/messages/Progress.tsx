import type { ConversationFacts } from '@belfry/core/officials/conversation';
import { daysLeft, stepsOf } from '@belfry/core/officials/status';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { useIsCramped } from '@/hooks/useWindow';
import { summaryStrings } from '../strings';
import { messageStrings } from './strings';

export function Progress({ message }: { message: ConversationFacts }): ReactNode {
  const t = useStrings(messageStrings);
  const summary = useStrings(summaryStrings);
  const formats = useFormats();
  const left = daysLeft(message, useToday());
  const inColumn = useIsCramped();
  return (
    <Card>
      <Inline wrap role="list">
        {stepsOf(message).map(({ step, at }) => (
          <Stack key={step} gap={2} role="listitem" style={inColumn ? styles.line : styles.step}>
            <Icon
              name={at ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              colour={at ? 'good' : 'outline'}
            />
            <Stack gap={2} grow={inColumn}>
              <Text variant="button" colour={at ? 'text' : 'muted'} centred={!inColumn}>
                {summary(step)}
              </Text>
              <Text variant="caption" colour="muted" centred={!inColumn}>
                {at ? formats.date(at, 'short') : t('notYet')}
              </Text>
            </Stack>
          </Stack>
        ))}
      </Inline>
      {left !== null && (
        <Text variant="small" colour={left < 0 ? 'warning' : 'neutral'} centred={!inColumn}>
          {t(left < 0 ? 'overdue' : 'dueBy', { day: formats.day(message.dueOn, 'weekday') })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, alignItems: 'center' },
  line: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
});
