import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { ApiError } from '@/services/apiError';
import { useUnsavedDrafts } from '@/store/draftStore';
import { useSessionStore } from '@/store/sessionStore';
import { useApiForm } from './useApiForm';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
// As in a browser, where the session is known before anything can listen for it.
jest.mock('@/services/secretStorage', () => ({
  secretStorage: {
    getItem: () => JSON.stringify({ state: { session: { user: { id: 'clerk' } } }, version: 1 }),
    setItem: jest.fn(),
  },
}));

const onSubmit = jest.fn();
const keysSent = () => onSubmit.mock.calls.map(([, key]) => key);

function openForm() {
  const schema = z.object({ text: z.string() });
  const { result, unmount } = renderHook(() =>
    useApiForm({ schema, initial: { text: '' }, draft: { key: 'idea' }, onSubmit }),
  );
  return {
    leave: unmount,
    values: () => result.current.getValues(),
    type: (text) => act(() => result.current.setValue('text', text)),
    send: () => act(async () => result.current.submit()),
  };
}

beforeEach(() => {
  onSubmit.mockReset();
  useUnsavedDrafts.setState({ drafts: {} });
});

test('a clerk’s draft outlasts the end of their session, and is not left to the next person', () => {
  const signInAgain = (id) =>
    act(() => {
      useSessionStore.setState({ session: null, expired: true });
      useSessionStore.setState({ session: { user: { id } }, expired: false });
    });
  openForm().type('Benches');
  signInAgain('clerk');
  expect(openForm().values()).toEqual({ text: 'Benches' });
  signInAgain('colleague');
  expect(openForm().values()).toEqual({ text: '' });
});

test('a draft whose answer was lost goes again with the same key, even after its form was left', async () => {
  onSubmit.mockRejectedValueOnce(new ApiError('timeout', 'Slow.'));
  const before = openForm();
  before.type('Benches');
  await before.send();
  before.leave();

  const after = openForm();
  await after.send();
  after.type('Benches');
  await after.send();
  const [lost, again, another] = keysSent();
  expect(again).toBe(lost);
  expect(another).toEqual(expect.not.stringMatching(lost));
});

test('a form that is open twice holds one text, with one key', async () => {
  const [below, above] = [openForm(), openForm()];
  below.type('Benches');
  above.type('Benches and trees');
  await above.send();
  await below.send();
  expect(onSubmit.mock.calls).toEqual(Array(2).fill([{ text: 'Benches and trees' }, keysSent()[0]]));
});
