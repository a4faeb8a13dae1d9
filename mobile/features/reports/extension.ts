import type { Extension } from '@/registry/extension';
import { MyReportsRow } from './MyReportsRow';

export const reportsExtension: Extension = { SettingsSection: MyReportsRow };
