import {
  getMyRequest,
  listMyRequests,
  listOffers,
  listTakenTimes,
  type Offer,
  type Period,
  type TownRequest,
} from '@belfry/core/requests/api';
import type { RequestsKey } from '@belfry/core/requests/features';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Query } from '@/components/QueryView';
import { useApi, useApiPages, useApiWhole } from '@/hooks/useApi';
import { orListed } from '@/services/orListed';

export const useOffers = (feature: RequestsKey): UseQueryResult<Offer[]> =>
  useApiWhole(listOffers, { params: { feature } });

export const useTakenTimes = (feature: RequestsKey, id: string): UseQueryResult<Period[]> =>
  useApiWhole(listTakenTimes, { params: { feature, id } });

export const useMyRequests = (enabled = true): UseInfiniteQueryResult<TownRequest[]> =>
  useApiPages(listMyRequests, {}, { enabled });

export const useMyRequest = (id: string): Query<TownRequest> =>
  orListed(useApi(getMyRequest, { params: { id } }), [useMyRequests(false)], id);
