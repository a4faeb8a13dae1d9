import type { Extension } from '@/registry/extension';
import { MyIdeasRow } from './MyIdeasRow';

export const ideasExtension: Extension = { SettingsSection: MyIdeasRow };
