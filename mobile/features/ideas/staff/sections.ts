import type { StaffSection } from '@/components/staff/section';

export const ideasSections: StaffSection[] = [];
