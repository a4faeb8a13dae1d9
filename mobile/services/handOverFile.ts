import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a file to the phone's other apps, to open, print or keep. */
export async function handOverFile(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\#?%]/g, '_'));
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}
