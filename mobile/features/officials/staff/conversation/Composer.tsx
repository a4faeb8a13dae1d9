import {
  answerMessage,
  uploadStaffAttachment,
  type StaffConversation,
} from '@belfry/core/officials/inboxApi';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Inline } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useStrings } from '@/hooks/useStrings';
import { useIsWide } from '@/hooks/useWindow';
import { request } from '@/services/api';
import { writeDraft } from '@/store/draftStore';
import { MessageFiles } from '../../thread/MessageFiles';
import { threadStrings } from '../../thread/strings';
import { useAnswerForm, type Reload } from '../../thread/useAnswerForm';
import { toolStrings } from '../tools/strings';
import { NoteForm } from './NoteForms';
import { SavedAnswerSheet } from './SavedAnswerSheet';
import { conversationStrings } from './strings';
import { useAutosave } from './useAutosave';

export function Composer({
  conversation,
  reload,
}: {
  conversation: StaffConversation;
  reload: Reload;
}): ReactNode {
  const t = useStrings(conversationStrings);
  const thread = useStrings(threadStrings);
  const tool = useStrings(toolStrings);
  const wide = useIsWide();
  const [sheet, setSheet] = useState<'saved' | 'note'>();
  const closeSheet = (): void => setSheet(undefined);
  const { id } = conversation;
  const key = `answer.${id}`;
  const { form, body, catchUp } = useAnswerForm({
    version: conversation.version,
    reload,
    initialBody: conversation.draft,
    draft: { key },
    upload: (file, idempotencyKey) => request(uploadStaffAttachment, { file, idempotencyKey }),
    send: (answer, idempotencyKey) =>
      request(answerMessage, { params: { id }, body: answer, idempotencyKey }),
  });

  // The copy in memory, which makes the browser ask before closing, is only for what the server lacks.
  const autosave = useAutosave(conversation, body);
  const onServer = useWatch({ control: form.control, name: 'files' }).length === 0 && autosave === 'saved';
  useEffect(() => {
    if (onServer) writeDraft({ key }, undefined);
  }, [onServer, key]);

  function insert(text: string): void {
    form.setValue('body', body.trim() ? `${body.trimEnd()}\n\n${text}` : text, { shouldValidate: true });
    closeSheet();
  }

  return (
    <>
      {form.problem && !form.formState.errors.body ? <Banner tone="bad" text={form.problem} /> : null}
      <TextField form={form} name="body" kind="text" label={thread('answer')} />
      <Inline wrap spread>
        <MessageFiles form={form} name="files" unsaved />
        {body ? (
          <Text variant="caption" colour={autosave === 'failed' ? 'bad' : 'muted'}>
            {t(`draft_${autosave}`)}
          </Text>
        ) : null}
      </Inline>
      <Inline wrap spread>
        <Inline wrap>
          <Button kind="secondary" label={tool('saved')} onPress={() => setSheet('saved')} />
          <Button kind="secondary" label={t('addNote')} onPress={() => setSheet('note')} />
        </Inline>
        <SubmitButton
          form={{ ...form, problem: null }}
          icon="send"
          label={thread('sendAnswer')}
          style={!wide && styles.fullWidth}
        />
      </Inline>
      {sheet === 'saved' && <SavedAnswerSheet onPick={insert} onClose={closeSheet} />}
      {sheet === 'note' && (
        <Sheet title={t('addNote')} onClose={closeSheet}>
          <NoteForm id={id} onDone={() => catchUp().then(closeSheet)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fullWidth: { flexGrow: 1 } });
