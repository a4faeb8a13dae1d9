import { alertsExtension } from '@/features/alerts/extension';
import { canteenExtension } from '@/features/canteen/extension';
import { eventsExtension } from '@/features/events/extension';
import { familyExtension } from '@/features/family/extension';
import { ideasExtension } from '@/features/ideas/extension';
import { officialsExtension } from '@/features/officials/extension';
import { privacyExtension } from '@/features/privacy/extension';
import { reportsExtension } from '@/features/reports/extension';
import { requestsExtension } from '@/features/requests/extension';
import { rotasExtension } from '@/features/rotas/extension';
import type { Extension } from './extension';

/** In the order of their sections in Settings. */
export const extensions: readonly Extension[] = [
  officialsExtension,
  reportsExtension,
  requestsExtension,
  familyExtension,
  eventsExtension,
  rotasExtension,
  canteenExtension,
  ideasExtension,
  alertsExtension,
  privacyExtension,
];
