import { eraseMyConversation, exportMyConversation, type MyConversation } from '@belfry/core/officials/api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useStrings } from '@/hooks/useStrings';
import { downloadFrom } from '@/services/files/download';
import { forgetConversation } from './conversation.service';
import { messageStrings } from './strings';

export function OwnDataActions({ conversation: { id, ref } }: { conversation: MyConversation }): ReactNode {
  const t = useStrings(messageStrings);
  const question = {
    title: t('eraseTitle'),
    body: t('eraseBody'),
    action: t('eraseAction'),
    destructive: true,
  };
  const erase = useConfirmedAction(eraseMyConversation, { params: { id } }, question, {
    done: t('erased'),
    onSuccess() {
      router.dismissTo('/messages');
      forgetConversation(id);
    },
  });

  return (
    <Inline wrap spread>
      <Button
        kind="plain"
        icon="download-outline"
        label={t('export')}
        onPress={() => downloadFrom(exportMyConversation, { params: { id } }, `${ref}.txt`)}
      />
      <Button kind="plain" icon="trash-outline" label={t('erase')} {...erase} />
    </Inline>
  );
}
