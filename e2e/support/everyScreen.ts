import { readdirSync } from 'node:fs';
import { API_PREFIX } from '@belfry/core/api/endpoint';
import { catalogue } from '@belfry/core/catalogue/catalogue';
import { answerMessage } from '@belfry/core/officials/inboxApi';
import { addOfficial, INES, lastMailTo, linkIn, MESSAGE, writeTo } from '@belfry/dev/testing/messages';
import { button } from './controls';

/** What mobile/app's files name: '/news', '/news/[id]'… */
const ROUTES = readdirSync(new URL('../../mobile/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);

/** Where the API lists the items of `/x/[id]`, when that is not `/x`. */
const LISTS = { '/my-reports': '/reports' };

/** The same for each engine. Null where an item has no screen of its own. */
const ENGINE_LISTS = {
  places: (key) => `/places/${key}`,
  notices: (key) => `/notices/${key}`,
  requests: (key) => `/requests/${key}/offers`,
  documents: () => null,
  rotas: () => null,
};

/** The console's pages that neither its menu, a tab nor a row leads to. */
const STAFF_TOOLS = [
  ...['features/officials', 'features/order', 'features/history', 'officials/order', 'town-info/order'],
  ...['messages/figures', 'messages/saved/new', 'messages/held', 'messages/blocked'],
].map((path) => `/staff/${path}`);

/** The token of each kind of mailed link, by the page that it leads to. */
async function mailedTokens(town) {
  const sent = await writeTo(town, await addOfficial(town));
  const tokenIn = async (address, page) => linkIn(await lastMailTo(town, address), page).token;
  const notMe = await tokenIn(MESSAGE.replyEmail, 'not-me');
  await sent.confirm();
  const answer = await tokenIn(INES.email, 'answer');
  await town.staff.call(answerMessage, { params: sent.params, body: { body: 'Two posts go in.' } });
  return { answer, 'not-me': notMe, open: await tokenIn(MESSAGE.replyEmail, 'open') };
}

/** An address for every route outside the console. It throws on a route that it cannot fill in. */
export async function residentAddresses(town, { parent }) {
  const tokens = await mailedTokens(town);

  async function firstItem(screen, list = LISTS[screen] ?? screen) {
    const id = (await parent.fetch(API_PREFIX + list)).body.items?.[0]?.id;
    if (!id) throw new Error(`The demo town lists nothing at ${list}, for ${screen}/[id].`);
    return `${screen}/${id}`;
  }

  function addressesOf(route) {
    const onEngines = catalogue.filter(({ engine }) => engine);
    const [above, last] = route.split('/').slice(-2);
    if (route === '/[feature]') return onEngines.map(({ key }) => `/${key}`);
    if (route === '/[feature]/[id]') {
      return onEngines.flatMap(({ key, engine }) => {
        const list = ENGINE_LISTS[engine](key);
        return list ? [firstItem(`/${key}`, list)] : [];
      });
    }
    if (last === '[id]') return [firstItem(route.replace('/[id]', ''))];
    if (last === '[token]' && tokens[above]) return [route.replace(last, tokens[above])];
    if (last === '+not-found') return ['/no/such/page'];
    if (route.includes('[')) throw new Error(`No address is known for ${route}.`);
    return [route];
  }

  const outsideConsole = ROUTES.filter((route) => route !== '/staff/[...path]');
  return Promise.all(outsideConsole.flatMap(addressesOf));
}

/** A list beside its first item; or beside its empty form, where it has no item to open. */
async function visitList({ page, press, visit }) {
  const rows = page.locator('[aria-current=false]:not(nav *)').filter({ visible: true });
  const opener = (await rows.count()) > 0 ? rows : button(page, /^(Add|New alert)$/);
  if ((await opener.count()) > 0) await press(opener.first());
  await visit();
}

/** At a desk: every entry of the console's menu, every tab of each, and the pages beside them. */
export async function walkConsole(walk) {
  const { page, goTo, press, visit } = walk;
  for (const entry of await page.locator('nav [aria-current]').all()) {
    await press(entry);
    await visitList(walk);
    for (const tab of (await page.getByRole('tab').all()).slice(1)) {
      await press(tab);
      await visitList(walk);
    }
  }
  for (const path of STAFF_TOOLS) {
    await goTo(path);
    await visit();
  }
}
