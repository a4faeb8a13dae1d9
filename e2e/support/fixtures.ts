import { fileURLToPath } from 'node:url';
import { signInDirectly } from '@belfry/dev/logins';
import { startWith } from '@belfry/dev/testing/chromium';
import { startTown } from '@belfry/dev/testing/town';
import { createWebApp } from '@belfry/server/web/webApp';
import { test as base, expect } from '@playwright/test';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1400, height: 900 };

const web = createWebApp(fileURLToPath(new URL('../../dev/app/dist', import.meta.url)));

export const test = base.extend({
  /** Set with `test.use({ townOptions })`; see TownOptions. */
  townOptions: [{}, { option: true }],

  /** A new town for each test: the real server, its own database and its own SMTP server. */
  town: async ({ townOptions }, provide) => {
    const town = await startTown({ web, ...townOptions });
    await provide(town);
    await town.stop();
  },

  /**
   * Opens the app on a new device: `open('/news')`, `open('/staff/news', { as: 'staff' })`. Other options go to the
   * browser context. Staff sit at a desk and the others hold a phone. An error that a page leaves uncaught fails the test.
   * `now` sets the device's clock, which runs on from there. `device` is an API client whose items the page then owns.
   */
  open: async ({ browser, town }, provide) => {
    const contexts = [];
    const uncaught = [];
    await provide(async (path, { as, email, now, device, ...options } = {}) => {
      const session = as && (await signInDirectly(town.runtime, as, email));
      const context = await browser.newContext({
        baseURL: town.url,
        viewport: as === 'staff' ? DESK : PHONE,
        locale: 'en-GB',
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      await startWith(context, session, device?.headers['X-Device-Id']);
      const page = await context.newPage();
      page.once('pageerror', (error) => {
        uncaught.push(error.message);
        void page.close();
      });
      if (now) await page.clock.install({ time: now });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaught).toEqual([]);
  },
});
