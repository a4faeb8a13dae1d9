import type { StaffSection } from '@/components/staff/section';
import { NumbersEditor } from './NumbersEditor';

export const numbersSections: StaffSection[] = [
  { key: 'numbers', group: 'publish', feature: 'numbers', Screen: NumbersEditor },
];
