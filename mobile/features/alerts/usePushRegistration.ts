import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { toApiError } from '@/services/apiError';
import { notifier } from '@/services/notifications/notifier';
import { useNotifyPermission } from '@/services/notifications/permission';
import type { PushGateway } from '@/services/notifications/types';
import { services } from '@/services/services';
import { useLanguage } from '@/store/languageStore';
import { useResetCount } from '@/store/savedStore';
import { useUser } from '@/store/sessionStore';
import { useTopicStore } from './topics';

/** Calls go out in order, and each is tried until the server has heard it, so a choice made offline still counts. */
const useGateway = (): ((call: (gateway: PushGateway) => Promise<unknown>) => void) =>
  useMutation({
    scope: { id: 'push' },
    mutationFn: (call: (gateway: PushGateway) => Promise<unknown>) => call(services().push),
    retry(_, error) {
      const { kind, status } = toApiError(error);
      return kind !== 'refused' || status === 429;
    },
  }).mutate;

/** Tells the server where to push, about what and in which language, for as long as notifications can show. */
export function usePushRegistration(): void {
  const tell = useGateway();
  const permission = useNotifyPermission();
  const language = useLanguage();
  const userId = useUser()?.id;
  // Erasing makes the server forget this device, whose owner still wants the alerts that Settings shows as on.
  const erasures = useResetCount();
  const [token, setToken] = useState<string>();
  const allowed = notifier.inPage || permission === 'granted';
  const refused = !allowed && permission === 'denied';

  useEffect(() => (allowed ? services().receivePush?.(setToken) : undefined), [allowed]);

  useEffect(() => {
    if (refused) tell((gateway) => gateway.unregister());
    if (refused || !token) return;
    tell((gateway) => gateway.register(token, useTopicStore.getState().chosen));
    return useTopicStore.subscribe(({ chosen }) => tell((gateway) => gateway.setTopics(chosen)));
  }, [tell, refused, token, language, userId, erasures]);
}
