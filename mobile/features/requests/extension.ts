import type { Extension } from '@/registry/extension';
import { MyRequestsRow } from './MyRequestsRow';

export const requestsExtension: Extension = { SettingsSection: MyRequestsRow };
