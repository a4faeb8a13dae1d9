import type { StaffSection } from '@/components/staff/section';

export const newsSections: StaffSection[] = [];
