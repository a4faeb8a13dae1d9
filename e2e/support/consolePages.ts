import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { button } from './controls';

/** The app's own registry, with its screens left empty, since those load only in the app. */
async function readSections() {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('../../mobile/registry/staffSections.ts', import.meta.url))],
    loader: { '.tsx': 'empty' },
    bundle: true,
    format: 'esm',
    write: false,
    logLevel: 'error',
  });
  return (await import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`)).staffSections;
}

/** The address of each section and page that the console declares. */
export const consoleAddresses = async () =>
  (await readSections()).flatMap(({ key, pages = [] }) => [
    `/staff/${key}`,
    ...pages.map((page) => `/staff/${key}/${page.key}`),
  ]);

/** A list with its first item open; or its empty form, where it has no item. */
async function visitList({ page, press, visit }) {
  const rows = page.locator('[aria-current=false]:not(nav *)').filter({ visible: true });
  const opener = (await rows.count()) > 0 ? rows : button(page, /^(Add|New alert)$/);
  if ((await opener.count()) > 0) await press(opener.first());
  await visit();
}

/** At a desk: every entry of the menu, every tab of each, then the pages. Gives the addresses that it came to. */
export async function walkConsole(walk, addresses) {
  const { page, goTo, press, path } = walk;
  const reached = [];
  for (const entry of await page.locator('nav [aria-current]').all()) {
    await press(entry);
    reached.push(path());
    await visitList(walk);
    for (const tab of (await page.locator('[role=tab]:not([inert] *)').all()).slice(1)) {
      await press(tab);
      await visitList(walk);
    }
  }
  for (const address of addresses.filter((one) => /^\/staff\/.+\//.test(one))) {
    await goTo(address);
    reached.push(path());
    await visitList(walk);
  }
  return reached;
}
