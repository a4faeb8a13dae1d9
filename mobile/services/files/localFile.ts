import { Platform } from 'react-native';

/** A file on this device, picked or queued. */
export interface LocalFile {
  uri: string;
  name: string;
  mediaType: string;
  size: number;
}

export async function formWith({ uri, name, mediaType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  if (Platform.OS === 'web') form.append('file', await (await fetch(uri)).blob(), name);
  // React Native streams a file from its address, which the DOM's types do not know.
  else form.append('file', { uri, name, type: mediaType } as unknown as Blob);
  return form;
}
