import type { Report, ReportStatus } from '@belfry/core/reports/api';
import { labelOf, statusLabels } from '@belfry/core/reports/labels';
import { excerpt } from '@belfry/core/text/clipped';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import type { RowProps } from '@/components/Row';
import { useFormats } from '@/hooks/useConfig';
import { useLanguage } from '@/store/languageStore';

const LONGEST_TITLE = 60;
const tones = { received: 'action', in_progress: 'warning', resolved: 'good', rejected: 'neutral' } as const;

export function StatusPill({ status }: { status: ReportStatus }): ReactNode {
  return <Pill tone={tones[status]} label={statusLabels[status][useLanguage()]} />;
}

/** A report in a list: the resident's own, or the inbox. */
export function useReportRow(): (report: Report) => RowProps {
  const language = useLanguage();
  const formats = useFormats();
  return ({ text, createdAt, ref, status, ...report }) => {
    const about = labelOf(report)[language];
    return {
      title: excerpt(text, LONGEST_TITLE) || about,
      subtitle: [`${about} · ${formats.date(createdAt, 'short')}`, ref],
      trailing: <StatusPill status={status} />,
    };
  };
}
