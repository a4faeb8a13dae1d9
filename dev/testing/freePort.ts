import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { listen } from '@belfry/server/server';

/** A loopback port for a child process. */
export async function freePort(): Promise<number> {
  const server = await listen(0, '127.0.0.1');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
