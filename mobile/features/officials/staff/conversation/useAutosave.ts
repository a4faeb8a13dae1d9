import { saveDraft, type StaffConversation } from '@belfry/core/officials/inboxApi';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { request } from '@/services/api';

const PAUSE = 600;

/** Keeps an unsent answer on the server, where its writer finds it from any computer. */
export function useAutosave({ id, draft }: StaffConversation, body: string): 'saved' | 'saving' | 'failed' {
  const [saved, setSaved] = useState(draft);
  const requested = useRef(draft);
  const { mutate, isError } = useMutation({
    // One at a time, so that the empty text that follows a sent answer has the last word.
    scope: { id: `draft.${id}` },
    retry: 2,
    mutationFn: (text: string) => request(saveDraft, { params: { id }, body: { body: text } }),
    onSuccess: (_, text) => setSaved(text),
  });

  const save = useEffectEvent(() => {
    if (requested.current !== body) mutate(body);
    requested.current = body;
  });
  useEffect(() => {
    const timer = setTimeout(() => save(), body === '' ? 0 : PAUSE);
    return () => clearTimeout(timer);
  }, [body]);
  useEffect(() => () => save(), []);

  if (saved === body) return 'saved';
  return isError ? 'failed' : 'saving';
}
