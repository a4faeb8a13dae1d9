import type { Extension } from '@/registry/extension';
import { MyInvoicesRow } from './MyInvoicesRow';

export const familyExtension: Extension = { SettingsSection: MyInvoicesRow };
