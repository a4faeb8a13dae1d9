import { alertStatus, getAlert, listCurrentAlerts, type Alert } from '@belfry/core/alerts/api';
import { listUpdates, topics, type Update } from '@belfry/core/notifications/api';
import { MINUTE } from '@belfry/core/time/days';
import { useIsFocused } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Query } from '@/components/QueryView';
import { useApi, useApiPages } from '@/hooks/useApi';
import { orListed } from '@/services/orListed';
import { useTopicStore } from './topics';

/** The latest alert that still holds, whatever its topic. One that ends offline goes too. */
export const useCurrentAlert = (now: Date): Alert | undefined =>
  useApi(listCurrentAlerts, {}, { refetchInterval: MINUTE }).data?.items.find(
    (alert) => alertStatus(alert, now) === 'current',
  );

export function useAlert(id: string): Query<Alert> {
  const { data, dataUpdatedAt } = useApi(listCurrentAlerts, {}, { enabled: false });
  return orListed(useApi(getAlert, { params: { id } }), [{ data: data?.items, dataUpdatedAt }], id);
}

/** A tab stays mounted, so it fetches anew each time that it is opened. */
export function useUpdates(): UseInfiniteQueryResult<Update[]> {
  const { chosen } = useTopicStore();
  const muted = topics.filter((topic) => !chosen.includes(topic)).join();
  return useApiPages(listUpdates, { query: { muted } }, { enabled: useIsFocused(), refetchInterval: MINUTE });
}
