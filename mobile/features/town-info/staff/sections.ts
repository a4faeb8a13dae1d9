import type { StaffSection } from '@/components/staff/section';
import { PageOrder } from './PageOrder';
import { TownInfoEditor } from './TownInfoEditor';

export const townInfoSections: StaffSection[] = [
  {
    key: 'town-info',
    group: 'publish',
    feature: 'town-info',
    Screen: TownInfoEditor,
    pages: [{ key: 'order', Screen: PageOrder }],
  },
];
