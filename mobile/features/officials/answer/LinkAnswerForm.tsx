import {
  answerByLink,
  uploadLinkAttachment,
  type OfficialsConversation,
} from '@belfry/core/officials/linkApi';
import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { MessageFiles } from '../thread/MessageFiles';
import { threadStrings } from '../thread/strings';
import { useAnswerForm, type Reload } from '../thread/useAnswerForm';
import { answerStrings } from './strings';

export interface LinkProps {
  token: string;
  conversation: OfficialsConversation;
}

export function LinkAnswerForm({ token, conversation, reload }: LinkProps & { reload: Reload }): ReactNode {
  const t = useStrings(answerStrings);
  const thread = useStrings(threadStrings);
  const params = { token };
  const { form } = useAnswerForm({
    version: conversation.version,
    reload,
    // A phone reloads the page when its owner comes back from looking something up.
    draft: { key: `answer.${conversation.id}.${conversation.officialId}`, saved: true },
    upload: (file, idempotencyKey) => request(uploadLinkAttachment, { params, file, idempotencyKey }),
    send: (body, idempotencyKey) => request(answerByLink, { params, body, idempotencyKey }),
  });
  return (
    <>
      <TextField form={form} name="body" kind="text" label={thread('answer')} hint={t('answerHint')} />
      <MessageFiles form={form} name="files" />
      <SubmitButton form={form} icon="send" label={thread('sendAnswer')} />
    </>
  );
}
