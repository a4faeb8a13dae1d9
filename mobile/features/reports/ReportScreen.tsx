import type { Receipt } from '@belfry/core/reports/api';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Reference } from '@/components/Reference';
import { Screen } from '@/components/Screen';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useNotifyPermission, wayToAllow } from '@/services/notifications/permission';
import { reportFormStrings } from './formStrings';
import { MyReportsRow } from './MyReportsRow';
import { MyReportsScreen } from './MyReportsScreen';
import { ReportForm } from './ReportForm';

function Confirmation({ receipt, onAnother }: { receipt: Receipt; onAnother(): void }): ReactNode {
  const t = useStrings(reportFormStrings);
  const allow = useNotifyPermission() === 'unasked' && wayToAllow('unasked');
  return (
    <>
      <EmptyState icon="checkmark-circle-outline" tone="good" title={t('sent')} hint={t('sentHint')}>
        <Reference value={receipt.ref} />
        {allow && <Button kind="plain" icon="notifications-outline" {...allow} />}
      </EmptyState>
      <Button label={t('seeMine')} onPress={() => router.replace('/my-reports')} />
      <Button kind="secondary" label={t('another')} onPress={onAnother} />
    </>
  );
}

export function ReportScreen(): ReactNode {
  const { label } = useFeature('reports');
  const [step, setStep] = useState<'writing' | 'queued' | Receipt>('writing');
  // Shown in place: a browser that is offline may not have the code of another route.
  if (step === 'queued') return <MyReportsScreen />;
  return step === 'writing' ? (
    <Screen title={label}>
      <MyReportsRow always />
      <ReportForm onSent={(receipt) => setStep(receipt ?? 'queued')} />
    </Screen>
  ) : (
    <Screen key={step.id} title={label}>
      <Confirmation receipt={step} onAnother={() => setStep('writing')} />
    </Screen>
  );
}
