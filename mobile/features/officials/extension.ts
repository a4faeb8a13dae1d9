import type { Extension } from '@/registry/extension';

export const officialsExtension: Extension = {};
