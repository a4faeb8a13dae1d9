import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { LocalFile } from './localFile';

const UNKNOWN_TYPE = 'application/octet-stream';

/** Null when the picker is closed. The system's photo picker needs no permission. */
export async function pickPicture(): Promise<LocalFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.85,
    // JPEG in place of HEIC, which the server cannot read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    mediaType: asset.mimeType ?? UNKNOWN_TYPE,
    size: asset.fileSize ?? 0,
  };
}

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
