import type { Extension } from '@/registry/extension';
import { useReminderSchedule } from '@/services/notifications/reminders';

function Background(): null {
  useReminderSchedule();
  return null;
}

export const alertsExtension: Extension = { Background };
