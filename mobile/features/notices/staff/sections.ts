import type { StaffSection } from '@/components/staff/section';

export const noticesSections: StaffSection[] = [];
