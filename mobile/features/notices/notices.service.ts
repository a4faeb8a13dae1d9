import { listNotices } from '@belfry/core/notices/api';
import { kindOf, type NoticeFeature } from '@belfry/core/notices/kinds';
import { shownNotices, type ShownNotice } from '@belfry/core/notices/phases';
import { useMemo } from 'react';
import type { Query } from '@/components/QueryView';
import { useApiWhole } from '@/hooks/useApi';
import { useToday } from '@/hooks/useToday';

export function useNotices(feature: NoticeFeature): Query<ShownNotice[]> {
  const query = useApiWhole(listNotices, { params: { feature } });
  const today = useToday();
  const data = useMemo(
    () => query.data && shownNotices(query.data, kindOf(feature), today),
    [query.data, feature, today],
  );
  return { ...query, data };
}
