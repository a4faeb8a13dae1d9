import { catalogue } from '@belfry/core/catalogue/catalogue';
import { featureStates } from '@belfry/core/config/availability';
import { expect, PHONE, test } from './support/fixtures';
import { publish, returnToForeground, tilesOf } from './support/home';

const MARKS = { on: '', paused: ', Paused', preview: ', Preview' };
const SIGNS = {
  off: 'This service is not available',
  paused: 'This service is paused',
  preview: 'Staff preview',
};

/** Gives the text behind each link. It runs in the page: a round trip and a frame for each would cost twice as much. */
async function followLinks(links) {
  const texts = [];
  for (const { path, titles } of links) {
    await new Promise((resolve, reject) => {
      const observer = new MutationObserver(() => {
        if (![...document.querySelectorAll('h1')].some((title) => titles.includes(title.textContent))) return;
        observer.disconnect();
        resolve();
      });
      observer.observe(document.body, { subtree: true, childList: true, characterData: true });
      setTimeout(() => reject(new Error(`${path} did not open: ${document.body.textContent}`)), 10_000);
      history.replaceState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    });
    texts.push(document.body.textContent);
  }
  return texts;
}

async function expectStates(page, role, features) {
  const tiles = features.filter(({ state }) => state !== 'off').map(({ name, state }) => name + MARKS[state]);
  await expect(async () => {
    await returnToForeground(page);
    const names = (await tilesOf(page)).map((name) => name.replace(', New', ''));
    expect(names.sort()).toEqual([...tiles, 'Settings'].sort());
  }).toPass();

  const links = features.map(({ key, name }) => ({
    path: `/${key}`,
    titles: key === 'family' && role === 'guest' ? [name, 'Sign in'] : [name],
  }));
  const texts = await page.evaluate(followLinks, [...links, { path: '/', titles: ['Valmont-sur-Aure'] }]);
  const stateIn = (text) => Object.keys(SIGNS).find((state) => text.includes(SIGNS[state])) ?? 'on';
  const found = features.map((feature, index) => ({ ...feature, state: stateIn(texts[index]) }));
  expect(found, `as ${role}`).toEqual(features);
}

test('the tile and the link of every feature obey every state, for guests, parents and staff', async ({
  open,
  town,
}) => {
  const [guest, parent, staff] = await Promise.all(
    [undefined, 'parent', 'staff'].map((as) => open('/', { as, viewport: PHONE })),
  );
  for (const round of featureStates.keys()) {
    const features = catalogue.map(({ key, name }, index) => ({
      key,
      name: name.en,
      state: featureStates[(index + round) % featureStates.length],
    }));
    await publish(town.staff, features);
    const forResidents = features.map((feature) => ({
      ...feature,
      state: feature.state.replace('preview', 'off'),
    }));
    await Promise.all([
      expectStates(guest, 'guest', forResidents),
      expectStates(parent, 'parent', forResidents),
      expectStates(staff, 'staff', features),
    ]);
  }
  expect(await staff.evaluate(() => localStorage['belfry.config'])).not.toContain('preview');
});
