import type { Extension } from '@/registry/extension';
import { PrivacySection } from './PrivacySection';

export const privacyExtension: Extension = { SettingsSection: PrivacySection };
