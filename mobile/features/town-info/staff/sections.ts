import type { StaffSection } from '@/components/staff/section';
import { TownInfoEditor } from './TownInfoEditor';

export const townInfoSections: StaffSection[] = [
  { key: 'town-info', group: 'publish', feature: 'town-info', Screen: TownInfoEditor },
];
