import type { StaffSection } from '@/components/staff/section';
import { NewsEditor } from './NewsEditor';

export const newsSections: StaffSection[] = [
  { key: 'news', group: 'publish', feature: 'news', Screen: NewsEditor },
];
