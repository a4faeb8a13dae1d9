import AsyncStorage from '@react-native-async-storage/async-storage';
import { savedStore } from './savedStore';

test('one store moves to a new version, and leaves the others as they are', async () => {
  const stored = JSON.stringify({ state: { zone: 'north' }, version: 1 });
  await AsyncStorage.multiSet(['belfry.changed', 'belfry.same'].map((key) => [key, stored]));
  const changed = savedStore(
    'changed',
    { zones: [] },
    { version: 2, migrate: ({ zone }) => ({ zones: [zone] }) },
  );
  const same = savedStore('same', { zone: null });
  await Promise.all([changed.loaded, same.loaded]);
  expect([changed.getState(), same.getState()]).toEqual([{ zones: ['north'] }, { zone: 'north' }]);
});
