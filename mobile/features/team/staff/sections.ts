import type { StaffSection } from '@/components/staff/section';
import { TeamScreen } from './TeamScreen';

export const teamSections: StaffSection[] = [
  {
    key: 'team',
    group: 'setUp',
    title: { en: 'Team', fr: 'Équipe' },
    icon: 'key-outline',
    Screen: TeamScreen,
  },
];
