import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '@belfry/server/settings';
import { startExpo } from '../scripts/expo';
import { portOf, requireFree } from './ports';

export const appUrl = `http://localhost:${portOf('APP_PORT')}`;

export interface Metro {
  ready(): Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<unknown>;
}

/** Serves the dev entry of the app to browsers and development builds. */
export async function startMetro(): Promise<Metro> {
  await requireFree('APP_PORT');
  const expo = startExpo('dev/app', ['start', '--dev-client', '--port', String(portOf('APP_PORT'))], {
    env: {
      EXPO_PUBLIC_DEV_SERVER_PORT: String(portOf('PORT')),
      // Metro has no address for a lazy chunk outside the project's folder, and all the screens are outside it.
      EXPO_NO_METRO_LAZY: '1',
      BROWSER: 'none',
    },
  });
  const exited = once(expo, 'exit');
  process.on('exit', () => expo.kill());
  return {
    exited,
    async ready() {
      while (!(await fetch(`${appUrl}/status`).catch(() => null))?.ok) {
        if (expo.exitCode !== null) throw new OperatorError('Expo stopped: its reason is printed above.');
        await sleep(250);
      }
    },
    stop() {
      expo.kill();
      return exited;
    },
  };
}
