import { positionOf } from '@belfry/core/geo/distance';
import { kindOf, type NoticeFeature } from '@belfry/core/notices/kinds';
import type { ShownNotice } from '@belfry/core/notices/phases';
import type { ReactNode } from 'react';
import { PinMap, type Pin, type PinMapProps } from '@/components/map/PinMap';
import { useFeature } from '@/hooks/useConfig';
import { useStrings } from '@/hooks/useStrings';
import { useLanguage } from '@/store/languageStore';
import { noticeStrings } from './strings';
import { iconOf } from './useNoticeRow';

interface Props extends Pick<PinMapProps, 'onOpen'> {
  feature: NoticeFeature;
  notices: readonly ShownNotice[];
}

/** Shows nothing unless a notice has a position. */
export function NoticesMap({ feature, notices, onOpen }: Props): ReactNode {
  const t = useStrings(noticeStrings);
  const language = useLanguage();
  const { label: name } = useFeature(feature);
  const pins = notices.flatMap((notice): Pin[] => {
    const position = positionOf(notice);
    const label = `${notice.title}, ${kindOf(feature).headings[notice.phase]?.[language]}`;
    const tone = notice.phase === 'current' ? 'action' : 'neutral';
    return position ? [{ ...position, id: notice.id, label, tone, icon: iconOf(notice, feature) }] : [];
  });
  return pins.length > 0 && <PinMap fit label={t('map', { name })} pins={pins} onOpen={onOpen} />;
}
