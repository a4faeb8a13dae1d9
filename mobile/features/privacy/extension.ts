import type { Extension } from '@/registry/extension';

export const privacyExtension: Extension = {};
