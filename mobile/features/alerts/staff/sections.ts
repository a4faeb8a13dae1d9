import type { StaffSection } from '@/components/staff/section';
import { AlertsScreen } from './AlertsScreen';

export const alertsSections: StaffSection[] = [
  {
    key: 'alerts',
    group: 'publish',
    title: { en: 'Alerts', fr: 'Alertes' },
    icon: 'notifications-outline',
    Screen: AlertsScreen,
  },
];
