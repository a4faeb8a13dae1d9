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
import { queryClient, refreshAll } from '@/services/queryClient';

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

/** Drops the copies of an erased conversation that were kept for reading offline. */
export function forgetConversation(id: string): void {
  queryClient.removeQueries({ queryKey: [getMyConversation.path, 'one', { id }] });
  void queryClient.resetQueries({ queryKey: [listMyMessages.path] });
}
