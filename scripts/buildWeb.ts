import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { exportApp, fromRoot } from './expo';
import { filesIn } from './files';
import { trimIconFont } from './iconFont';

async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['index.html', '**/*.{js,css,ttf}'],
    // Staff code is downloaded by staff alone.
    globIgnores: ['**/Console-*.js'],
    dontCacheBustURLsMatching: /^_expo\//,
    maximumFileSizeToCacheInBytes: 4_000_000,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/(api\/|healthz|\.well-known\/)/],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Writes the web app, ready to serve, into a folder. */
export async function buildWeb(folder: string): Promise<void> {
  await exportApp('mobile', ['--platform', 'web']);
  await cp(fromRoot('mobile/dist'), folder, { recursive: true });
  await trimIconFont(folder);
  await writeServiceWorker(folder);
  await Promise.all((await filesIn(folder, /\.(js|css|ttf|ico)$/)).map(precompress));
}
