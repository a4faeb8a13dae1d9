import { getEvent, listEvents, type TownEvent } from '@belfry/core/events/api';
import type { Month } from '@belfry/core/events/calendar';
import type { QueryState } from '@tanstack/react-query';
import type { Query } from '@/components/QueryView';
import { useApi, useApiWhole } from '@/hooks/useApi';
import { orListed } from '@/services/orListed';
import { queryClient } from '@/services/queryClient';

export const useEventsOf = (month: Month): Query<TownEvent[]> =>
  useApiWhole(listEvents, { query: { month } });

const monthsSeen = (): QueryState<TownEvent[]>[] =>
  queryClient
    .getQueriesData({ queryKey: [listEvents.path] })
    .flatMap(([key]) => queryClient.getQueryState<TownEvent[]>(key) ?? []);

export const useEvent = (id: string): Query<TownEvent> =>
  orListed(useApi(getEvent, { params: { id } }), monthsSeen(), id);
