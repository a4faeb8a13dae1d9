import type { Extension } from '@/registry/extension';

export const eventsExtension: Extension = {};
