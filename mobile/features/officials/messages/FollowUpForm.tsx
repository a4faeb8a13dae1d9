import { followUp, uploadAttachment } from '@belfry/core/officials/api';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { UPLOADING } from '@/components/form/SubmitButton';
import { Input } from '@/components/Input';
import { Inline } from '@/components/Layout';
import { radius, TOUCH_TARGET } from '@/constants/layout';
import { useApiForm, type FormOf } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { useIsCramped, useTextScale } from '@/hooks/useWindow';
import { attachments } from '@/services/outbox/attachments';
import { sendOrQueue } from '@/services/outbox/sendOrQueue';
import { MessageFiles } from '../thread/MessageFiles';
import { followUpDraft } from './conversation.service';
import { messageStrings } from './strings';

const followUpForm = followUp.body.pick({ body: true }).extend({ files: attachments });
const LINE_HEIGHT = 23;
const LINES_WHILE_WRITING = 3;

/** One line at the foot of a conversation, which grows and offers attachments once something is typed. */
export function FollowUpForm({ id }: { id: string }): ReactNode {
  const t = useStrings(messageStrings);
  const draft = followUpDraft(id);
  const form: FormOf<typeof followUpForm> = useApiForm({
    schema: followUpForm,
    initial: { body: '', files: [] },
    draft,
    async onSubmit({ body, files }, idempotencyKey) {
      await sendOrQueue(followUp, {
        params: { id },
        body: { body },
        idempotencyKey,
        title: body,
        upload: { endpoint: uploadAttachment, field: 'attachmentIds', files },
        form: { href: `/messages/${id}`, draftKey: draft.key },
      });
      form.discardDraft();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const attaching = useIsMutating({ mutationKey: UPLOADING }) > 0;
  const writing = field.value !== '';
  const lines = useIsCramped() || writing ? LINES_WHILE_WRITING : 1;
  const height = LINE_HEIGHT * (1 + lines * useTextScale());
  const problem = writing && (fieldState.error?.message ?? form.problem);
  return (
    <>
      {problem ? <Banner tone="bad" text={problem} /> : null}
      <Inline style={styles.line}>
        <Input
          multiline
          aria-label={t('followUp')}
          placeholder={t('followUp')}
          value={field.value}
          readOnly={form.sending}
          onChangeText={field.onChange}
          style={[styles.input, { height }]}
        />
        <IconButton
          filled
          icon="send"
          label={t('send')}
          disabled={!writing || attaching || form.sending}
          onPress={form.submit}
        />
      </Inline>
      {writing && <MessageFiles form={form} name="files" />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, borderRadius: radius.large },
});
