import { createStore, delMany, get, keys, set } from 'idb-keyval';

const shelf = createStore('belfry', 'outbox');
const opened = new Map<string, string>();

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

// As bytes: a picked File only points at the disk, and Safari's private windows store no Blob.
export async function shelve(key: string, uri: string): Promise<void> {
  await set(key, await (await blobAt(uri)).arrayBuffer(), shelf);
  opened.set(key, uri);
}

export async function shelvedUri(key: string): Promise<string | undefined> {
  const bytes = opened.has(key) ? undefined : await get<ArrayBuffer>(key, shelf);
  if (bytes) opened.set(key, URL.createObjectURL(new Blob([bytes])));
  return opened.get(key);
}

export async function unshelve(unwanted: (key: string) => boolean): Promise<void> {
  await delMany((await keys<string>(shelf)).filter(unwanted), shelf);
}

export const sizeAt = async (uri: string): Promise<number> => (await blobAt(uri)).size;
