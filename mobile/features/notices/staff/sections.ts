import { noticeFeatures } from '@belfry/core/notices/kinds';
import type { StaffSection } from '@/components/staff/section';
import { NoticesEditor } from './NoticesEditor';

export const noticesSections: StaffSection[] = noticeFeatures.map((feature) => ({
  key: feature,
  feature,
  group: 'publish',
  Screen: NoticesEditor,
}));
