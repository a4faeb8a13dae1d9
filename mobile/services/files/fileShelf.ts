import { Directory, File, Paths } from 'expo-file-system';

// Pickers leave files in the cache, which the system empties. The address is worked out at each use,
// since iOS moves the document directory when the app is updated.
function shelf(): Directory {
  const directory = new Directory(Paths.document, 'outbox');
  directory.create({ idempotent: true });
  return directory;
}

export async function shelve(key: string, uri: string): Promise<void> {
  new File(uri).copy(new File(shelf(), key));
}

export async function shelvedUri(key: string): Promise<string | undefined> {
  const file = new File(shelf(), key);
  return file.exists ? file.uri : undefined;
}

export async function unshelve(unwanted: (key: string) => boolean): Promise<void> {
  for (const file of shelf().list()) if (unwanted(file.name)) file.delete();
}

export const sizeAt = async (uri: string): Promise<number> => new File(uri).size;
