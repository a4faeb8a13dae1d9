import { getConversation, saveDraft, type StaffConversation } from '@belfry/core/officials/inboxApi';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { request } from '@/services/api';
import { queryClient } from '@/services/queryClient';

const PAUSE = 600;

/** Keeps an unsent answer on the server, where its writer finds it from any computer. */
export function useAutosave({ id, draft }: StaffConversation, body: string): 'saved' | 'saving' | 'failed' {
  const [saved, setSaved] = useState(draft);
  const texts = useRef({ typed: draft, requested: draft });
  const { mutate, isError } = useMutation({
    // One at a time, so that the empty text that follows a sent answer has the last word.
    scope: { id: `draft.${id}` },
    retry: 2,
    mutationFn: (text: string) => request(saveDraft, { params: { id }, body: { body: text } }),
    onSuccess(_, text) {
      setSaved(text);
      // The composer starts from this copy again when a change to the window's height moves it.
      queryClient.setQueriesData<StaffConversation>(
        { queryKey: [getConversation.path, 'one', { id }] },
        (conversation) => conversation && { ...conversation, draft: text },
      );
    },
  });

  const save = useCallback(() => {
    const { typed, requested } = texts.current;
    if (typed !== requested) mutate(typed);
    texts.current.requested = typed;
  }, [mutate]);
  useEffect(() => {
    texts.current.typed = body;
    const timer = setTimeout(save, body === '' ? 0 : PAUSE);
    return () => clearTimeout(timer);
  }, [body, save]);
  // Leaving the conversation does not wait for the pause.
  useEffect(() => save, [save]);

  if (saved === body) return 'saved';
  return isError ? 'failed' : 'saving';
}
