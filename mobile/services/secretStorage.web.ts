import type { StateStorage } from 'zustand/middleware';

/** Browsers have no keychain. The content security policy keeps others' scripts away from this storage. */
export const secretStorage: StateStorage = window.localStorage;
