import type { Extension } from '@/registry/extension';

export const ideasExtension: Extension = {};
