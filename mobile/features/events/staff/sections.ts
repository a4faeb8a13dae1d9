import type { StaffSection } from '@/components/staff/section';
import { EventsEditor } from './EventsEditor';

export const eventsSections: StaffSection[] = [
  { key: 'events', group: 'publish', feature: 'events', Screen: EventsEditor },
];
