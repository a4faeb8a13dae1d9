import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { useStrings } from '@/hooks/useStrings';
import { useQueued } from '@/services/outbox/outboxStore';
import { useMyReports } from './reports.service';
import { myReportsStrings } from './strings';

/** The way to My reports. Unless `always`, it shows only once this device has any. */
export function MyReportsRow({ always }: { always?: boolean }): ReactNode {
  const t = useStrings(myReportsStrings);
  const sent = useMyReports().data?.length ?? 0;
  const count = useQueued('reports').length;
  if (!always && sent + count === 0) return null;
  return (
    <Row
      icon="megaphone-outline"
      title={t('myReports')}
      subtitle={t('follow')}
      trailing={count > 0 && <Pill tone="warning" label={t('unsent', { count })} />}
      onPress={() => router.push('/my-reports')}
    />
  );
}
