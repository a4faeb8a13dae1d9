import type { StaffSection } from '@/components/staff/section';

export const canteenSections: StaffSection[] = [];
