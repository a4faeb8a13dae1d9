import type { Extension } from '@/registry/extension';

export const requestsExtension: Extension = {};
