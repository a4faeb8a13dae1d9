import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../server/package.json' with { type: 'json' };
import { fromRoot } from './expo';

/** Writes the server, its tools and the admin command, with core bundled in, and the migrations into a folder. */
export async function buildServer(folder: string): Promise<void> {
  await build({
    entryPoints: ['main', 'admin', 'files/tools/detectEncoding', 'files/tools/makeJpegs'].map((path) =>
      fromRoot(`server/src/${path}.ts`),
    ),
    entryNames: '[name]',
    outdir: join(folder, 'bin'),
    bundle: true,
    splitting: true,
    sourcemap: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@belfry/core'),
  });
  await cp(fromRoot('server/migrations'), join(folder, 'migrations'), { recursive: true });
}
