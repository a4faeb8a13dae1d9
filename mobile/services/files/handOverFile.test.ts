import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { forgetHandedOver, handOverFile, handOverKept } from './handOverFile';

jest.mock('expo-file-system', () => {
  const written = new Set();
  const fileAt = (uri) => ({
    uri,
    contentUri: `content://${uri}`,
    exists: written.has(uri),
    create: jest.fn(),
    write: () => written.add(uri),
  });
  const folderAt = (uri) => ({
    exists: true,
    delete: () => written.forEach((file) => file.startsWith(uri) && written.delete(file)),
  });
  return {
    written,
    Paths: { cache: 'cache' },
    File: jest.fn((...path) => fileAt(path.join('/'))),
    Directory: jest.fn((...path) => folderAt(path.join('/'))),
  };
});
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { written } = jest.requireMock('expo-file-system');

beforeEach(() => {
  jest.clearAllMocks();
  written.clear();
});

test('a PDF that was opened once opens again offline, on Android in a reader', async () => {
  await handOverKept('/files/1', 'May/June.pdf', async () => new ArrayBuffer(8));
  await handOverKept('/files/1', 'May/June.pdf', () => Promise.reject(new Error('Offline')));
  const uri = 'cache/kept/_files_1/May_June.pdf';
  expect({
    shared: shareAsync.mock.calls.flat(),
    viewed: startActivityAsync.mock.calls.map(([, { data }]) => data),
  }).toEqual(
    Platform.OS === 'android'
      ? { shared: [], viewed: [`content://${uri}`, `content://${uri}`] }
      : { shared: [uri, uri], viewed: [] },
  );
});

test('a phone with no reader can still share a PDF', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('No activity found'));
  await handOverFile('Minutes.pdf', new ArrayBuffer(8));
  expect(shareAsync).toHaveBeenCalledWith('cache/private/Minutes.pdf');
});

test('a name keeps no sign that Android refuses in an address', async () => {
  await handOverFile('Budget [draft] | été^2.csv', new ArrayBuffer(8));
  expect([...written]).toEqual(['cache/private/Budget _draft_ _ été_2.csv']);
});

test('forgetting deletes the private files, and keeps the public ones for reading offline', async () => {
  await handOverFile('children.csv', new ArrayBuffer(8));
  await handOverKept('/files/1', 'Minutes.pdf', async () => new ArrayBuffer(8));
  forgetHandedOver();
  expect([...written]).toEqual(['cache/kept/_files_1/Minutes.pdf']);
});
