import type { StaffSection } from '@/components/staff/section';
import { IdeasInbox } from './IdeasInbox';

export const ideasSections: StaffSection[] = [
  { key: 'ideas', feature: 'ideas', group: 'handle', Screen: IdeasInbox },
];
