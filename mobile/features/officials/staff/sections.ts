import type { StaffSection } from '@/components/staff/section';
import { CouncilOrderScreen } from './editor/CouncilOrderScreen';
import { OfficialsEditor } from './editor/OfficialsEditor';
import { MessagesSection } from './MessagesSection';
import { tools } from './tools/tools';

export const officialsSections: StaffSection[] = [
  {
    key: 'messages',
    group: 'handle',
    feature: 'officials',
    title: { en: 'Messages', fr: 'Messages' },
    icon: 'chatbubbles-outline',
    Screen: MessagesSection,
    pages: tools,
  },
  {
    key: 'officials',
    group: 'setUp',
    feature: 'officials',
    Screen: OfficialsEditor,
    pages: [{ key: 'order', Screen: CouncilOrderScreen }],
  },
];
