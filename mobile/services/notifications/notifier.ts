import { ANDROID_CHANNEL, note, type Note } from '@belfry/core/notifications/api';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationResponse,
  type PushNotificationTrigger,
} from 'expo-notifications';
import { notificationStrings } from './strings';
import type { Notifier, Tap } from './types';

const tapData = note.pick({ id: true, link: true });

const ensureChannel = (): Promise<string> =>
  notifee.createChannel({
    id: ANDROID_CHANNEL,
    name: notificationStrings()('channel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

const toNotification = async ({ id, title, body, link }: Note): Promise<Notification> => ({
  id,
  title,
  body,
  data: { id, link },
  ios: { sound: 'default' },
  android: {
    channelId: await ensureChannel(),
    // Made by the expo-notifications plugin.
    smallIcon: 'notification_icon',
    pressAction: { id: 'default' },
    ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
  },
});

let tapListener: ((tap: Tap) => void) | undefined;

function reportTap(data: unknown): void {
  const tap = tapData.safeParse(data).data;
  if (tap) tapListener?.(tap);
}

async function onNotifeeEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification?.data);
}

/** A push that did not come through Expo's service has its data in a different place on each system. */
function onPushResponse(response: NotificationResponse | null): void {
  if (!response) return;
  const { content, trigger } = response.notification.request;
  const push = trigger as PushNotificationTrigger | null;
  clearLastNotificationResponse();
  reportTap({ ...content.data, ...push?.payload, ...push?.remoteMessage?.data });
}

// notifee wants this set as the script loads. A tap that starts the app is read by getInitialNotification.
notifee.onBackgroundEvent(onNotifeeEvent);

export const notifier: Notifier = {
  inPage: false,
  // notifee cannot tell "never asked" from "refused" on Android.
  async readPermission() {
    // The channel has to exist before the first push names it, and before Android 13 will ask.
    await ensureChannel();
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },
  askPermission: () => requestPermissionsAsync(),
  async display(shown) {
    await notifee.displayNotification(await toNotification(shown));
  },
  scheduled: async () =>
    (await notifee.getTriggerNotifications()).map(({ notification, trigger }) => ({
      id: notification.id ?? '',
      title: notification.title ?? '',
      body: notification.body ?? '',
      link: String(notification.data?.link),
      at: 'timestamp' in trigger ? Number(trigger.timestamp) : 0,
    })),
  async schedule(reminder) {
    await notifee.createTriggerNotification(await toNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      // This kind wakes a dozing phone and, unlike an exact alarm, needs no permission of its own.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  cancel: (id) => notifee.cancelTriggerNotification(id),
  // Both libraries claim iOS's notification delegate, so either may be the one that hears of a tap.
  onTap(listener) {
    tapListener = listener;
    const stopNotifee = notifee.onForegroundEvent(onNotifeeEvent);
    const pushes = addNotificationResponseReceivedListener(onPushResponse);
    onPushResponse(getLastNotificationResponse());
    void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification?.data));
    return () => {
      tapListener = undefined;
      stopNotifee();
      pushes.remove();
    };
  },
};
