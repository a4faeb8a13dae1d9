import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Upload } from '../http/route';
import type { Streamed } from './download';

/** What residents send is for this process's user alone. */
export const OWNER_ONLY = 0o600;

/** Whatever `work` writes at the path that it is given is deleted when it ends. */
export async function withTemporaryPath<Result>(work: (path: string) => Promise<Result>): Promise<Result> {
  const path = join(tmpdir(), `belfry-${randomUUID()}`);
  try {
    return await work(path);
  } finally {
    await rm(path, { force: true });
  }
}

/** Treats bytes that came another way, as by mail, like an upload. */
export const asUpload = <Result>(
  { name, bytes }: { name: string; bytes: Uint8Array },
  work: (upload: Upload) => Promise<Result>,
): Promise<Result> =>
  withTemporaryPath(async (path) => {
    await writeFile(path, bytes, { flag: 'wx', mode: OWNER_ONLY });
    return work({ name, path, size: bytes.length });
  });

/** The system frees it when it is closed, or when the process dies. */
export const openNamelessFile = (): Promise<FileHandle> =>
  withTemporaryPath((path) => open(path, 'wx+', OWNER_ONLY));

/** Takes in all of a text before any is sent, so that a failure is an error and not a shorter file. */
export async function throughDisk(text: AsyncIterable<string>): Promise<Streamed> {
  const file = await openNamelessFile();
  try {
    await writeFile(file, text);
    return { size: (await file.stat()).size, stream: file.createReadStream({ start: 0 }) };
  } catch (error) {
    await file.close();
    throw error;
  }
}

/** The bytes that tell a file's format. */
export const startOf = (path: string): Promise<Buffer> => buffer(createReadStream(path, { end: 15 }));
