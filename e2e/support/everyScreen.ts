import { readdirSync } from 'node:fs';
import { API_PREFIX } from '@belfry/core/api/endpoint';
import { catalogue } from '@belfry/core/catalogue/catalogue';
import { answerMessage } from '@belfry/core/officials/inboxApi';
import { addOfficial, INES, lastMailTo, linkIn, MESSAGE, writeTo } from '@belfry/dev/testing/messages';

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
