import { parse } from 'node:path';
import { invalidField } from '@belfry/core/api/refusal';
import type { Localized } from '@belfry/core/i18n/language';
import sharp from 'sharp';
import type { Upload } from '../http/route';

// Each picture is read once, so libvips' cache would only hold memory.
sharp.cache(false);

const MOST_PIXELS = 64_000_000;
const FULL_SIDE = 1600;
const THUMBNAIL_SIDE = 400;

export type Accepted = 'image' | 'pdf' | 'image-or-pdf';

export interface PreparedFile extends Upload {
  mediaType: string;
  thumbnail: Buffer | null;
}

const expected: Record<Accepted, Localized> = {
  image: {
    en: 'This is not a picture that we can read. Use a JPEG, PNG or WebP of up to 64 megapixels.',
    fr: 'Cette image est illisible. Utilisez un JPEG, un PNG ou un WebP de 64 mégapixels au plus.',
  },
  pdf: { en: 'This file is not a PDF.', fr: 'Ce fichier n’est pas un PDF.' },
  'image-or-pdf': {
    en: 'This file cannot be read. Use a photo (JPEG, PNG, WebP) or a PDF.',
    fr: 'Ce fichier est illisible. Utilisez une photo (JPEG, PNG, WebP) ou un PDF.',
  },
};

/** How JPEG, PNG, GIF, WebP and AVIF files begin, in hex. sharp would also run an SVG, which is a program as much as a picture. */
const PICTURE_START = /^(ffd8ff|89504e47|47494638|52494646.{8}57454250|.{8}66747970)/;

/** sharp writes no metadata unless asked, so the place where a photo was taken does not survive. */
const reencode = (bytes: Buffer, side: number): Promise<Buffer> =>
  sharp(bytes, { limitInputPixels: MOST_PIXELS, autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

const renamed = (name: string, extension: string): string =>
  `${[...parse(name.replace(/[\p{C}\\]/gu, '')).name].slice(0, 120).join('') || 'file'}.${extension}`;

/** Judges a file by its bytes, never by its name or declared type, and makes a picture safe to show. */
export async function prepareFile({ name, bytes }: Upload, accepted: Accepted): Promise<PreparedFile> {
  if (accepted !== 'image' && bytes.subarray(0, 16).toString().trimStart().startsWith('%PDF-')) {
    return { name: renamed(name, 'pdf'), mediaType: 'application/pdf', bytes, thumbnail: null };
  }
  if (accepted === 'pdf' || !PICTURE_START.test(bytes.toString('hex', 0, 12)))
    throw invalidField('file', expected[accepted]);
  try {
    const picture = await reencode(bytes, FULL_SIDE);
    const thumbnail = await reencode(picture, THUMBNAIL_SIDE);
    return { name: renamed(name, 'jpg'), mediaType: 'image/jpeg', bytes: picture, thumbnail };
  } catch {
    throw invalidField('file', expected[accepted]);
  }
}
