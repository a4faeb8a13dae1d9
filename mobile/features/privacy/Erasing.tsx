import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { confirm, type Question } from '@/store/confirmStore';
import { useUser } from '@/store/sessionStore';
import { useAccountDeletion, useErasure } from './privacy.service';
import { privacyStrings } from './strings';

function ErasureCard({
  erasure,
  ...question
}: Question & { erasure: UseMutationResult<void, Error, void> }): ReactNode {
  async function ask(): Promise<void> {
    if (await confirm({ ...question, destructive: true })) erasure.mutate();
  }
  return (
    <Card>
      <Text variant="small">{question.body}</Text>
      <Button
        kind="danger"
        icon="trash-outline"
        label={question.action}
        busy={erasure.isPending}
        onPress={ask}
      />
    </Card>
  );
}

export function Erasing(): ReactNode {
  const t = useStrings(privacyStrings);
  const user = useUser();
  const erasure = useErasure(t('erased'));
  const deletion = useAccountDeletion(t('deleted'));
  return (
    <>
      <ErasureCard title={t('eraseTitle')} body={t('eraseBody')} action={t('erase')} erasure={erasure} />
      {user && (
        <ErasureCard
          title={t('deleteTitle')}
          body={t('deleteBody', { email: user.email })}
          action={t('deleteAccount')}
          erasure={deletion}
        />
      )}
    </>
  );
}
