import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/layout';
import { commonStrings } from '@/constants/strings';
import { useFormats } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { themedStyles } from '@/hooks/useTheme';
import { toApiError } from '@/services/apiError';
import { Banner, type Action } from './Banner';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Inline, Stack } from './Layout';

export type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching' | 'dataUpdatedAt'> & {
  refetch(): Promise<unknown>;
};

export function Skeleton(): ReactNode {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      {[0, 1, 2].map((row) => (
        <Card key={row}>
          <Inline gap={12}>
            <View style={[styles.bone, styles.square]} />
            <Stack gap={8} grow>
              <View style={styles.bone} />
              <View style={[styles.bone, styles.short]} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}

function useRetry(query: Query<unknown>): Action {
  const t = useStrings(commonStrings);
  return { label: t('retry'), busy: query.isFetching, onPress: () => void query.refetch() };
}

/** What stands in for data that has not come: a skeleton, or the reason and Retry. */
export function Pending({ query }: { query: Query<unknown> }): ReactNode {
  const t = useStrings(commonStrings);
  const retry = useRetry(query);
  if (!query.error) return <Skeleton />;
  const { kind, code, fields, message } = toApiError(query.error);
  // A shared link that was cut short has an id that the server cannot read.
  if (code === 'not_found' || 'id' in fields)
    return <EmptyState icon="search-outline" tone="neutral" title={t('gone')} hint={t('goneHint')} />;
  const icon = kind === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline';
  return <EmptyState icon={icon} tone="warning" title={t('notLoaded')} hint={message} action={retry} />;
}

/** Above data from the cache that the server failed to renew. Offline, the bar says it. */
export function StaleNotice({ query }: { query: Query<unknown> }): ReactNode {
  const t = useStrings(commonStrings);
  const formats = useFormats();
  const retry = useRetry(query);
  if (!query.error || toApiError(query.error).kind === 'offline') return null;
  return (
    <Banner
      tone="warning"
      text={t('notRefreshed', { when: formats.dateTime(new Date(query.dataUpdatedAt)) })}
      action={retry}
    />
  );
}

/** The data to show. A copy in the cache outlives a failure, but not the server's word that it is gone. */
export function shownData<Data>({ data, error }: Query<Data>): Data | undefined {
  const refusal = error && toApiError(error);
  return refusal?.kind === 'refused' && refusal.status !== 429 && !refusal.code?.startsWith('feature_')
    ? undefined
    : data;
}

/** Loading, error and stale states around one answer. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  const data = shownData(query);
  if (data === undefined) return <Pending query={query} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  bone: { height: 14, borderRadius: radius.tiny, backgroundColor: colours.neutralTint },
  square: { width: 44, height: 44 },
  short: { width: '55%' },
}));
