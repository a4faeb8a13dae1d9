import { isUsable } from '@belfry/core/config/availability';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueuedItems } from '@/components/outbox/QueuedItems';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { Screen, Scroller } from '@/components/Screen';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useQueued } from '@/services/outbox/outboxStore';
import { useReportRow } from './reportRow';
import { useMyReports } from './reports.service';
import { myReportsStrings } from './strings';

export function MyReportsScreen(): ReactNode {
  const t = useStrings(myReportsStrings);
  const { availability, icon } = useFeature('reports');
  const reports = useMyReports();
  const rowOf = useReportRow();
  const queued = useQueued('reports');
  const unsent = queued.length > 0 && <QueuedItems items={queued} />;
  const action = isUsable(availability)
    ? { label: t('newReport'), onPress: () => router.replace('/reports') }
    : undefined;
  return (
    <Screen title={t('myReports')} scroll={false}>
      {unsent && !reports.data?.length ? (
        <Scroller>{unsent}</Scroller>
      ) : (
        <QueryList
          query={reports}
          header={unsent}
          empty={{ icon, title: t('empty'), hint: t('emptyHint'), action }}
          renderItem={(report) => (
            <Row {...rowOf(report)} onPress={() => router.push(`/my-reports/${report.id}`)} />
          )}
        />
      )}
    </Screen>
  );
}
