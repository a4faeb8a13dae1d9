import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { QueryView, type Query } from '@/components/QueryView';
import { useStrings } from '@/hooks/useStrings';
import { toApiError } from '@/services/apiError';
import { threadStrings } from './strings';

/** What is behind a mailed link. One that is too old or was cut short says so, where Retry would be of no use. */
export function LinkView<Data>(props: { query: Query<Data>; children(data: Data): ReactNode }): ReactNode {
  const t = useStrings(threadStrings);
  const status = props.query.error && toApiError(props.query.error).status;
  if (status !== 404 && status !== 410) return <QueryView {...props} />;
  return <EmptyState icon="unlink-outline" title={t('deadLink')} hint={t('deadLinkHint')} />;
}
