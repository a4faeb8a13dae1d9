import { once } from 'node:events';
import type { Server } from 'node:http';
import { listen } from '@belfry/server/server';

const defaults = { PORT: 3000, APP_PORT: 8081, MAILBOX_PORT: 8025 };
type PortSetting = keyof typeof defaults;

/** A phone on the same network has to reach the server and Metro. */
export const EVERY_INTERFACE = '0.0.0.0';

export const portOf = (setting: PortSetting): number => Number(process.env[setting]) || defaults[setting];

/** Takes a port at once. Until its handler is added it answers 503, where Node would leave the caller hanging. */
export async function listenOn(setting: PortSetting, host: string): Promise<Server> {
  const server = await listen(portOf(setting), host, setting);
  return server.on('request', (_request, response) => {
    if (server.listenerCount('request') === 1) response.writeHead(503, { Connection: 'close' }).end();
  });
}

export async function requireFree(setting: PortSetting): Promise<void> {
  await once((await listenOn(setting, EVERY_INTERFACE)).close(), 'close');
}
