import { expect } from '@playwright/test';

/** All that the app keeps in the browser's local storage, as one text. */
export const storedBy = (page) => page.evaluate(() => JSON.stringify(localStorage));

export const API = '**/api/**';

/** The app still loads, but its server is out of reach until `page.unroute(API)`. */
export const cutOffApi = (page) => page.route(API, (route) => route.abort());

/**
 * Moves an open page's clock, lets the timers of the next minute fire, and expects a text. It does so again if the page
 * had not yet set the timer by which it keeps time.
 */
export async function expectAt(time, element, text) {
  const { clock } = element.page();
  await expect(async () => {
    await clock.setSystemTime(time);
    await clock.fastForward('01:00');
    await expect(element).toContainText(text, { timeout: 500 });
  }).toPass();
}
