import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { sizeAt } from './fileShelf';
import type { LocalFile } from './localFile';

const UNKNOWN_TYPE = 'application/octet-stream';

const pictureOptions: ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.85,
  // JPEG in place of HEIC, which the server cannot read.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function pictureIn({ assets }: ImagePickerResult): Promise<LocalFile | null> {
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    mediaType: asset.mimeType ?? 'image/jpeg',
    // Android's `fileSize` is that of the original, and the copy that it hands over can be larger.
    size: await sizeAt(asset.uri),
  };
}

/** Null when the picker is closed. The system's photo picker needs no permission. */
export const pickPicture = (): Promise<LocalFile | null> =>
  launchImageLibraryAsync(pictureOptions).then(pictureIn);

export const allowCamera = async (): Promise<boolean> => (await requestCameraPermissionsAsync()).granted;

export const takePicture = (): Promise<LocalFile | null> => launchCameraAsync(pictureOptions).then(pictureIn);

export async function pickDocument(mediaTypes: string[]): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mediaType: asset.mimeType || UNKNOWN_TYPE,
    size: asset.size ?? 0,
  };
}
