import { rateAnswer, type MyConversation } from '@belfry/core/officials/api';
import { awaitsAnswer } from '@belfry/core/officials/status';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import { useApiAction } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { messageStrings } from './strings';

export function Rating({ conversation }: { conversation: MyConversation }): ReactNode {
  const t = useStrings(messageStrings);
  const common = useStrings(commonStrings);
  const rating = useApiAction(rateAnswer);
  const { id, awaitsRating, helpful, entries } = conversation;
  const rate = (yes: boolean): void => rating.mutate({ params: { id }, body: { helpful: yes } });

  if (awaitsRating) {
    return (
      <Card role="group" aria-label={t('rate')}>
        <Inline wrap spread>
          <Text variant="button">{t('rate')}</Text>
          <Inline>
            <Button
              kind="secondary"
              label={common('yes')}
              disabled={rating.isPending}
              onPress={() => rate(true)}
            />
            <Button
              kind="secondary"
              label={common('no')}
              disabled={rating.isPending}
              onPress={() => rate(false)}
            />
          </Inline>
        </Inline>
      </Card>
    );
  }
  const followedUp = entries.at(-1)?.author === 'resident';
  if (helpful === null || followedUp) return null;
  return helpful ? (
    <Banner tone="good" text={t('helpful')} />
  ) : (
    awaitsAnswer(conversation) && <Banner text={t('reopened')} />
  );
}
