import type { Extension } from '@/registry/extension';
import { useReminderSchedule } from '@/services/notifications/reminders';
import { useNotificationTaps } from '@/services/notifications/taps';
import { HomeAlerts } from './HomeAlerts';
import { TopicSettings } from './TopicSettings';
import { usePushRegistration } from './usePushRegistration';

function Background(): null {
  usePushRegistration();
  useReminderSchedule();
  useNotificationTaps();
  return null;
}

export const alertsExtension: Extension = {
  Background,
  HomeBanner: HomeAlerts,
  SettingsSection: TopicSettings,
};
