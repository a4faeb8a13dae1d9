import {
  getInvoice,
  listBookings,
  listChildren,
  listInvoices,
  type Booking,
  type BookingsQuery,
  type Child,
  type Invoice,
  type OwnInvoice,
} from '@belfry/core/family/api';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useApi, useApiPages } from '@/hooks/useApi';

const WHILE_PENDING = 2000;

export const useChildren = (): UseInfiniteQueryResult<Child[]> => useApiPages(listChildren);

export const useBookings = (when: BookingsQuery['when']): UseInfiniteQueryResult<Booking[]> =>
  useApiPages(listBookings, { query: { when } });

export const useIsBilled = (): boolean => Boolean(useApiPages(listInvoices).data?.length);

// The processor tells the server and not the app, so a pending invoice is asked about until it settles.

export function useInvoices(): UseInfiniteQueryResult<Invoice[]> {
  const pending = useApiPages(listInvoices).data?.some(({ status }) => status === 'pending');
  return useApiPages(listInvoices, {}, { refetchInterval: pending ? WHILE_PENDING : false });
}

export function useInvoice(id: string): UseQueryResult<OwnInvoice> {
  const pending = useApi(getInvoice, { params: { id } }).data?.status === 'pending';
  return useApi(getInvoice, { params: { id } }, { refetchInterval: pending && WHILE_PENDING });
}
