import type { StaffSection } from '@/components/staff/section';
import { FeaturesSection } from './FeaturesSection';
import { TownSection } from './town/TownSection';

export const configSections: StaffSection[] = [
  {
    key: 'features',
    group: 'setUp',
    title: { en: 'Features', fr: 'Services' },
    icon: 'grid-outline',
    Screen: FeaturesSection,
  },
  {
    key: 'town',
    group: 'setUp',
    title: { en: 'Town', fr: 'Commune' },
    icon: 'business-outline',
    Screen: TownSection,
  },
];
