import type { Extension } from '@/registry/extension';
import { MyMessagesRow } from './MyMessagesRow';
import { useMessageSummary } from './useMessageSummary';

export const officialsExtension: Extension = {
  summaries: { officials: useMessageSummary },
  SettingsSection: MyMessagesRow,
};
