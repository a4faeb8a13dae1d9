import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { serveTool } from './serveTool';

// Each picture is read once, so libvips' cache would only hold memory. So would more threads.
sharp.cache(false);
sharp.concurrency(1);

const MOST_PIXELS = 64_000_000;
const MOST_WORKING_BYTES = 40_000_000;
const FULL_SIDE = 1600;
const THUMBNAIL_SIDE = 400;
/** Of a PNG, while it is made smaller. */
const LINES_KEPT = 1250;

/**
 * About how much libvips holds of a picture at a time. An ordinary JPEG shrinks as it is read, an ordinary PNG passes
 * through in lines, and the other kinds can be unpacked whole, however small their file.
 */
function workingBytes({
  format,
  width,
  height,
  channels,
  depth,
  isProgressive,
  chromaSubsampling,
}: Metadata): number {
  const pixels = width * height;
  if (format === 'jpeg')
    return isProgressive ? pixels * (chromaSubsampling === '4:2:0' ? 3 : 2 * channels) : 0;
  if (format !== 'png') return pixels * (format === 'heif' ? 15 : 4);
  const lines = Math.min(height, LINES_KEPT) + (isProgressive ? height : 0);
  return lines * width * channels * (depth === 'uchar' ? 1 : 2);
}

/** Lossy and opaque, which sharp's metadata does not tell. */
const isPlainWebp = async (path: string): Promise<boolean> =>
  (await text(createReadStream(path, { start: 12, end: 15 }))) === 'VP8 ';

/** sharp writes no metadata unless asked, so the place where a photo was taken does not survive. */
const reencode = (picture: Sharp, side: number): Promise<Buffer> =>
  picture
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

export const makeJpegs = serveTool(async (path) => {
  try {
    const picture = sharp(path, { limitInputPixels: MOST_PIXELS, autoOrient: true });
    const metadata = await picture.metadata();
    const shrinksAsRead = metadata.format === 'webp' && (await isPlainWebp(path));
    if (!shrinksAsRead && workingBytes(metadata) > MOST_WORKING_BYTES) return 'too-large';
    const full = await reencode(picture, FULL_SIDE);
    return { full, thumbnail: await reencode(sharp(full), THUMBNAIL_SIDE) };
  } catch {
    return 'unreadable';
  }
});
