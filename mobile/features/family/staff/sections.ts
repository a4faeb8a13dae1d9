import type { StaffSection } from '@/components/staff/section';
import { FamilySection } from './FamilySection';

// Under "To handle", where its badge shows the payments that wait for a refund.
export const familySections: StaffSection[] = [
  { key: 'family', feature: 'family', group: 'handle', badgeTone: 'bad', Screen: FamilySection },
];
