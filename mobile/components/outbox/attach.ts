import { MEGABYTE } from '@belfry/core/files/api';
import { Platform } from 'react-native';
import { ApiError } from '@/services/apiError';
import type { LocalFile } from '@/services/files/localFile';
import { allowCamera, pickDocument, pickPicture, takePicture } from '@/services/files/pickFile';
import { outboxStrings } from '@/services/outbox/strings';
import type { IconName } from '../Icon';

const PDF = 'application/pdf';
const PHOTOS = ['image/jpeg', 'image/png', 'image/webp'];

export interface FileLimits {
  /** A larger photo is compressed to this size. */
  photoBytes?: number;
  /** PDFs are taken only when this is given. A larger one is refused. */
  pdfBytes?: number;
}

export interface Source {
  label: 'takePhoto' | 'addPhoto' | 'addPdf' | 'addPhotoOrPdf';
  icon: IconName;
  pick(): Promise<LocalFile | null>;
}

export const isPdf = (file: Pick<LocalFile, 'mediaType'>): boolean => file.mediaType === PDF;

async function photograph(): Promise<LocalFile | null> {
  if (!(await allowCamera())) throw new ApiError('refused', outboxStrings()('cameraRefused'));
  return takePicture();
}

const camera: Source = { label: 'takePhoto', icon: 'camera-outline', pick: photograph };
const library: Source = { label: 'addPhoto', icon: 'image-outline', pick: pickPicture };
const pdfs: Source = { label: 'addPdf', icon: 'attach-outline', pick: () => pickDocument([PDF]) };
const anyFile: Source = { ...pdfs, label: 'addPhotoOrPdf', pick: () => pickDocument([...PHOTOS, PDF]) };

/** A browser's own dialog offers the camera, the photos and the files at once. */
export function sourcesFor({ pdfBytes }: FileLimits): Source[] {
  if (Platform.OS === 'web') return [pdfBytes ? anyFile : library];
  return pdfBytes ? [camera, library, pdfs] : [camera, library];
}

export const loadShrinker = (): Promise<typeof import('@/services/files/shrinkPhoto')> =>
  import('@/services/files/shrinkPhoto');

/** A picture that cannot be reduced here goes as it is, and the server says what is wrong with it, if anything. */
export const reduced = (picture: LocalFile): Promise<LocalFile> =>
  loadShrinker()
    .then(({ withFewPixels }) => withFewPixels(picture))
    .catch(() => picture);

/** The file within its limit, or an ApiError that says why it cannot be. */
export async function fitFile(picked: LocalFile, { photoBytes, pdfBytes }: FileLimits): Promise<LocalFile> {
  const t = outboxStrings();
  const accepted = isPdf(picked) ? pdfBytes !== undefined : picked.mediaType.startsWith('image/');
  if (!accepted) throw new ApiError('refused', t('notAccepted', { name: picked.name }));
  const limit = (isPdf(picked) ? pdfBytes : photoBytes) ?? Infinity;
  // A picture in a format that the server does not read is made a JPEG, however small it is.
  const fits = ({ size, mediaType }: LocalFile): boolean =>
    size <= limit && [PDF, ...PHOTOS].includes(mediaType);
  const file = fits(picked) && !isPdf(picked) ? await reduced(picked) : picked;
  if (fits(file)) return file;
  const shrunk = !isPdf(file) && (await (await loadShrinker()).shrinkPhoto(file, limit));
  if (!shrunk) throw new ApiError('refused', t('tooLarge', { name: file.name, size: limit / MEGABYTE }));
  return shrunk;
}
