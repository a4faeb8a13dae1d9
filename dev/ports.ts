import { once } from 'node:events';
import type { Server } from 'node:http';
import { listen } from '@belfry/server/server';

const defaults = { PORT: 3000, APP_PORT: 8081, MAILBOX_PORT: 8025 };
type PortSetting = keyof typeof defaults;

/** A phone on the same network has to reach the server and Metro. */
export const EVERY_INTERFACE = '0.0.0.0';

export const portOf = (setting: PortSetting): number => Number(process.env[setting]) || defaults[setting];

export const listenOn = (setting: PortSetting, host: string): Promise<Server> =>
  listen(portOf(setting), host, setting);

export async function requireFree(setting: PortSetting): Promise<void> {
  await once((await listenOn(setting, EVERY_INTERFACE)).close(), 'close');
}
