import { addPushTokenListener, getDevicePushTokenAsync, setNotificationHandler } from 'expo-notifications';
import { refreshAll } from '../queryClient';
import type { ReceivePush } from './types';

export const receivePush: ReceivePush | undefined = (onToken) => {
  // The system shows a push by itself, unless the app is in front.
  setNotificationHandler({
    async handleNotification() {
      void refreshAll();
      return { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
    },
  });
  const changes = addPushTokenListener(({ data }) => onToken(data));
  // Offline, the listener gets the token later. A phone without Google's services never has one, and relies on Updates.
  getDevicePushTokenAsync().then(
    ({ data }) => onToken(data),
    () => undefined,
  );
  return () => changes.remove();
};
