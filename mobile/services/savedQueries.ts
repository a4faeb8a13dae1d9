import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DehydratedState } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '@/store/sessionStore';

type SavedQuery = DehydratedState['queries'][number];

const PREFIX = 'belfry.cache.1.';
/** Storage holds 5 to 6 MB. The cache leaves room for drafts and for what waits to be sent. */
const MOST_CHARACTERS = 3_000_000;
/** Android cannot read back a larger entry. */
const MOST_PER_ENTRY = 1_500_000;

/** What is in storage, so that only what changed is written. */
const stored = new Map<string, { updatedAt: number; length: number }>();

const storedKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

// The last good answer is kept even when the latest try failed.
const serialise = (query: SavedQuery): string =>
  JSON.stringify({
    ...query,
    state: { ...query.state, status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null },
  });

/** Keeps the most recently fetched answers that fit, one entry each. */
async function save(queries: readonly SavedQuery[]): Promise<void> {
  const leftOver = new Set(stored.keys());
  const writes: [string, string][] = [];
  let room = MOST_CHARACTERS;
  for (const query of [...queries].sort(
    (one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt,
  )) {
    const key = PREFIX + query.queryHash;
    const known = stored.get(key);
    const json = known?.updatedAt === query.state.dataUpdatedAt ? undefined : serialise(query);
    const length = json?.length ?? known?.length ?? 0;
    if (length > Math.min(room, MOST_PER_ENTRY)) continue;
    room -= length;
    leftOver.delete(key);
    stored.set(key, { updatedAt: query.state.dataUpdatedAt, length });
    if (json) writes.push([key, json]);
  }
  for (const key of leftOver) stored.delete(key);
  await Promise.all([
    leftOver.size > 0 && AsyncStorage.multiRemove([...leftOver]),
    writes.length > 0 && AsyncStorage.multiSet(writes),
  ]);
}

async function restore(): Promise<SavedQuery[]> {
  return (await AsyncStorage.multiGet(await storedKeys())).flatMap(([key, json]) => {
    if (!json) return [];
    const query = JSON.parse(json) as SavedQuery;
    stored.set(key, { updatedAt: query.state.dataUpdatedAt, length: json.length });
    // The app may have been closed between the end of a session and the erasing of its answers.
    return query.meta?.scope === 'private' && !useSessionStore.getState().session ? [] : query;
  });
}

/** The cache that survives a restart. */
export const savedQueries: Omit<PersistQueryClientOptions, 'queryClient'> = {
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      state.data !== undefined && (meta?.scope === 'shared' || meta?.scope === 'private'),
    shouldDehydrateMutation: () => false,
  },
  persister: {
    // A full disk costs only the offline copy.
    persistClient: ({ clientState }) => save(clientState.queries).catch(() => undefined),
    restoreClient: async () => ({
      timestamp: Date.now(),
      buster: '',
      clientState: { mutations: [], queries: await restore() },
    }),
    removeClient: async () => {
      stored.clear();
      await AsyncStorage.multiRemove(await storedKeys());
    },
  },
};
