import type { StaffSection } from '@/components/staff/section';
import { MenusEditor } from './MenusEditor';

export const canteenSections: StaffSection[] = [
  { key: 'canteen', group: 'publish', feature: 'canteen', Screen: MenusEditor },
];
