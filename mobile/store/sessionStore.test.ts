import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceSecret } from './deviceStore';
import { storesLoaded } from './savedStore';
import { useSessionStore } from './sessionStore';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map([
    ['belfry.session', JSON.stringify({ state: { session: { token: 'kept' } }, version: 1 })],
  ]);
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});
const { keychain } = jest.requireMock('expo-secure-store');

test('the session and the device id live in the secure store and nowhere else', async () => {
  await storesLoaded();
  expect(useSessionStore.getState().session.token).toBe('kept');

  useSessionStore.setState({ session: { token: 'renewed' } });
  const secret = deviceSecret();
  expect(secret).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-8[\da-f]{3}-[\da-f]{12}$/);
  expect(deviceSecret()).toBe(secret);
  expect(keychain.get('belfry.session')).toContain('renewed');
  expect(keychain.get('belfry.device')).toContain(secret);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
