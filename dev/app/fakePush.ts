import { note } from '@belfry/core/notifications/api';
import { notifier } from '@/services/notifications/notifier';
import type { ReceivePush } from '@/services/notifications/types';
import { refreshAll } from '@/services/queryClient';
import { newUuid } from '@/services/uuid';
import { savedStore } from '@/store/savedStore';
import { serverUrl } from './serverUrl';

const COLLECT_EVERY = 1000;

const useFakeToken = savedStore<{ token?: string }>('fakePush', {});

async function collect(token: string): Promise<void> {
  const response = await fetch(`${serverUrl}/dev/push/${token}`, { method: 'POST' });
  for (const delivered of note.array().parse(await response.json())) {
    await notifier.display(delivered);
    void refreshAll();
  }
}

/** Delivers what the dev server's fake relay recorded for this device: through notifee on a phone. */
export const receiveFakePush: ReceivePush = (onToken) => {
  const { token = `fake-${newUuid()}` } = useFakeToken.getState();
  useFakeToken.setState({ token });
  onToken(token);
  const timer = setInterval(() => collect(token).catch(() => undefined), COLLECT_EVERY);
  return () => clearInterval(timer);
};
