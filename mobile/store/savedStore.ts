import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions, type StateStorage } from 'zustand/middleware';

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once storage has been read. A change made before then would overwrite what is stored. */
  loaded: Promise<void>;
};

const PREFIX = 'belfry.';
const loading: Promise<void>[] = [];
const resets = new Map<string, () => unknown>();

/** The app waits for this at start. A store that loads with a later screen waits for its own `loaded`. */
export const storesLoaded = (): Promise<unknown> => Promise.all(loading);

/** A new shape needs the next `version` and a `migrate`, without which zustand drops what was stored. */
interface Options<State> extends Pick<PersistOptions<State>, 'version' | 'migrate'> {
  storage?: StateStorage;
}

/** State that is written to the device at each change. */
export function savedStore<State extends object>(
  name: string,
  initial: State,
  { storage = AsyncStorage, version = 1, migrate }: Options<State> = {},
): SavedStore<State> {
  let markLoaded = (): void => undefined;
  const loaded = new Promise<void>((resolve) => (markLoaded = resolve));
  loading.push(loaded);
  const store = create<State>()(
    persist(() => initial, {
      name: PREFIX + name,
      version,
      migrate,
      storage: createJSONStorage(() => storage),
      onRehydrateStorage: () => markLoaded,
    }),
  );
  // A browser's tabs share the storage, and one that did not follow would write over what another has queued.
  if (Platform.OS === 'web')
    window.addEventListener('storage', ({ key }) => key === PREFIX + name && store.persist.rehydrate());
  resets.set(name, () => store.setState(initial, true));
  return Object.assign(store, { loaded });
}

/** Goes up each time that the resident erases their data. */
export const useResetCount = create<number>(() => 0);

/** Returns every store but these to its initial state, also those whose screens have not been loaded. */
export async function resetSavedStores(kept: readonly string[]): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(PREFIX) && !kept.includes(key.slice(PREFIX.length)),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  for (const [name, reset] of resets) if (!kept.includes(name)) reset();
  useResetCount.setState((count) => count + 1);
}
