import type { StaffSection } from '@/components/staff/section';
import { ProceduresEditor } from './ProceduresEditor';

export const proceduresSections: StaffSection[] = [
  { key: 'procedures', feature: 'procedures', group: 'publish', Screen: ProceduresEditor },
];
