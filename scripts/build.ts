import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { exportApp, fromRoot } from './expo';

const { dependencies } = JSON.parse(await readFile(fromRoot('server/package.json'), 'utf8')) as {
  dependencies: Record<string, string>;
};

await rm(fromRoot('server/dist'), { recursive: true, force: true });
await build({
  entryPoints: ['main', 'admin'].map((name) => fromRoot(`server/src/${name}.ts`)),
  outdir: fromRoot('server/dist/bin'),
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => name !== '@belfry/core'),
});
await cp(fromRoot('server/migrations'), fromRoot('server/dist/migrations'), { recursive: true });
await exportApp('mobile', ['--platform', 'web']);
await cp(fromRoot('mobile/dist'), fromRoot('server/dist/web'), { recursive: true });
console.log('Built server/dist.');
