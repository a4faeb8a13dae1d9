import { listIdeas, listMyIdeas, listMySupports, type Idea, type IdeasQuery } from '@belfry/core/ideas/api';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApiPages, useApiWhole } from '@/hooks/useApi';

export const useIdeas = (order: IdeasQuery['order']): UseInfiniteQueryResult<Idea[]> =>
  useApiPages(listIdeas, { query: { order } }, { keepPrevious: true });

export const useMyIdeas = (): UseInfiniteQueryResult<Idea[]> => useApiPages(listMyIdeas);

export const useSupportedIds = (): Set<string> =>
  new Set(useApiWhole(listMySupports).data?.map(({ id }) => id));
