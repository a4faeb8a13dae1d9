import type { User } from '@belfry/core/auth/api';
import { secretStorage } from '@/services/secretStorage';
import { savedStore } from './savedStore';

interface SessionState {
  session: { token: string; user: User } | null;
  /** The server ended the last session, so Sign-in says why it is back. */
  expired: boolean;
}

export const useSessionStore = savedStore<SessionState>(
  'session',
  { session: null, expired: false },
  { storage: secretStorage },
);

export const useUser = (): User | null => useSessionStore((state) => state.session?.user ?? null);
