import { getWorkload } from '@belfry/core/config/staffApi';
import { inboxView, listReports, type InboxView } from '@belfry/core/reports/staffApi';
import { useState, type ReactNode } from 'react';
import { Chips } from '@/components/Chips';
import { SearchBox } from '@/components/Input';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useSection } from '@/components/staff/section';
import { useApi, useApiPages } from '@/hooks/useApi';
import { useDebounced } from '@/hooks/useDebounced';
import { useStrings } from '@/hooks/useStrings';
import { ReportCard } from '../ReportCard';
import { inboxStrings } from './strings';

export function InboxList({ openId }: { openId: string | undefined }): ReactNode {
  const t = useStrings(inboxStrings);
  const section = useSection();
  const [chosen, setChosen] = useState<InboxView | null>(null);
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  // A clerk who types a reference wants that report, open or closed.
  const view = chosen ?? (q ? 'all' : 'open');
  const reports = useApiPages(
    listReports,
    { query: { view, q } },
    { keepPrevious: true, refetchInterval: 30_000 },
  );
  const waiting = useApi(getWorkload).data?.waiting.reports;
  const views = inboxView.options.map((value) => ({
    value,
    label: value === 'open' && waiting ? `${t(value)} ${waiting}` : t(value),
  }));
  return (
    <Screen
      title={section.title}
      back="/staff"
      scroll={false}
      actions={<ImportExport feature="reports" only="export" />}
    >
      <QueryList
        query={reports}
        header={
          <>
            <SearchBox label={t('search')} value={search} onChange={setSearch} />
            <Chips label={t('show')} options={views} value={view} onChange={setChosen} />
          </>
        }
        empty={{
          icon: section.icon,
          title: t(view === 'open' ? 'nothingOpen' : 'empty'),
          hint: t('emptyHint'),
        }}
        filtered={q !== '' || view === 'resolved' || view === 'rejected'}
        renderItem={(report) => (
          <ReportCard
            report={report}
            selected={report.id === openId}
            onPress={() => section.open(report.id)}
          />
        )}
      />
    </Screen>
  );
}
