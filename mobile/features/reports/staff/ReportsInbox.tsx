import { positionOf } from '@belfry/core/geo/distance';
import { categoryLabels } from '@belfry/core/reports/labels';
import { getReport, type StaffReport } from '@belfry/core/reports/staffApi';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Inline } from '@/components/Layout';
import { DirectionsButton } from '@/components/map/DirectionsButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useSection } from '@/components/staff/section';
import { TwoPanes } from '@/components/staff/TwoPanes';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useStrings } from '@/hooks/useStrings';
import { useIsWide } from '@/hooks/useWindow';
import { useLanguage } from '@/store/languageStore';
import { StatusPill } from '../ReportCard';
import { ReportDetails } from '../ReportDetails';
import { InboxList } from './InboxList';
import { ReplyForm } from './ReplyForm';
import { inboxStrings } from './strings';

function Contents({ report }: { report: StaffReport }): ReactNode {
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
    </>
  );
}

function ReportPane({ id }: { id: string }): ReactNode {
  const t = useStrings(inboxStrings);
  const language = useLanguage();
  const section = useSection();
  const query = useApi(getReport, { params: { id } });
  const { data } = query;
  const sender = data?.contactEmail ? [t('from', { email: data.contactEmail })] : [];
  const reply = data && !data.anonymised && <ReplyForm report={data} />;
  // On a phone, a fixed form would leave no room for the report.
  const wide = useIsWide();
  return (
    <Screen
      title={data ? categoryLabels[data.category][language] : section.title}
      subtitle={data && [data.ref, ...sender].join(' · ')}
      actions={data && <StatusPill status={data.status} />}
      back="/staff/reports"
      footer={wide && reply}
    >
      <QueryView query={query}>{(report) => <Contents report={report} />}</QueryView>
      {!wide && reply}
    </Screen>
  );
}

export function ReportsInbox(): ReactNode {
  const [id] = useSection().path;
  return <TwoPanes list={<InboxList openId={id} />} detail={id && <ReportPane key={id} id={id} />} />;
}
