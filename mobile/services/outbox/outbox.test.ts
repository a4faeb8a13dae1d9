import AsyncStorage from '@react-native-async-storage/async-storage';

const mockStorage = AsyncStorage;
const mockDisk = new Set();
const mockSend = jest.fn();
const mockToast = jest.fn();

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('../api', () => ({ send: mockSend }));
jest.mock('../toast', () => ({ showDone: mockToast, showProblem: mockToast }));
jest.mock('@/store/configStore', () => ({ currentAvailability: () => 'on' }));
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
      this.exists = mockDisk.has(this.uri);
    }
    copy = ({ uri }) => mockDisk.add(uri);
    delete = () => mockDisk.delete(this.uri);
    create = () => undefined;
    list = () => [...mockDisk].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
  return { File, Directory: File, Paths: { document: 'documents' } };
});

/** The app, started afresh on the same disk. */
async function startApp() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => mockStorage);
  const app = Object.assign(
    {},
    ...[
      './sendOrQueue',
      './flush',
      './outboxStore',
      './attachments',
      '../apiError',
      '@/store/draftStore',
    ].map((path) => jest.requireActual(path)),
  );
  await jest.requireActual('@/store/savedStore').storesLoaded();
  const { onlineManager } = jest.requireActual('@tanstack/react-query');
  const submit = (text, files = []) => {
    app.writeDraft({ key: 'report', saved: true }, { text, files });
    return app.sendOrQueue(
      { path: '/reports', feature: 'reports' },
      {
        body: { text },
        idempotencyKey: `key of ${text}`,
        title: text,
        upload: { endpoint: { path: '/photos' }, field: 'photoIds', files },
        form: { href: '/reports', draftKey: 'report' },
      },
    );
  };
  const submitOffline = async (...texts) => {
    onlineManager.setOnline(false);
    for (const text of texts) await submit(text);
    onlineManager.setOnline(true);
  };
  const refuseNext = (status, code) =>
    mockSend.mockRejectedValueOnce(new app.ApiError('refused', `Because ${code}.`, status, code));
  return { ...app, submit, submitOffline, refuseNext, onlineManager };
}

const photo = { uri: 'cache/1.jpg', name: 'hole.jpg', mediaType: 'image/jpeg', size: 10 };

/** What the server holds: like the real one, it takes each key once. */
const stored = new Map();
async function serve({ path }, { idempotencyKey, body, file }) {
  if (!stored.has(idempotencyKey))
    stored.set(idempotencyKey, { id: `id${stored.size}`, path, ...body, ...(file && { uri: file.uri }) });
  return { id: stored.get(idempotencyKey).id };
}
const storedTexts = () => [...stored.values()].map(({ text }) => text);

beforeEach(async () => {
  await mockStorage.clear();
  mockDisk.clear();
  stored.clear();
  mockToast.mockReset();
  mockSend.mockReset().mockImplementation(serve);
});

test('online, the form gets the answer and nothing stays on the device', async () => {
  const app = await startApp();
  expect(await app.submit('Pothole', [await app.keepFile(photo)])).toEqual({ id: 'id1' });
  expect(stored.get('key of Pothole').photoIds).toEqual(['id0']);
  expect([app.queuedItems(), [...mockDisk]]).toEqual([[], []]);
});

test('online, a refusal goes back to the form with its draft and files', async () => {
  const app = await startApp();
  app.refuseNext(400, 'invalid');
  await expect(app.submit('Pothole', [await app.keepFile(photo)])).rejects.toThrow('Because invalid.');
  expect(app.queuedItems()).toEqual([]);
  expect(app.readDraft({ key: 'report', saved: true }).text).toBe('Pothole');
  expect(mockDisk.size).toBe(1);
});

test('text and files queued offline are sent after a restart, from the document directory', async () => {
  const before = await startApp();
  before.onlineManager.setOnline(false);
  const kept = await before.keepFile(photo);
  expect(await before.submit('Pothole', [kept])).toBeNull();
  expect(mockSend).not.toHaveBeenCalled();

  const after = await startApp();
  expect(after.readDraft({ key: 'report', saved: true })).toBeUndefined();
  await after.sweepFiles();
  await after.flushOutbox();
  expect([...stored.values()]).toEqual([
    { id: 'id0', path: '/photos', uri: `documents/outbox/${kept.key}` },
    { id: 'id1', path: '/reports', text: 'Pothole', photoIds: ['id0'] },
  ]);
  expect(mockToast.mock.calls).toEqual([['“Pothole” has been sent.']]);
});

test('an item and its file are stored once although each first answer is lost', async () => {
  const app = await startApp();
  mockSend.mockImplementation(async (endpoint, input) => {
    const isReplay = stored.has(input.idempotencyKey);
    const answer = await serve(endpoint, input);
    if (!isReplay) throw new app.ApiError('offline', 'Lost.');
    return answer;
  });
  expect(await app.submit('Pothole', [await app.keepFile(photo)])).toBeNull();
  await Promise.all([app.flushOutbox(), app.flushOutbox()]);
  await app.flushOutbox();
  expect([...stored.values()].map(({ path }) => path)).toEqual(['/photos', '/reports']);
  expect(mockSend).toHaveBeenCalledTimes(4);
  expect(app.queuedItems()).toEqual([]);
});

test.each([
  [400, 'invalid'],
  [404, 'feature_off'],
])('an item refused with %i %s is kept, told, and blocks no other', async (status, code) => {
  const app = await startApp();
  await app.submitOffline('First', 'Second');
  app.refuseNext(status, code);
  await app.flushOutbox();
  await app.flushOutbox();
  expect(storedTexts()).toEqual(['Second']);
  expect(app.queuedItems()).toMatchObject([{ title: 'First', state: 'refused', reason: `Because ${code}.` }]);
  expect(mockToast).toHaveBeenCalledWith(
    `“First” was not sent, and is kept on this device. Because ${code}.`,
  );

  await app.retryItem(app.queuedItems()[0]);
  expect(storedTexts()).toEqual(['Second', 'First']);
});

test.each([
  [423, 'feature_paused'],
  [429, 'rate_limited'],
])('an item put off with %i %s waits, then goes by itself', async (status, code) => {
  const app = await startApp();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  app.refuseNext(status, code);
  expect(await app.submit('Pothole')).toBeNull();
  await app.flushOutbox();
  expect(app.queuedItems()).toMatchObject([{ state: 'waiting' }]);

  clock.mockReturnValue(5000);
  await app.flushOutbox();
  clock.mockRestore();
  expect(storedTexts()).toEqual(['Pothole']);
});
