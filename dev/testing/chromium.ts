import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContext, LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser that CHROMIUM names, or the first on PATH. */
function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM to its path.');
  return path;
}

const DISABLED_FEATURES = [
  // Each window would otherwise spend a second of CPU on its address bar.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'],
  // Our list replaces Playwright's, which has these to keep tests steady and the browser off the network.
  ...[
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'PaintHolding',
    'HttpsUpgrades',
  ],
  ...[
    'AimEnabled',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PreconnectToSearch',
  ],
];

export const launchOptions = (...v8Flags: string[]): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join()}`,
    // With lazy source positions, the first exception that the debugger sees has V8 parse the whole app again.
    `--js-flags=${['--no-enable-lazy-source-positions', ...v8Flags].join(' ')}`,
  ],
});

/**
 * Has the app first start with this session, this device id or both, and keep what it then does to them. Playwright's
 * `storageState` would open a second page to do it.
 */
export async function startWith(context: BrowserContext, session?: object, deviceId?: string): Promise<void> {
  const saved = (state: object): string => JSON.stringify({ state, version: 1 });
  const stores = {
    ...(session && { 'belfry.session': saved({ session }) }),
    ...(deviceId && { 'belfry.device': saved({ secret: deviceId }) }),
  };
  await context.addInitScript(
    `if (location.protocol === 'http:' && localStorage.length === 0) Object.assign(localStorage, ${JSON.stringify(stores)})`,
  );
}
