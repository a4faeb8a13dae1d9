import { Platform, Share } from 'react-native';

/** Android's sheet ignores `url`, and that of iOS would show a link in the message twice. */
export async function shareLink(title: string, url: string): Promise<void> {
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` });
}
