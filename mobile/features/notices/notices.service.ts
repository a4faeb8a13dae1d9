import { listNotices } from '@belfry/core/notices/api';
import { kindOf, type NoticeFeature } from '@belfry/core/notices/kinds';
import { shownNotices, type ShownNotice } from '@belfry/core/notices/phases';
import { useMemo } from 'react';
import type { Query } from '@/components/QueryView';
import { useApiWhole } from '@/hooks/useApi';
import { useToday } from '@/hooks/useToday';

export function useNotices(feature: NoticeFeature): { query: Query<unknown>; notices: ShownNotice[] } {
  const query = useApiWhole(listNotices, { params: { feature } });
  const today = useToday();
  const notices = useMemo(
    () => shownNotices(query.data ?? [], kindOf(feature), today),
    [query.data, feature, today],
  );
  return { query, notices };
}
