import { valuesSchemaOf } from '@belfry/core/attributes/schema';
import { noticeFeature } from '@belfry/core/notices/api';
import { kindOf } from '@belfry/core/notices/kinds';
import { phaseOf } from '@belfry/core/notices/phases';
import { noticeInput, staffNotices } from '@belfry/core/notices/staffApi';
import { addDays } from '@belfry/core/time/days';
import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { ContentEditor } from '@/components/staff/ContentEditor';
import { ImportExport } from '@/components/staff/imports/ImportExport';
import { useSection } from '@/components/staff/section';
import { useStrings } from '@/hooks/useStrings';
import { useToday } from '@/hooks/useToday';
import { useLanguage } from '@/store/languageStore';
import { useNoticeRow } from '../useNoticeRow';
import { NoticeFields } from './NoticeFields';
import { staffNoticeStrings } from './strings';

const tones = { planned: 'action', settled: 'good', expired: 'neutral' } as const;

export function NoticesEditor(): ReactNode {
  const t = useStrings(staffNoticeStrings);
  const language = useLanguage();
  const today = useToday();
  const feature = noticeFeature.parse(useSection().feature);
  const kind = kindOf(feature);
  const rowOf = useNoticeRow(feature);
  const body = noticeInput.safeExtend({ attributes: valuesSchemaOf(kind.attributes) });
  return (
    <ContentEditor
      key={feature}
      resource={{ ...staffNotices, create: { ...staffNotices.create, body } }}
      scope={{ feature }}
      texts={{
        add: kind.labels.add[language],
        empty: kind.labels.empty[language],
        emptyHint: t('emptyHint'),
      }}
      toolbar={<ImportExport feature={feature} only="export" />}
      blank={{
        title: '',
        startsOn: today,
        endsOn: kind.usualDays ? addDays(today, kind.usualDays) : '',
        attributes: {},
        sendAlert: false,
      }}
      toValues={(notice) => ({ ...notice, sendAlert: false })}
      row={(notice) => {
        const phase = phaseOf(notice, kind, today);
        return {
          ...rowOf(notice),
          trailing: phase !== 'current' && <Pill tone={tones[phase]} label={t(phase)} />,
        };
      }}
      fields={(form, saved) => <NoticeFields feature={feature} form={form} saved={saved} />}
    />
  );
}
