import type { StaffSection } from '@/components/staff/section';
import { PollsEditor } from './PollsEditor';

export const pollsSections: StaffSection[] = [
  { key: 'polls', group: 'publish', feature: 'polls', Screen: PollsEditor },
];
