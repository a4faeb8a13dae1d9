import { openDemo } from '@belfry/dev/demo/demo';
import { fillTown } from '@belfry/dev/demo/fillTown';
import { expect } from '@playwright/test';

export async function fillDemoTown(town) {
  const demo = await openDemo(town.runtime, town.url);
  await fillTown(demo);
  return demo;
}

/** Runs in the page. */
async function isDrawn() {
  await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
  const visible = (selector) =>
    [...document.querySelectorAll(selector)].filter((one) => one.checkVisibility());
  // A header can be there before the code of what scrolls below it.
  const hasBody = visible('main div:not(nav *)').some((one) => getComputedStyle(one).overflowY === 'auto');
  return hasBody && visible('h1').length > 0 && visible('[role=progressbar]').length === 0;
}

/**
 * Moves from screen to screen without loading the page again, and calls `visit(name)` on each once it has its
 * code and its data.
 */
export async function startWalk(page, visit) {
  const loading = new Set();
  page.on('request', (request) => loading.add(request));
  page.on('requestfinished', (request) => loading.delete(request));
  page.on('requestfailed', (request) => loading.delete(request));
  const isSettled = async () => loading.size === 0 && (await page.evaluate(isDrawn)) && loading.size === 0;
  const settle = () => expect.poll(isSettled, { intervals: [50], message: page.url() }).toBe(true);

  async function goTo(path) {
    await page.evaluate((to) => {
      history.replaceState(history.state, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await settle();
  }

  async function press(control) {
    await control.press('Enter');
    await settle();
  }

  const path = () => new URL(page.url()).pathname;
  await settle();
  return { page, goTo, press, path, visit: (...rest) => visit(path(), ...rest) };
}
