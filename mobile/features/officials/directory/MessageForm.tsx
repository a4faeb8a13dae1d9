import type { ResponseOf } from '@belfry/core/api/endpoint';
import { MEGABYTE } from '@belfry/core/files/api';
import { messageInput, sendMessage, uploadAttachment, type Official } from '@belfry/core/officials/api';
import { ATTACHMENT_MAX_BYTES, BODY_MAX, MOST_ATTACHMENTS } from '@belfry/core/officials/conversation';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { DiscardButton } from '@/components/form/DiscardButton';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { attachments } from '@/services/outbox/attachments';
import { sendOrQueue } from '@/services/outbox/sendOrQueue';
import { refreshAll } from '@/services/queryClient';
import { MessageFiles } from '../thread/MessageFiles';
import { draftFor, rememberedSender, rememberSender } from './drafts';
import { directoryStrings } from './strings';

const messageForm = messageInput.omit({ attachmentIds: true }).extend({ files: attachments });

export type Receipt = ResponseOf<typeof sendMessage>;

interface Props {
  official: Official;
  onDone(outcome: Receipt | 'queued'): void;
}

export function MessageForm({ official: { id, handling }, onDone }: Props): ReactNode {
  const t = useStrings(directoryStrings);
  const draft = draftFor(id);
  const form = useApiForm({
    schema: messageForm,
    initial: {
      subject: '',
      body: '',
      replyEmail: '',
      senderName: '',
      files: [],
      handling,
      ...rememberedSender(),
    },
    draft,
    async onSubmit({ files, ...message }, idempotencyKey) {
      rememberSender({ replyEmail: message.replyEmail, senderName: message.senderName });
      try {
        const receipt = await sendOrQueue(sendMessage, {
          params: { id },
          body: { ...message, handling },
          idempotencyKey,
          title: message.subject,
          upload: { endpoint: uploadAttachment, field: 'attachmentIds', files },
          form: { href: `/officials/${id}`, draftKey: draft.key },
        });
        onDone(receipt ?? 'queued');
      } catch (refusal) {
        // The official may have left, or changed who reads their messages: the screen has to show it.
        void refreshAll();
        throw refusal;
      }
    },
  });
  // The draft remembers the handling under which it was begun.
  const noLongerPersonal = form.hasDraft && form.getValues('handling') === 'personal' && handling === 'team';

  return (
    <>
      <TextField form={form} name="subject" label={t('subject')} />
      <TextField
        form={form}
        name="body"
        kind="text"
        label={t('body')}
        hint={form.hasDraft ? t('bodyDraft') : null}
        countTo={BODY_MAX}
      />
      <TextField form={form} name="replyEmail" kind="email" label={t('email')} />
      <TextField form={form} name="senderName" kind="name" label={t('name')} optional />
      <MessageFiles
        form={form}
        name="files"
        hint={t('filesHint', { most: MOST_ATTACHMENTS, size: ATTACHMENT_MAX_BYTES / MEGABYTE })}
      />
      {noLongerPersonal && <Banner tone="warning" icon="eye-outline" text={t('nowTeam')} />}
      <SubmitButton form={form} icon="send" label={t('send')} />
      <DiscardButton form={form} />
    </>
  );
}
