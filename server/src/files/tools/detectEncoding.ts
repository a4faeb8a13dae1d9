import { readFile } from 'node:fs/promises';
import { chardet } from 'jschardet';
import { serveTool } from './serveTool';

/** What spreadsheets save in. Among all the world's encodings, a few accents fit too many. */
const includeEncodings = ['utf-8', 'utf-16', 'windows-1252'];

export const detectEncoding = serveTool(async (path) => {
  const bytes = await readFile(path);
  return chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length + 1 }).encoding;
});
