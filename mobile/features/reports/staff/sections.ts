import type { StaffSection } from '@/components/staff/section';
import { ReportsInbox } from './ReportsInbox';

export const reportsSections: StaffSection[] = [
  {
    key: 'reports',
    feature: 'reports',
    group: 'handle',
    title: { en: 'Reports', fr: 'Signalements' },
    Screen: ReportsInbox,
  },
];
