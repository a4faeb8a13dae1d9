import type { Report, ReportStatus } from '@belfry/core/reports/api';
import { categoryLabels, statusLabels } from '@belfry/core/reports/labels';
import type { ReactNode } from 'react';
import { Card, type CardProps } from '@/components/Card';
import { Inline } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useConfig';
import { useTextScale } from '@/hooks/useWindow';
import { useLanguage } from '@/store/languageStore';

const tones = { received: 'action', in_progress: 'warning', resolved: 'good', rejected: 'neutral' } as const;

export function StatusPill({ status }: { status: ReportStatus }): ReactNode {
  return <Pill tone={tones[status]} label={statusLabels[status][useLanguage()]} />;
}

/** A report in a list: the resident's own, or the inbox. */
export function ReportCard({ report, ...card }: { report: Report } & CardProps): ReactNode {
  const category = categoryLabels[report.category][useLanguage()];
  const sentOn = useFormats().date(report.createdAt, 'short');
  const flexBasis = 160 * useTextScale();
  return (
    <Card {...card}>
      <Inline wrap>
        <Text variant="strong" numberOfLines={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
          {report.text || category}
        </Text>
        <StatusPill status={report.status} />
      </Inline>
      <Inline wrap spread>
        <Text variant="caption" colour="muted">
          {[category, sentOn].join(' · ')}
        </Text>
        <Text variant="caption" colour="muted">
          {report.ref}
        </Text>
      </Inline>
    </Card>
  );
}
