import type { StaffSection } from '@/components/staff/section';
import { OfficialsEditor } from './editor/OfficialsEditor';
import { MessagesSection } from './MessagesSection';

export const officialsSections: StaffSection[] = [
  {
    key: 'messages',
    group: 'handle',
    feature: 'officials',
    title: { en: 'Messages', fr: 'Messages' },
    icon: 'chatbubbles-outline',
    Screen: MessagesSection,
  },
  { key: 'officials', group: 'setUp', feature: 'officials', Screen: OfficialsEditor },
];
