import {
  getMyConversation,
  listMyMessages,
  markMessageRead,
  type MyConversation,
} from '@belfry/core/officials/api';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '@/hooks/useApi';
import { request } from '@/services/api';
import { queuedItems, removeItem, type QueuedItem } from '@/services/outbox/outboxStore';
import { queryClient, refreshAll } from '@/services/queryClient';
import { writeDraft, type DraftPlace } from '@/store/draftStore';

export const WATCH_FOR_ANSWERS = { refetchInterval: 20_000 };

export const useMyConversation = (id: string): UseQueryResult<MyConversation> =>
  useApi(getMyConversation, { params: { id } }, WATCH_FOR_ANSWERS);

/** Clears the "New" mark of the conversation on screen. If that fails, the next visit does it. */
export function useMarkRead(conversation: MyConversation | undefined): void {
  const id = useIsFocused() && conversation?.unread ? conversation.id : undefined;
  useEffect(() => {
    if (id) request(markMessageRead, { params: { id } }).then(refreshAll, () => undefined);
  }, [id]);
}

export const followUpDraft = (id: string): DraftPlace => ({ key: `follow-up.${id}`, saved: true });

export const followsUp =
  (id: string) =>
  (item: QueuedItem): boolean =>
    item.form.draftKey === followUpDraft(id).key;

/** Drops what this device holds of an erased conversation: the copies for reading offline, and what was not sent. */
export function forgetConversation(id: string): void {
  writeDraft(followUpDraft(id), undefined);
  for (const item of queuedItems().filter(followsUp(id))) removeItem(item.id);
  queryClient.removeQueries({ queryKey: [getMyConversation.path, 'one', { id }] });
  void queryClient.resetQueries({ queryKey: [listMyMessages.path] });
}
