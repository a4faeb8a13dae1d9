import { QueryClient } from '@tanstack/react-query';
import { useSessionStore } from '@/store/sessionStore';

/** `shared` and `private` answers survive a restart; `private` and `unsaved` ones end with the session. */
export type CacheScope = 'shared' | 'private' | 'unsaved';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A call is always tried, since only trying tells whether the server is back. Retry is the user's button.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always' },
  },
});

/** After a write, any list may have changed. Only those on screen are fetched again. */
export const refreshAll = (): Promise<void> => queryClient.invalidateQueries();

useSessionStore.subscribe(({ session }, before) => {
  if (before.session && before.session.token !== session?.token) {
    queryClient.removeQueries({
      predicate: (query) => query.meta?.scope !== 'shared' && query.meta?.scope !== undefined,
    });
  }
});
