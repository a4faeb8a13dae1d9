import type { StaffSection } from '@/components/staff/section';

export const pollsSections: StaffSection[] = [];
