import type { UsefulNumber } from '@belfry/core/numbers/api';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { CardIcon, IconSquare } from '@/components/Icon';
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
  // An emergency number is short, so it always has room to show that a tap calls it.
  const Sign = emergency ? IconSquare : CardIcon;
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
        <Sign name={byText ? 'chatbubble' : 'call'} tone={tone} />
      </Inline>
    </Card>
  );
}
