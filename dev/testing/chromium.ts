import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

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

export const launchOptions = (...flags: string[]): LaunchOptions => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`, ...flags],
});

/** What a browser holds once it has this session, or none; and this device id, or none yet. */
export function storageOf(
  origin: string,
  session?: object,
  deviceId?: string,
): BrowserContextOptions['storageState'] {
  const stores = {
    ...(session && { session: { session } }),
    ...(deviceId && { device: { secret: deviceId } }),
  };
  const localStorage = Object.entries(stores).map(([name, state]) => ({
    name: `belfry.${name}`,
    value: JSON.stringify({ state, version: 1 }),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
