import { eraseMyConversation, exportMyConversation, type MyConversation } from '@belfry/core/officials/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { useApiAction } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { downloadFrom } from '@/services/download';
import { confirm } from '@/store/confirmStore';
import { forgetConversation } from './conversation.service';
import { messageStrings } from './strings';

export function OwnDataActions({ conversation: { id, ref } }: { conversation: MyConversation }): ReactNode {
  const t = useStrings(messageStrings);
  const erasure = useApiAction(eraseMyConversation, {
    done: t('erased'),
    onSuccess() {
      router.dismissTo('/messages');
      forgetConversation(id);
    },
  });

  async function erase(): Promise<void> {
    const question = { title: t('eraseTitle'), body: t('eraseBody'), action: t('eraseAction') };
    if (await confirm({ ...question, destructive: true })) erasure.mutate({ params: { id } });
  }

  return (
    <Inline wrap spread>
      <Button
        kind="plain"
        icon="download-outline"
        label={t('export')}
        onPress={() => downloadFrom(exportMyConversation, { params: { id } }, `${ref}.txt`)}
      />
      <Button kind="plain" icon="trash-outline" label={t('erase')} busy={erasure.isPending} onPress={erase} />
    </Inline>
  );
}
