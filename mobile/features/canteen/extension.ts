import type { Extension } from '@/registry/extension';

export const canteenExtension: Extension = {};
