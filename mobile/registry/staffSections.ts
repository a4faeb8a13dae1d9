import type { StaffSection } from '@/components/staff/section';
import { alertsSections } from '@/features/alerts/staff/sections';
import { canteenSections } from '@/features/canteen/staff/sections';
import { configSections } from '@/features/config/staff/sections';
import { defibrillatorsSections } from '@/features/defibrillators/staff/sections';
import { documentsSections } from '@/features/documents/staff/sections';
import { eventsSections } from '@/features/events/staff/sections';
import { familySections } from '@/features/family/staff/sections';
import { ideasSections } from '@/features/ideas/staff/sections';
import { newsSections } from '@/features/news/staff/sections';
import { noticesSections } from '@/features/notices/staff/sections';
import { numbersSections } from '@/features/numbers/staff/sections';
import { officialsSections } from '@/features/officials/staff/sections';
import { placesSections } from '@/features/places/staff/sections';
import { pollsSections } from '@/features/polls/staff/sections';
import { proceduresSections } from '@/features/procedures/staff/sections';
import { reportsSections } from '@/features/reports/staff/sections';
import { requestsSections } from '@/features/requests/staff/sections';
import { rotasSections } from '@/features/rotas/staff/sections';
import { teamSections } from '@/features/team/staff/sections';
import { townInfoSections } from '@/features/town-info/staff/sections';

/** The console's menu, in order within each group. */
export const staffSections: readonly StaffSection[] = [
  ...officialsSections,
  ...reportsSections,
  ...defibrillatorsSections,
  ...requestsSections,
  ...ideasSections,
  ...alertsSections,
  ...newsSections,
  ...eventsSections,
  ...pollsSections,
  ...townInfoSections,
  ...familySections,
  ...rotasSections,
  ...noticesSections,
  ...canteenSections,
  ...proceduresSections,
  ...numbersSections,
  ...documentsSections,
  ...placesSections,
  ...configSections,
  ...teamSections,
];
