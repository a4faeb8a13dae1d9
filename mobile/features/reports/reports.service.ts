import { getMyReport, listMyReports, type Report } from '@belfry/core/reports/api';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Query } from '@/components/QueryView';
import { useApi, useApiPages } from '@/hooks/useApi';

export const useMyReports = (): UseInfiniteQueryResult<Report[]> => useApiPages(listMyReports);

/** The list's copy serves when it is the fresher, so a report opens offline even if it was never opened before. */
export function useMyReport(id: string): Query<Report> {
  const one = useApi(getMyReport, { params: { id } });
  const list = useApiPages(listMyReports, {}, { enabled: false });
  const listed = list.data?.find((report) => report.id === id);
  return listed && list.dataUpdatedAt > one.dataUpdatedAt
    ? { ...one, data: listed, dataUpdatedAt: list.dataUpdatedAt }
    : one;
}
