import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const GRANT_READ_PERMISSION = 1;

/** The cache's folder for files that are not public: exports, receipts, attachments. */
const PRIVATE = 'private';

// Android refuses an address that holds a bracket, a bar or a caret, and the library does not escape them.
const cached = (...path: string[]): File =>
  new File(Paths.cache, ...path.map((part) => part.replace(/[/\\#?%[\]|^]/g, '_')));

function write(file: File, bytes: ArrayBuffer): void {
  file.create({ overwrite: true, intermediates: true });
  try {
    file.write(new Uint8Array(bytes));
  } catch (error) {
    // What a full disk cut short must not pass for the file next time.
    file.delete();
    throw error;
  }
}

/** Android's share sheet lists the apps that send a PDF, and not those that show one. */
async function offer(file: File): Promise<void> {
  const share = (): Promise<void> => shareAsync(file.uri);
  if (Platform.OS !== 'android' || !/\.pdf$/i.test(file.uri)) return share();
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: 'application/pdf',
    flags: GRANT_READ_PERMISSION,
  }).catch(share);
}

/** Offers a file to the phone's other apps, to open, print or keep. */
export async function handOverFile(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = cached(PRIVATE, name);
  write(file, bytes);
  await offer(file);
}

/** The same for a file that never changes at its address: it is fetched once, and then opens offline. */
export async function handOverKept(
  url: string,
  name: string,
  fetchBytes: () => Promise<ArrayBuffer>,
): Promise<void> {
  const file = cached('kept', url, name);
  if (!file.exists) write(file, await fetchBytes());
  await offer(file);
}

/** Deletes the copies that `handOverFile` made. They cannot go at once, since the other app reads them later. */
export function forgetHandedOver(): void {
  const folder = new Directory(Paths.cache, PRIVATE);
  if (folder.exists) folder.delete();
}
