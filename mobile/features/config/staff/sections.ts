import type { StaffSection } from '@/components/staff/section';
import { OrderScreen } from './catalogue/OrderScreen';
import { HistoryScreen } from './draft/HistoryScreen';
import { FeaturesSection, OpenFeature } from './FeaturesSection';
import { TownSection } from './town/TownSection';

export const configSections: StaffSection[] = [
  {
    key: 'features',
    group: 'setUp',
    title: { en: 'Features', fr: 'Services' },
    icon: 'grid-outline',
    Frame: FeaturesSection,
    Screen: OpenFeature,
    pages: [
      { key: 'order', Screen: OrderScreen },
      { key: 'history', Screen: HistoryScreen },
    ],
  },
  {
    key: 'town',
    group: 'setUp',
    title: { en: 'Town', fr: 'Commune' },
    icon: 'business-outline',
    Screen: TownSection,
  },
];
