import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const fromRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Starts Expo's command line in a project, with no need for the internet or a terminal. */
export const startExpo = (
  project: string,
  args: readonly string[],
  options: SpawnOptions = {},
): ChildProcess =>
  spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: fromRoot(project),
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });

/** Exports a project's bundles. Expo's long list of files is shown only when it fails. */
export async function exportApp(project: string, args: readonly string[]): Promise<void> {
  const expo = startExpo(project, ['export', ...args], { stdio: ['ignore', 'pipe', 'inherit'] });
  const output: Buffer[] = [];
  expo.stdout?.on('data', (chunk: Buffer) => output.push(chunk));
  const [code] = await once(expo, 'close');
  if (code !== 0) throw new Error(`Expo could not export ${project}.\n${Buffer.concat(output)}`);
}
