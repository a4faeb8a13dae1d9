import { createReadStream } from 'node:fs';
import { parse } from 'node:path';
import { invalidField } from '@belfry/core/api/refusal';
import type { Localized } from '@belfry/core/i18n/language';
import type { Upload } from '../http/route';
import { PIECE_BYTES, type PreparedFile } from './store';
import { startOf } from './temporary';
import { runTool } from './tools/runTool';

export type Accepted = 'image' | 'pdf' | 'image-or-pdf';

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

const tooLarge = {
  en: 'This picture has too many pixels for the way it was saved. Make it smaller, or save it as an ordinary JPEG, not a progressive one.',
  fr: 'Cette image a trop de pixels pour son format. Réduisez-la, ou enregistrez-la en JPEG ordinaire, non progressif.',
};

/** How JPEG, PNG, GIF, WebP and AVIF files begin, in hex. sharp would also run an SVG, which is a program as much as a picture. */
const PICTURE_START = /^(ffd8ff|89504e47|47494638|52494646.{8}57454250|.{8}66747970)/;

const renamed = (name: string, extension: string): string =>
  `${[...parse(name.replace(/[\p{C}\\]/gu, '')).name].slice(0, 120).join('') || 'file'}.${extension}`;

async function* piecesOf(path: string): AsyncGenerator<Buffer> {
  yield* createReadStream(path, { highWaterMark: PIECE_BYTES });
}

/** Judges a file by its bytes, never by its name or declared type, and makes a picture safe to show. */
export async function prepareFile({ name, path, size }: Upload, accepted: Accepted): Promise<PreparedFile> {
  const start = await startOf(path);
  if (accepted !== 'image' && start.toString().trimStart().startsWith('%PDF-')) {
    const content = piecesOf(path);
    return { name: renamed(name, 'pdf'), mediaType: 'application/pdf', size, content, thumbnail: null };
  }
  if (accepted === 'pdf' || !PICTURE_START.test(start.toString('hex')))
    throw invalidField('file', expected[accepted]);
  const made = await runTool('makeJpegs', path);
  if (typeof made === 'string')
    throw invalidField('file', made === 'too-large' ? tooLarge : expected[accepted]);
  const { full, thumbnail } = made;
  return { name: renamed(name, 'jpg'), mediaType: 'image/jpeg', size: full.length, content: full, thumbnail };
}
