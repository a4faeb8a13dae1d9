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
import { useApi, useApiPages, useApiWhole } from '@/hooks/useApi';

export const useOffers = (feature: RequestsKey): UseQueryResult<Offer[]> =>
  useApiWhole(listOffers, { params: { feature } });

export const useTakenTimes = (feature: RequestsKey, id: string): UseQueryResult<Period[]> =>
  useApiWhole(listTakenTimes, { params: { feature, id } });

export const useMyRequests = (): UseInfiniteQueryResult<TownRequest[]> => useApiPages(listMyRequests);

export const useMyRequest = (id: string): UseQueryResult<TownRequest> =>
  useApi(getMyRequest, { params: { id } });
