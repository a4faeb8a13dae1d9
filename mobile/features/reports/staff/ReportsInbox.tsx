import { writtenCount } from '@belfry/core/api/counts';
import { getWorkload } from '@belfry/core/config/staffApi';
import { positionOf } from '@belfry/core/geo/distance';
import { labelOf } from '@belfry/core/reports/labels';
import { getReport, listReports, reportFilters, type StaffReport } from '@belfry/core/reports/staffApi';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Inline } from '@/components/Layout';
import { DirectionsButton } from '@/components/map/DirectionsButton';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { Inbox } from '@/components/staff/Inbox';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { ReportDetails } from '../ReportDetails';
import { StatusPill, useReportRow } from '../reportRow';
import { ReplyForm } from './ReplyForm';
import { inboxStrings } from './strings';

function OpenReport({ report }: { report: StaffReport }): ReactNode {
  const t = useStrings(inboxStrings);
  const position = positionOf(report);
  if (report.anonymised) return <Banner tone="neutral" icon="eye-off-outline" text={t('anonymised')} />;
  return (
    <>
      <ReportDetails report={report} />
      {position && (
        <Inline wrap spread>
          <Text variant="caption" colour="muted" selectable>
            {[position.lat, position.lng].join(', ')}
          </Text>
          <DirectionsButton kind="plain" to={position} />
        </Inline>
      )}
      <ReplyForm report={report} />
    </>
  );
}

export function ReportsInbox(): ReactNode {
  const t = useStrings(inboxStrings);
  const language = useLanguage();
  const waiting = useApi(getWorkload).data?.waiting.reports;
  return (
    <Inbox
      list={listReports}
      find={getReport}
      toolbar={<ImportExport feature="reports" only="export" />}
      filters={reportFilters.map((value) => ({
        value,
        label: t(`filter.${value}`) + (value === 'open' && waiting ? ` ${writtenCount(waiting)}` : ''),
        empty: t(`empty.${value}`),
      }))}
      emptyHint={t('emptyHint')}
      row={useReportRow()}
      header={({ ref, contactEmail, status, ...report }) => ({
        title: labelOf(report)[language],
        subtitle: contactEmail ? `${ref} · ${t('from', { email: contactEmail })}` : ref,
        actions: <StatusPill status={status} />,
      })}
      detail={(report) => <OpenReport report={report} />}
    />
  );
}
