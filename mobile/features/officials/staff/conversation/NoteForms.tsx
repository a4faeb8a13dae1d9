import { addNote, markAnsweredByPhone } from '@belfry/core/officials/inboxApi';
import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { commonStrings } from '@/constants/strings';
import { useApiForm } from '@/hooks/useApiForm';
import { useStrings } from '@/hooks/useStrings';
import { request } from '@/services/api';
import { conversationStrings } from './strings';

interface Props {
  id: string;
  onDone(): unknown;
}

export function NoteForm({ id, onDone }: Props): ReactNode {
  const t = useStrings(conversationStrings);
  const common = useStrings(commonStrings);
  const form = useApiForm({
    schema: addNote.body,
    initial: { body: '' },
    draft: { key: `note.${id}` },
    onSubmit: (body, idempotencyKey) =>
      request(addNote, { params: { id }, body, idempotencyKey }).then(onDone),
  });
  return (
    <>
      <TextField form={form} name="body" kind="text" label={t('note')} hint={t('noteHint')} autoFocus />
      <SubmitButton form={form} label={common('save')} />
    </>
  );
}

export function PhoneAnswerForm({ id, onDone }: Props): ReactNode {
  const t = useStrings(conversationStrings);
  const common = useStrings(commonStrings);
  const form = useApiForm({
    schema: markAnsweredByPhone.body,
    initial: { note: '' },
    draft: { key: `phone.${id}` },
    onSubmit: (body, idempotencyKey) =>
      request(markAnsweredByPhone, { params: { id }, body, idempotencyKey }).then(onDone),
  });
  return (
    <>
      <Text>{t('phoneHint')}</Text>
      <TextField form={form} name="note" kind="text" label={t('phoneNote')} hint={t('noteHint')} optional />
      <SubmitButton form={form} label={common('save')} />
    </>
  );
}
