import type { StaffSection } from '@/components/staff/section';
import { DefibrillatorsEditor } from './DefibrillatorsEditor';

export const defibrillatorsSections: StaffSection[] = [
  {
    key: 'defibrillators',
    feature: 'defibrillators',
    group: 'handle',
    badgeTone: 'bad',
    Screen: DefibrillatorsEditor,
  },
];
