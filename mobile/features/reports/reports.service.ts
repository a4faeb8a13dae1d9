import { getMyReport, listMyReports, type Report } from '@belfry/core/reports/api';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Query } from '@/components/QueryView';
import { useApi, useApiPages } from '@/hooks/useApi';
import { orListed } from '@/services/orListed';

export const useMyReports = (enabled = true): UseInfiniteQueryResult<Report[]> =>
  useApiPages(listMyReports, {}, { enabled });

export const useMyReport = (id: string): Query<Report> =>
  orListed(useApi(getMyReport, { params: { id } }), [useMyReports(false)], id);
