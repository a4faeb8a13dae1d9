import type { Extension } from '@/registry/extension';

export const rotasExtension: Extension = {};
