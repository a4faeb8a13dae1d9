import { join } from 'node:path';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ClusteredMap } from '@/components/map/ClusteredMap';
import { createMapSurface } from '@/services/googleMaps';
import { pushGateway } from '@/services/notifications/pushGateway';
import { receivePush } from '@/services/notifications/receivePush';
import { queryClient } from '@/services/queryClient';
import { provideServices, services } from '@/services/services';
import { resetSavedStores } from '@/store/savedStore';
import { createStandIn } from '../standin/app';
import { inventContent } from '../standin/content';

// Only what has native code is replaced.
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }) => children,
  Marker: 'Marker',
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 43.611, longitude: 3.88 } }),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  addPushTokenListener: () => ({ remove() {} }),
  getDevicePushTokenAsync: async () => ({ data: 'phone' }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationHandler() {},
}));

const PARENT = 'parent@home.example';
const sendMail = jest.fn(async () => undefined);
const Fragile = jest.fn();
const complaints = jest.spyOn(console, 'error');

/** Strings outside a Text crash a phone, while a browser shows them without complaint. */
function bareStringsIn(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(bareStringsIn);
}

async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect([screen.toJSON() ?? []].flat().flatMap(bareStringsIn)).toEqual([]);
}

const see = (text) => screen.findAllByText(text).then(settle);
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
async function tap(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await settle();
}

beforeEach(async () => {
  provideServices({
    serverUrl: 'https://town.example',
    reportCrash: console.error,
    push: pushGateway,
    receivePush,
    mapSurface: createMapSurface('key'),
  });
  queryClient.clear();
  await resetSavedStores([]);
  renderRouter({ appDir: join(__dirname, '../../mobile/app'), overrides: { fragile: Fragile } });
  // renderRouter has just put in a new fake clock.
  jest.setSystemTime(new Date('2031-05-06T08:00:00Z'));
  const content = inventContent({ parent: PARENT, staff: 'clerk@town.example' });
  jest.spyOn(globalThis, 'fetch').mockImplementation(createStandIn({ content, sendMail }).request);
  await see('Strong winds tonight');
});

afterEach(() => expect(complaints.mock.calls.splice(0)).toEqual([]));

test('Home leads to its alert, to Arrange and to the other tabs', async () => {
  await tap(/Strong winds tonight/);
  await see('The parks close at 18:00.');
  await tap('Back');
  fireEvent(await screen.findByRole('button', { name: 'Family' }), 'longPress');
  await tap('Show Polls', 'switch');
  await tap('Back');
  await see('Officials');
  expect(screen.queryByText('Polls')).toBeNull();
  await tap('Services', 'tab');
  await see('Polls');
  await tap('Updates', 'tab');
  expect(screen).toHavePathname('/updates');
});

test.each([
  ['News', /The library reopens/, 'Its new roof is finished.'],
  ['Events', /Book fair/, 'Thirty stalls, and readings for children.'],
  ['Town info', /Opening hours/, 'Weekdays, 9 to 5.'],
])('%s lists its item and opens it', async (tile, title, text) => {
  await tap(tile);
  await tap(title);
  await see(text);
  expect(screen.getSegments()[1]).toBe('[id]');
});

test('Report sends a report, which My reports then lists', async () => {
  await tap('Report');
  await tap('Road', 'radio');
  await type('Description', 'A deep hole in Mill Lane.');
  await tap('Send report');
  await see('R-2031-0001');
  await tap('See my reports');
  await tap(/A deep hole in Mill Lane/);
  await see('Received');
});

test('Defibrillators gives the distance, and takes a fault report', async () => {
  await tap('Defibrillators');
  await see(/11\d\sm/);
  const [map] = screen.UNSAFE_getByType(ClusteredMap).children;
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 240 } } });
  expect(screen.UNSAFE_getAllByType('Marker').at(-1).props.coordinate).toEqual({
    latitude: 43.61,
    longitude: 3.88,
  });
  await tap(/Sports hall/);
  await see('Left of the main door');
  await tap('Report faulty');
  await tap(/batter/i, 'radio');
  await tap(/^Send/);
  await see(/is being checked/);
});

test('Family signs a parent in, and shows children, bookings and an invoice', async () => {
  await tap('Family');
  await type('E-mail address', PARENT);
  await tap('Send me a code');
  await see(/We sent a code/);
  await type('Six-digit code', sendMail.mock.lastCall[0].text.match(/\d{6}/)[0]);
  await tap('Sign in');
  await see('Riverside School');
  await tap('Bookings', 'tab');
  await see(/Canteen/);
  await tap('Invoices', 'tab');
  await tap(/€12.50/);
  await see('F-2031-0001');
});

test('Officials sends a message, which can then be followed', async () => {
  await tap('Officials');
  await tap(/Inès Carvalho/);
  await type('Subject', 'The school crossing');
  await type('Message', 'Could a barrier be put there?');
  await type('Your e-mail, for the answer', 'camille@home.example');
  await tap('Send message');
  await see('M-2031-0001');
  await tap('Follow this message');
  await see('Could a barrier be put there?');
});

test('Polls takes a vote and shows the results', async () => {
  await tap('Polls');
  await tap(/What does the square need most/);
  await tap('Trees', 'checkbox');
  await tap('Submit my vote');
  await see(/100%/);
});

test('Settings changes the language', async () => {
  await tap('Settings');
  await tap('Français', 'radio');
  await see('Langue');
});

test('a screen that crashes is reported, and Retry brings the app back', async () => {
  const [error, reportCrash] = [new Error('Broken'), jest.fn()];
  provideServices({ ...services(), reportCrash });
  Fragile.mockImplementation(() => {
    throw error;
  });
  // React logs what a boundary catches.
  complaints.mockImplementationOnce(() => undefined);
  act(() => router.push('/fragile'));
  await see('Something went wrong');
  expect(reportCrash.mock.calls).toEqual([[error]]);
  complaints.mockClear();

  Fragile.mockReset();
  await tap('Retry');
  await see('Your services');
});
