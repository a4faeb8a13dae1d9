import type { Extension } from '@/registry/extension';

export const alertsExtension: Extension = {};
