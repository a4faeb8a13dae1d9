import type { Extension } from '@/registry/extension';
import { useEventReminders } from './reminders.service';

function Background(): null {
  useEventReminders();
  return null;
}

export const eventsExtension: Extension = { Background };
