import { iconOfValues } from '@belfry/core/attributes/describe';
import { manifestOf } from '@belfry/core/catalogue/catalogue';
import type { Notice } from '@belfry/core/notices/api';
import { kindOf, type NoticeFeature } from '@belfry/core/notices/kinds';
import { periodText } from '@belfry/core/notices/phases';
import { StyleSheet } from 'react-native';
import { iconNamed, type IconName } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import type { RowProps } from '@/components/Row';
import { radius } from '@/constants/layout';
import { useToday } from '@/hooks/useToday';
import { useLanguage } from '@/store/languageStore';

export const iconOf = (notice: Notice, feature: NoticeFeature): IconName =>
  iconNamed(iconOfValues(kindOf(feature).attributes, notice.attributes) ?? manifestOf(feature).icon);

/** How a notice looks in a list, to residents and staff alike. */
export function useNoticeRow(feature: NoticeFeature): (notice: Notice) => RowProps {
  const language = useLanguage();
  const today = useToday();
  return (notice) => ({
    title: notice.title,
    subtitle: [notice.place, periodText(notice, kindOf(feature), today, language)],
    icon: iconOf(notice, feature),
    leading: notice.photoUrl ? <Picture url={notice.photoUrl} thumbnail style={styles.photo} /> : undefined,
  });
}

const styles = StyleSheet.create({ photo: { width: 44, height: 44, borderRadius: radius.small } });
