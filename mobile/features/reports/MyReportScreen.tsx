import { labelOf } from '@belfry/core/reports/labels';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView, shownData } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { ReportDetails } from './ReportDetails';
import { StatusPill } from './reportRow';
import { useMyReport } from './reports.service';
import { myReportsStrings } from './strings';

export function MyReportScreen(): ReactNode {
  const t = useStrings(myReportsStrings);
  const language = useLanguage();
  const query = useMyReport(useLocalSearchParams<{ id: string }>().id);
  const shown = shownData(query);
  return (
    <Screen
      title={shown?.ref ?? t('myReports')}
      subtitle={shown && labelOf(shown)[language]}
      actions={shown && <StatusPill status={shown.status} />}
      back="/my-reports"
    >
      <QueryView query={query}>{(report) => <ReportDetails report={report} />}</QueryView>
    </Screen>
  );
}
