import { requestsKeys } from '@belfry/core/requests/features';
import type { StaffSection } from '@/components/staff/section';
import { RequestsSection } from './RequestsSection';

export const requestsSections: StaffSection[] = requestsKeys.map((key) => ({
  key,
  feature: key,
  group: 'handle',
  Screen: RequestsSection,
}));
