import type { StaffSection } from '@/components/staff/section';

export const reportsSections: StaffSection[] = [];
