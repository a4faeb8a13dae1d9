import { endSession, getMe } from '@belfry/core/auth/api';
import { MINUTE } from '@belfry/core/time/days';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSessionStore, useUser } from '@/store/sessionStore';
import { request } from './api';
import { forgetHandedOver } from './files/handOverFile';

export const forgetSession = (): void => void useSessionStore.setState({ session: null, expired: false });

/** The device forgets the session at once, even when the server cannot be told. */
export function signOut(): void {
  request(endSession).catch(() => undefined);
  forgetSession();
}

/** Follows a change of role, notices a session that has ended, and leaves none of its files to the next. */
export function useSessionSync(): void {
  const userId = useUser()?.id;
  useEffect(forgetHandedOver, [userId]);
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
