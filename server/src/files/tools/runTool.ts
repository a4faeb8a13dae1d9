import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { MEGABYTE } from '@belfry/core/files/api';
import pLimit from 'p-limit';
import type { detectEncoding } from './detectEncoding';
import type { makeJpegs } from './makeJpegs';

interface Tools {
  detectEncoding: typeof detectEncoding;
  makeJpegs: typeof makeJpegs;
}

/** A tool serves the next file too, unless it has grown past this size or waited for this long. */
const MOST_MEMORY = 120 * MEGABYTE;
const LONGEST_IDLE = 1000;

/** The tools stand beside this file, in the source as in a build. */
const EXTENSION = extname(import.meta.url);

const oneAtATime = pLimit(1);
let running:
  { name: keyof Tools; child: ChildProcess; exit: Promise<unknown>; complaints: string[] } | undefined;
let idle: NodeJS.Timeout | undefined;

function start(name: keyof Tools): NonNullable<typeof running> {
  const child = fork(fileURLToPath(new URL(name + EXTENSION, import.meta.url)), {
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    // It reads what strangers send, and has no use for the server's secrets. With one arena, glibc reuses what libvips frees.
    env: { MALLOC_ARENA_MAX: '1' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  child.channel?.unref();
  const complaints: string[] = [];
  (child.stderr as Socket).unref().on('data', (text) => complaints.push(String(text)));
  return { name, child, complaints, exit: Promise.allSettled([once(child, 'exit')]) };
}

async function stop(): Promise<void> {
  running?.child.ref();
  running?.child.kill('SIGKILL');
  await running?.exit;
  running = undefined;
}

/**
 * libvips and the encoding detector each take 50 MB and more, which the allocator would keep for good, once for each
 * thread. In a short-lived process, and one file at a time, they give it back and hold up no request.
 */
export const runTool = <Name extends keyof Tools>(
  name: Name,
  path: string,
): Promise<Awaited<ReturnType<Tools[Name]>>> =>
  oneAtATime(async () => {
    clearTimeout(idle);
    if (running?.name !== name || !running.child.connected) await stop();
    const { child, exit, complaints } = (running ??= start(name));
    child.ref();
    child.send(path);
    const [answer] = await Promise.race([once(child, 'message'), exit.then(() => [])]);
    if (!answer)
      throw new Error(
        `${name} ended with no answer (${child.signalCode ?? child.exitCode}). ${complaints.join('')}`,
      );
    child.unref();
    if (answer.memory > MOST_MEMORY) await stop();
    else idle = setTimeout(() => void oneAtATime(stop), LONGEST_IDLE).unref();
    return answer.result;
  });
