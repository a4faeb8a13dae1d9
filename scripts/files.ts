import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** The paths below a folder that match a pattern. */
export const filesIn = async (folder: string, pattern: RegExp): Promise<string[]> =>
  (await readdir(folder, { recursive: true }))
    .filter((path) => pattern.test(path))
    .map((path) => join(folder, path));
