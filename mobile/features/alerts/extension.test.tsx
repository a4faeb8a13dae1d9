import { DAY } from '@belfry/core/time/days';
import notifee, { EventType } from '@notifee/react-native';
import { focusManager, notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as system from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { ConfigProvider } from '@/components/Providers';
import { ReminderSwitch } from '@/components/ReminderSwitch';
import { request } from '@/services/api';
import { ApiError } from '@/services/apiError';
import { pushGateway } from '@/services/notifications/pushGateway';
import { receivePush } from '@/services/notifications/receivePush';
import { useReminders } from '@/services/notifications/reminders';
import { queryClient } from '@/services/queryClient';
import { provideServices } from '@/services/services';
import { useConfigStore } from '@/store/configStore';
import { resetSavedStores, storesLoaded } from '@/store/savedStore';
import { alertsExtension } from './extension';

jest.mock('@expo/vector-icons/Ionicons', () => Object.assign(() => null, { glyphMap: {} }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/services/api', () => ({
  request: jest.fn(async () => ({})),
  send: async () => ({ items: [] }),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  addPushTokenListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'first-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.useFakeTimers();
notifyManager.setNotifyFunction(act);

const { Background, HomeBanner, SettingsSection } = alertsExtension;
const permit = (granted) => system.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });
const requests = () =>
  request.mock.calls.map(([{ method, path }, input]) => [`${method} ${path}`, input?.body]);
const settle = (time = 100) => act(() => jest.advanceTimersByTimeAsync(time));

function setWaste(state) {
  const waste = { key: 'waste', names: {}, icon: '', sinceAppVersion: '1.0.0', schedule: { state } };
  useConfigStore.setState({ config: { town: { timeZone: 'Europe/Paris' }, features: [waste] } });
}

function App({ children, reminders }) {
  useReminders('waste', reminders);
  return (
    <QueryClientProvider client={queryClient}>
      <ConfigProvider config={useConfigStore().config}>
        <Background />
        {children}
      </ConfigProvider>
    </QueryClientProvider>
  );
}

beforeEach(async () => {
  provideServices({ push: pushGateway, receivePush, reportCrash: console.error });
  await storesLoaded();
  await resetSavedStores([]);
  queryClient.clear();
  jest.clearAllMocks();
  notifee.getTriggerNotifications.mockResolvedValue([]);
  setWaste('on');
  permit(true);
});

test('the system asks only once the resident says yes; then the token is registered, and again when it changes', async () => {
  permit(false);
  render(
    <App>
      <HomeBanner />
    </App>,
  );
  const allow = await screen.findByRole('button', { name: 'Allow notifications' });
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(system.getDevicePushTokenAsync).not.toHaveBeenCalled();

  system.requestPermissionsAsync.mockImplementationOnce(async () => void permit(true));
  fireEvent.press(allow);
  await waitFor(() => expect(request).toHaveBeenCalled());
  act(() => system.addPushTokenListener.mock.calls[0][0]({ data: 'second-token' }));
  await settle();
  const device = { platform: Platform.OS, topics: ['weather', 'roadworks', 'events'] };
  expect(requests()).toEqual([
    ['put /device/push', { ...device, pushToken: 'first-token' }],
    ['put /device/push', { ...device, pushToken: 'second-token' }],
  ]);
  expect(screen.queryByRole('button')).toBeNull();
});

test('if permission is refused, Settings shows that alerts are off and links to the system settings', async () => {
  permit(false);
  render(
    <App>
      <SettingsSection />
    </App>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open system settings' }));
  await settle();
  expect(screen.getByText(/^Alerts are off\./)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
  expect(requests()).toEqual([['delete /device/push', undefined]]);

  permit(true);
  act(() => focusManager.onFocus());
  await waitFor(() => expect(requests().at(-1)[0]).toBe('put /device/push'));
  expect(screen.queryByText(/Alerts are off/)).toBeNull();
});

test('a topic switched off without a network reaches the server later, and the others outlast “Erase my data”', async () => {
  render(
    <App>
      <SettingsSection />
    </App>,
  );
  await waitFor(() => expect(request).toHaveBeenCalled());
  request.mockClear().mockRejectedValueOnce(new ApiError('offline', ''));
  fireEvent.press(screen.getByRole('switch', { name: /Weather/ }));
  await settle(5000);
  expect(requests()).toEqual(Array(2).fill(['put /device/push/topics', { topics: ['roadworks', 'events'] }]));

  await act(() => resetSavedStores(['topics']));
  await settle();
  expect(requests().at(-1)).toMatchObject(['put /device/push', { topics: ['roadworks', 'events'] }]);
});

const tappedPush = (data) => ({
  notification: {
    request: {
      content: {},
      trigger: { type: 'push', ...(Platform.OS === 'ios' ? { payload: data } : { remoteMessage: { data } }) },
    },
  },
});

test('a tap opens its screen once, from a cold start too, though both libraries report it', async () => {
  const alert = { id: 'a', link: '/alerts/a' };
  system.getLastNotificationResponse.mockReturnValueOnce(tappedPush(alert));
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: alert } });
  render(<App />);
  await settle();

  const [onNotifee] = notifee.onForegroundEvent.mock.calls[0];
  const [onPush] = system.addNotificationResponseReceivedListener.mock.calls[0];
  await onNotifee({
    type: EventType.DISMISSED,
    detail: { notification: { data: { id: 'b', link: '/waste' } } },
  });
  await onNotifee({
    type: EventType.PRESS,
    detail: { notification: { data: { id: 'c', link: '/events/c' } } },
  });
  onPush(tappedPush({ id: 'd', link: '//elsewhere.example' }));
  onPush(tappedPush({ id: 'e', link: '/messages/e' }));
  await settle();
  expect(router.navigate.mock.calls.flat()).toEqual(['/alerts/a', '/events/c', '/messages/e']);
});

test('notifee holds the soonest 64 reminders, is topped up, and loses them while their feature is off', async () => {
  const held = new Map();
  notifee.getTriggerNotifications.mockImplementation(async () => [...held.values()]);
  notifee.cancelTriggerNotification.mockImplementation(async (id) => held.delete(id));
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) =>
    held.set(notification.id, { notification, trigger }),
  );
  const first = Date.now() + DAY;
  const bins = Array.from({ length: 70 }, (_, day) => ({
    id: String(day),
    at: first + day * DAY,
    title: 'Yellow bin',
    body: 'Tomorrow',
    link: '/waste',
  }));
  render(<App reminders={bins} />);
  await waitFor(() => expect(held.size).toBe(64));
  expect(held.get('waste:0')).toMatchObject({
    notification: { title: 'Yellow bin', data: { link: '/waste' }, android: { channelId: 'town' } },
    trigger: { timestamp: first },
  });

  held.delete('waste:0');
  jest.setSystemTime(first);
  await settle(60_000);
  await waitFor(() => expect(held.has('waste:64')).toBe(true));
  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(65);

  act(() => setWaste('off'));
  await waitFor(() => expect(held.size).toBe(0));
  act(() => setWaste('on'));
  await waitFor(() => expect(held.size).toBe(64));
  expect(held.has('waste:0')).toBe(false);
});

test('switching a reminder on asks for the permission, and says so when it is refused', async () => {
  permit(false);
  const remindMe = (value) => (
    <App>
      <ReminderSwitch label="Remind me" value={value} onChange={() => undefined} />
    </App>
  );
  render(remindMe(false));
  fireEvent.press(screen.getByRole('switch'));
  screen.rerender(remindMe(true));
  expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  expect(screen.getByText(/the reminder cannot show/)).toBeOnTheScreen();
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
