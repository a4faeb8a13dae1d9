import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { sizeAt } from './fileShelf';
import type { LocalFile } from './localFile';

/** The server keeps no more than the first. */
const LONG_SIDES = [1600, 1100, 700] as const;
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

/** Up to this size, the server reads a picture however it was saved. */
const FEW_PIXELS = 2_500_000;

/** A large picture at the size that the server keeps. What may be transparent stays so. */
export async function withFewPixels(photo: LocalFile): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  const original = await context.renderAsync();
  try {
    if (original.width * original.height <= FEW_PIXELS) return photo;
    const longSide = original.width >= original.height ? 'width' : 'height';
    const image = await context
      .resize({ [longSide]: Math.min(LONG_SIDES[0], original[longSide]) })
      .renderAsync();
    const isJpeg = photo.mediaType === 'image/jpeg';
    const { uri } = await image.saveAsync(
      isJpeg ? { format: SaveFormat.JPEG, compress: 0.9 } : { format: SaveFormat.PNG },
    );
    return { uri, name: photo.name, size: await sizeAt(uri), mediaType: isJpeg ? 'image/jpeg' : 'image/png' };
  } finally {
    original.release();
    context.release();
  }
}
