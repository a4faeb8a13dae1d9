import { endSession, getMe } from '@belfry/core/auth/api';
import { MINUTE } from '@belfry/core/time/days';
import { useQuery } from '@tanstack/react-query';
import { useSessionStore, useUser } from '@/store/sessionStore';
import { request } from './api';

export const forgetSession = (): void => void useSessionStore.setState({ session: null, expired: false });

/** The device forgets the session at once, even when the server cannot be told. */
export function signOut(): void {
  request(endSession).catch(() => undefined);
  forgetSession();
}

/** Follows a change of role, and notices a session that has ended. */
export function useSessionSync(): void {
  const userId = useUser()?.id;
  useQuery({
    queryKey: [getMe.path, userId],
    enabled: userId !== undefined,
    refetchInterval: MINUTE,
    queryFn: async ({ signal }) => {
      const user = await request(getMe, { signal });
      const { session } = useSessionStore.getState();
      if (session?.user.id === user.id && JSON.stringify(session.user) !== JSON.stringify(user)) {
        useSessionStore.setState({ session: { ...session, user } });
      }
      return user.role;
    },
  });
}
