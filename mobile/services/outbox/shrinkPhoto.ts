import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile } from '../localFile';
import { sizeAt } from './fileShelf';

/** The server keeps no more than the first. */
const LONG_SIDES = [1600, 1100, 700];
const QUALITY = 0.75;

/** The photo as a JPEG of at most `maxBytes`, or null when even the smallest try is larger. */
export async function shrinkPhoto(photo: LocalFile, maxBytes: number): Promise<LocalFile | null> {
  const context = ImageManipulator.manipulate(photo.uri);
  const original = await context.renderAsync();
  const longSide = original.width >= original.height ? 'width' : 'height';
  try {
    for (const side of LONG_SIDES) {
      const image = await context.resize({ [longSide]: Math.min(side, original[longSide]) }).renderAsync();
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
      const size = await sizeAt(uri);
      if (size <= maxBytes)
        return { uri, size, name: photo.name.replace(/(\.\w+)?$/, '.jpg'), mediaType: 'image/jpeg' };
    }
    return null;
  } finally {
    original.release();
    context.release();
  }
}
