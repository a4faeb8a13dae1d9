import { getMe } from '@belfry/core/auth/api';
import { getDeliveryFailures } from '@belfry/core/delivery/staffApi';
import { listChildren } from '@belfry/core/family/api';
import { listNews } from '@belfry/core/news/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { act, renderHook } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { useApi } from '@/hooks/useApi';
import { storesLoaded } from '@/store/savedStore';
import { useSessionStore } from '@/store/sessionStore';
import { request } from './api';
import { download } from './files/download';
import { queryClient } from './queryClient';
import { savedQueries } from './savedQueries';
import { provideServices } from './services';
import { signOut } from './session.service';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-intent-launcher', () => ({}));
jest.useFakeTimers();
provideServices({ serverUrl: 'https://town.example' });

const server = jest.spyOn(globalThis, 'fetch');
const refuse = (status, error) => server.mockImplementation(async () => Response.json({ error }, { status }));
const endSessions = () => refuse(401, { code: 'signed_out', message: 'Sign in to continue.' });
const goOffline = () => server.mockRejectedValue(new TypeError('Network request failed'));
const signIn = (token) => useSessionStore.setState({ session: { token, user: {} }, expired: false });
const failureOf = (endpoint) =>
  request(endpoint).then(
    () => null,
    (error) => ({ ...error, message: error.message }),
  );
const settle = () => act(() => jest.advanceTimersByTimeAsync(50));

beforeEach(async () => {
  goOffline();
  await storesLoaded();
  signIn('first');
  queryClient.clear();
  await savedQueries.persister.removeClient();
  onlineManager.setOnline(true);
});

describe('a call', () => {
  test('gives up after 15 seconds with the retry message, and does not count as offline', async () => {
    server.mockImplementation(
      ({ signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason))),
    );
    const failed = jest.fn();
    void failureOf(listNews).then(failed);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(failed.mock.lastCall).toMatchObject([
      { kind: 'timeout', message: 'The town hall is slow to answer. Please try again.' },
    ]);
    expect(onlineManager.isOnline()).toBe(true);
  });

  test('that reaches no server puts the app offline until one is answered', async () => {
    expect(await failureOf(listNews)).toMatchObject({
      kind: 'offline',
      message: 'The town hall cannot be reached. Check your connection and try again.',
    });
    expect(onlineManager.isOnline()).toBe(false);
    server.mockResolvedValue(Response.json({ items: [], nextCursor: null }));
    await request(listNews);
    expect(onlineManager.isOnline()).toBe(true);
  });

  test('that is refused gives the reason, and that of each field', async () => {
    const reason = {
      code: 'invalid',
      message: 'Some fields need correcting.',
      fields: { text: 'Too short.' },
    };
    refuse(400, reason);
    expect(await failureOf(listNews)).toMatchObject({ kind: 'refused', status: 400, ...reason });
  });

  test('for a file gives the reason of a refusal too', async () => {
    const toast = jest.spyOn(Toast, 'show');
    refuse(404, { code: 'not_found', message: 'Cet élément n’existe pas.' });
    await download('/api/v1/files/1', 'Minutes.pdf');
    expect(toast.mock.lastCall).toMatchObject([{ text1: 'Cet élément n’existe pas.' }]);
  });

  test.each([
    ['a Wi-Fi login page', 200, '<h1>Log in</h1>'],
    ['JSON of another shape', 200, '{"items":[{"title":7}]}'],
    ["a proxy's error page", 502, '<h1>Bad gateway</h1>'],
  ])('does not believe %s', async (_what, status, body) => {
    server.mockResolvedValue(new Response(body, { status }));
    expect(await failureOf(listNews)).toMatchObject({
      kind: 'server',
      message: 'Something went wrong on our side. Please try again.',
    });
  });

  test('answered with 401 ends the session that made it, and no later one', async () => {
    endSessions();
    const late = failureOf(getMe);
    signIn('second');
    await late;
    expect(useSessionStore.getState().session.token).toBe('second');
    await failureOf(getMe);
    expect(server.mock.lastCall[0].headers.get('Authorization')).toBe('Bearer second');
    expect(useSessionStore.getState()).toEqual({ session: null, expired: true });
  });
});

describe('the saved cache', () => {
  const id = '3f2b8c1e-5d4a-4c7b-9e6f-1a2b3c4d5e6f';
  const when = '2031-05-06T08:00:00.000Z';
  const answers = {
    news: {
      items: [{ id, title: 'Library', body: '', imageUrl: null, publishedAt: when }],
      nextCursor: null,
    },
    children: { items: [{ id, parentId: id, firstName: 'Léa', school: 'Riverside' }], nextCursor: null },
    delivery: { mail: { waiting: 1, since: when, error: 'ESOCKET' }, push: null },
  };
  const wrapper = ({ children }) => (
    <PersistQueryClientProvider client={queryClient} persistOptions={savedQueries}>
      {children}
    </PersistQueryClientProvider>
  );
  const useAnswers = () => ({
    news: useApi(listNews).data,
    children: useApi(listChildren).data,
    delivery: useApi(getDeliveryFailures).data,
  });
  const onDisk = async () =>
    String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
      .match(/Library|Riverside|ESOCKET/g)
      .sort();

  async function start() {
    queryClient.clear();
    const app = renderHook(useAnswers, { wrapper });
    await settle();
    await settle();
    return app;
  }

  function startOnline() {
    server.mockImplementation(async ({ url }) => Response.json(answers[url.split('/').at(-1)]));
    return start();
  }

  async function restartOffline(app) {
    app.unmount();
    goOffline();
    return start();
  }

  test('survives restarts without the network, and never holds staff data', async () => {
    const app = await startOnline();
    expect(app.result.current).toEqual(answers);
    expect(await onDisk()).toEqual(['Library', 'Riverside']);
    const { result } = await restartOffline(await restartOffline(app));
    expect(result.current).toEqual({ news: answers.news, children: answers.children });
  });

  test.each([
    ['signing out', signOut],
    ['a 401', () => failureOf(getMe)],
  ])('loses what is private on %s, on the disk too', async (_how, end) => {
    const app = await restartOffline(await startOnline());
    endSessions();
    await act(async () => end());
    await settle();
    expect(await onDisk()).toEqual(['Library']);
    app.rerender();
    await settle();
    expect(app.result.current).toEqual({ news: answers.news });
  });

  test('drops what is private when the app was closed before it could be erased', async () => {
    const app = await startOnline();
    app.unmount();
    signOut();
    expect((await restartOffline(app)).result.current).toEqual({ news: answers.news });
    expect(await onDisk()).toEqual(['Library']);
  });
});
