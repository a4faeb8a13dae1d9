import type { Extension } from '@/registry/extension';

export const reportsExtension: Extension = {};
