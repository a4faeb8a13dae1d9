import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shrinkPhoto } from '@/services/files/shrinkPhoto';
import { fitFile, sourcesFor } from './attach';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: '1200.jpg', fileSize: 900_000 }] })),
  requestCameraPermissionsAsync: jest.fn(),
}));
// An upright photo that weighs a thousand bytes for each pixel of its height.
jest.mock('@/services/files/fileShelf', () => ({ sizeAt: async (uri) => parseInt(uri, 10) * 1000 }));
jest.mock('expo-image-manipulator', () => {
  const context = (height) => ({
    release: jest.fn(),
    resize: (size) => context(size.height),
    renderAsync: async () => ({
      width: height / 2,
      height,
      release: jest.fn(),
      saveAsync: async () => ({ uri: `${height}.jpg` }),
    }),
  });
  return { SaveFormat: {}, ImageManipulator: { manipulate: (uri) => context(uri === 'small' ? 900 : 4000) } };
});

const MB = 1024 * 1024;

test('a photo is made smaller until it fits its limit', async () => {
  const photo = { uri: 'big', name: 'hole.png', mediaType: 'image/png', size: 4 * MB };
  expect(await shrinkPhoto(photo, MB)).toEqual({
    uri: '700.jpg',
    name: 'hole.jpg',
    mediaType: 'image/jpeg',
    size: 700_000,
  });
  expect((await shrinkPhoto(photo, 2 * MB)).uri).toBe('1600.jpg');
});

test('a small photo is left as it is, unless the server cannot read its format', async () => {
  const photo = { uri: 'small', name: 'hole.heic', mediaType: 'image/png', size: 1000 };
  expect(await fitFile(photo, { photoBytes: MB })).toBe(photo);
  expect(await fitFile({ ...photo, mediaType: 'image/heic' }, { photoBytes: MB })).toMatchObject({
    name: 'hole.jpg',
    mediaType: 'image/jpeg',
  });
});

test('a light picture of many pixels is reduced all the same, since the server might refuse it', async () => {
  const plan = { uri: 'big', name: 'plan.webp', mediaType: 'image/webp', size: 1000 };
  expect(await fitFile(plan, { photoBytes: 10 * MB })).toMatchObject({
    size: 1_600_000,
    mediaType: 'image/png',
  });
});

test('a PDF is refused past its limit, and where only photos are taken', async () => {
  const pdf = { uri: 'plan', name: 'plan.pdf', mediaType: 'application/pdf', size: 10 * MB };
  expect(await fitFile(pdf, { pdfBytes: 10 * MB })).toBe(pdf);
  await expect(fitFile({ ...pdf, size: pdf.size + 1 }, { pdfBytes: 10 * MB })).rejects.toThrow(
    '“plan.pdf” is too large. The limit is 10 MB.',
  );
  await expect(fitFile(pdf, { photoBytes: MB })).rejects.toThrow(
    'is not a kind of file that can be sent here',
  );
});

test('the camera opens only with its permission, and a refusal says what to do', async () => {
  const camera = sourcesFor({}).find(({ label }) => label === 'takePhoto');
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(camera.pick()).rejects.toThrow('allow the camera in your phone’s settings');
  expect(launchCameraAsync).not.toHaveBeenCalled();

  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  expect(await camera.pick()).toEqual({
    uri: '1200.jpg',
    name: 'photo.jpg',
    mediaType: 'image/jpeg',
    size: 1_200_000,
  });
});
