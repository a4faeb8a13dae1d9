import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { listen } from '@belfry/server/server';
import { fromRoot } from '../../scripts/expo';
import { devSettings } from '../server';

export async function freePort(): Promise<string> {
  const server = await listen(0, '127.0.0.1');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it was started with. */
  settings: Record<string, string>;
  /** Sends a signal and gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const FROM_SOURCE = ['--import', 'tsx', fromRoot('server/src/main.ts')];

/** The production entry in a process of its own, once it is ready. */
export async function startServerProcess(
  given: Record<string, string>,
  nodeArguments = FROM_SOURCE,
): Promise<ServerProcess> {
  const PORT = given.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const settings = { ...devSettings, PUBLIC_URL: url, PORT, ...given };
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const complaints = text(child.stderr);
  const exited = once(child, 'exit');
  while (!(await fetch(`${url}/healthz`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The server did not start.\n${await complaints}`);
    await sleep(50);
  }
  return {
    url,
    settings,
    pid: Number(child.pid),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
