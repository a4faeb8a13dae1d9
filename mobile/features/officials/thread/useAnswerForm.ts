import { answerInput, type AnswerInput } from '@belfry/core/officials/conversation';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiForm, type FormOf } from '@/hooks/useApiForm';
import { toApiError } from '@/services/apiError';
import type { LocalFile } from '@/services/files/localFile';
import { attachments, openAttachment } from '@/services/outbox/attachments';
import { showDone } from '@/services/toast';
import type { DraftPlace } from '@/store/draftStore';
import { threadStrings } from './strings';

const answerForm = answerInput.pick({ body: true }).extend({ files: attachments });

/** Fetches the conversation again, and gives its version. */
export type Reload = () => Promise<number | undefined>;

interface Options {
  /** Of the conversation on screen. */
  version: number;
  reload: Reload;
  initialBody?: string;
  draft: DraftPlace;
  upload(file: LocalFile, idempotencyKey: string): Promise<{ id: string }>;
  send(answer: AnswerInput, idempotencyKey: string): Promise<unknown>;
}

export interface AnswerForm {
  form: FormOf<typeof answerForm>;
  body: string;
  /** Shows the conversation as it is now, and takes the writer to have seen it. */
  catchUp(): Promise<void>;
}

/** An answer from staff or an official. It is stopped, and kept, if the conversation has changed since they began it. */
export function useAnswerForm({
  version,
  reload,
  initialBody = '',
  draft,
  upload,
  send,
}: Options): AnswerForm {
  const [seen, setSeen] = useState(version);
  const catchUp = async (): Promise<void> => setSeen((await reload()) ?? seen);

  const form: AnswerForm['form'] = useApiForm({
    schema: answerForm,
    initial: { body: initialBody, files: [] },
    draft,
    async onSubmit({ body, files }, key) {
      const stored = await Promise.all(
        files.map(async (file, index) => upload(await openAttachment(file), `${key}.${index}`)),
      );
      try {
        await send({ body, attachmentIds: stored.map(({ id }) => id), version: seen }, key);
      } catch (error) {
        if (toApiError(error).code === 'conversation_changed') await catchUp();
        throw error;
      }
      form.reset({ body: '', files: [] });
      showDone(threadStrings()('answerSent'));
    },
  });

  // A refresh in the background does not count as seen by someone who is busy typing.
  const body = useWatch({ control: form.control, name: 'body' });
  if (body === '' && seen !== version) setSeen(version);
  return { form, body, catchUp };
}
