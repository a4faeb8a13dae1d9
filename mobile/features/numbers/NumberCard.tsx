import type { UsefulNumber } from '@belfry/core/numbers/api';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { CardIcon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { call, openLink } from '@/services/links';
import { numbersStrings } from './strings';

/** France's emergency line for deaf people takes messages, and no calls. */
const TEXT_ONLY_LINE = '114';

export function NumberCard({
  number: { name, phone, note, emergency },
}: {
  number: UsefulNumber;
}): ReactNode {
  const t = useStrings(numbersStrings);
  const tone = emergency ? 'bad' : 'action';
  const byText = phone === TEXT_ONLY_LINE;
  return (
    <Card
      aria-label={[t(byText ? 'text' : 'call', { name, phone }), note].filter(Boolean).join('. ')}
      onPress={() => (byText ? openLink(`sms:${phone}`) : call(phone))}
    >
      <Inline gap={12}>
        <Stack gap={2} grow>
          <Text variant="strong">{name}</Text>
          <Text variant={emergency ? 'title' : 'body'} colour={tone}>
            {phone}
          </Text>
          {note ? (
            <Text variant="caption" colour="muted">
              {note}
            </Text>
          ) : null}
        </Stack>
        <CardIcon name={byText ? 'chatbubble' : 'call'} tone={tone} />
      </Inline>
    </Card>
  );
}
