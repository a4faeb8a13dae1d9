import { launchOptions } from '@belfry/dev/testing/chromium';
import { addOfficial, writeTo } from '@belfry/dev/testing/messages';
import { largeTextFaultsOf, loadAxe, overflowsOf, violationsOf } from './support/audit';
import { consoleAddresses, walkConsole } from './support/consolePages';
import { button, dialog, heading, shown, textbox } from './support/controls';
import { residentAddresses } from './support/everyScreen';
import { expect, test } from './support/fixtures';
import { attachPlan, BODY, fillMessage, RESIDENT, SUBJECT } from './support/officials';
import { fillDemoTown, startWalk } from './support/walk';

// A walk stays on one page long enough for V8's first optimising compiler to pay for itself.
test.use({ launchOptions: launchOptions('--max-opt=2') });

const NARROWEST = { width: 320, height: 640 };
const IN_FRENCH = { viewport: NARROWEST, locale: 'fr-FR' };

/** What stands in for a screen that did not open, and would pass in its place. */
const STAND_INS =
  /^(Something went wrong|Un problème est survenu|This could not be loaded|Chargement impossible)$/;

/** A change of scheme draws everything again, so each lasts a few screens. */
const SCREENS_PER_SCHEME = 4;

/** Checks each screen that it is given, in light and in dark by turns. */
function auditor(page) {
  let visits = 0;
  return async (path, expectedStandIn) => {
    const turn = Math.floor(visits / SCREENS_PER_SCHEME);
    const startsTurn = visits % SCREENS_PER_SCHEME === 0;
    const colorScheme = turn % 2 ? 'dark' : 'light';
    if (visits++ === 0) await loadAxe(page);
    if (startsTurn) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    }
    // The console's menu is the same beside every section, so once in each scheme is enough.
    const violations = await violationsOf(page, { exclude: startsTurn && turn < 2 ? [] : ['nav'] });
    const standIns = await page.locator('h2').filter({ hasText: STAND_INS }).allTextContents();
    expect
      .soft([...standIns, ...(await overflowsOf(page)), ...violations], `${path}, ${colorScheme}`)
      .toEqual(expectedStandIn ? [expectedStandIn] : []);
  };
}

async function visitEach({ goTo, visit }, addresses) {
  for (const address of addresses) {
    await goTo(address);
    await visit();
  }
}

/** Loads the page at 200% text, for a walk that checks its layout. */
async function startLargeWalk(page, address) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto(address);
  return startWalk(page, async (path) =>
    expect
      .soft([...(await overflowsOf(page)), ...(await largeTextFaultsOf(page))], `${path}, at 200%`)
      .toEqual([]),
  );
}

async function auditSheets({ page, press }, openers) {
  for (const opener of openers) {
    await press(button(page, opener));
    expect.soft(await violationsOf(page, '[role=dialog]'), `The sheet of ${opener}`).toEqual([]);
    await page.keyboard.press('Escape');
  }
}

/** Once each, the states that all screens draw with the same components. */
async function visitStates({ page, goTo, press, visit }) {
  async function visitShowing(text) {
    await expect(shown(page, text)).toBeVisible();
    await visit();
  }

  await page.route('**/api/**/officials*', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await goTo('/officials');
  await page.getByRole('searchbox').fill('zzz');
  await expect(heading(page, 'Aucun résultat')).toBeVisible();
  await visitShowing('Actualisation impossible');

  await press(button(page, /à qui écrire/));
  await press(button(page, 'Envoyer le message'));
  await visitShowing('Certains champs sont à corriger');

  await textbox(page, 'Objet').fill(SUBJECT);
  await textbox(page, 'Message').fill(BODY);
  await textbox(page, 'Votre e-mail').fill(RESIDENT);
  await page.context().setOffline(true);
  await press(button(page, 'Envoyer le message'));
  await visitShowing('En attente d’envoi');

  await goTo(`/polls/${crypto.randomUUID()}`);
  await expect(shown(page, 'Vous êtes hors ligne')).toBeVisible();
  await visit('Chargement impossible');
}

test('every resident’s and mailed-link screen meets WCAG 2.2 AA, in French at 320 px', async ({
  town,
  open,
}) => {
  test.slow();
  const demo = await fillDemoTown(town);
  const addresses = await residentAddresses(town, demo);
  const page = await open('/', { as: 'parent', device: demo.parent, ...IN_FRENCH });
  const walk = await startWalk(page, auditor(page));
  await visitEach(
    walk,
    addresses.filter((address) => address !== '/sign-in'),
  );
  await visitStates(walk);

  const guest = await open('about:blank', { device: demo.parent, ...IN_FRENCH });
  const large = await startLargeWalk(guest, '/sign-in');
  await auditor(guest)('/sign-in');
  await expect(guest.locator('h1')).toHaveCSS('font-size', '36px');
  // A job's and an association's e-mail addresses are wider than the window.
  await visitEach(
    large,
    addresses.filter((path) => /^\/($|(jobs|associations|officials|answer)\/)/.test(path)),
  );
  await large.goTo('/messages');
  await large.press(button(guest, new RegExp(SUBJECT)));
  await textbox(guest, 'Ajouter un message').fill('Merci');
  await large.visit();
});

test('every page of the console meets WCAG 2.2 AA, with its form or an item open', async ({ town, open }) => {
  test.slow();
  await fillDemoTown(town);
  const page = await open('/staff/messages', { as: 'staff' });
  const walk = await startWalk(page, auditor(page));
  const { goTo, press, visit } = walk;
  const declared = await consoleAddresses();
  expect((await walkConsole(walk, declared)).sort()).toEqual(declared.sort());

  await goTo('/staff/features/officials');
  await press(page.getByRole('radio', { name: /^Paused/ }));
  await visit();

  // One sheet of each kind: a form, a question, a menu and a choice.
  await auditSheets(walk, ['Review and publish', 'Discard']);
  await goTo('/staff/messages');
  await auditSheets(walk, ['Tools', /^Official: /]);

  await page.setViewportSize(NARROWEST);
  await expect(page.getByRole('navigation')).toBeHidden();
  await visitEach(walk, ['/staff']);

  const large = await startLargeWalk(page, '/staff/messages');
  await large.press(button(page, /^Noise from the market/));
  await attachPlan(page);
  await large.visit();
  await visitEach(large, ['/staff/features']);
});

test('the focus follows a resident who writes by keyboard, and errors are read with their field', async ({
  town,
  open,
}) => {
  await addOfficial(town);
  const page = await open('/');
  await button(page, 'Officials').press('Enter');
  await expect(heading(page, /^Officials$/)).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Officials')).toBeFocused();

  await page.keyboard.press('Space');
  await button(page, /Inès/).press('Enter');
  await button(page, 'Send message').press('Enter');
  await expect(textbox(page, 'Subject')).toBeFocused();
  const error = await page.getByRole('alert').first().innerText();
  await expect(textbox(page, 'Subject')).toHaveAccessibleDescription(error);

  await fillMessage(page);
  await button(page, 'Send message').press('Enter');
  await expect(heading(page, 'Message sent')).toBeFocused();
});

test('in the console, panes and sheets take the focus and give it back', async ({ town, open }) => {
  await writeTo(town, await addOfficial(town));
  const page = await open('/staff/messages', { as: 'staff' });
  await page.getByRole('radio').first().press('ArrowRight');
  await expect(page.getByRole('radio').nth(1)).toBeFocused();

  await button(page, new RegExp(SUBJECT)).press('Enter');
  await button(page, 'Add team note').press('Enter');
  await expect(textbox(dialog(page), 'Note')).toBeFocused();
  await dialog(page).getByRole('button').last().press('Tab');
  await expect(button(dialog(page), 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add team note')).toBeFocused();

  await button(page, 'More').press('Enter');
  await button(dialog(page), /^Transfer/).press('Enter');
  await expect(heading(dialog(page), 'Transfer')).toBeFocused();
  await page.keyboard.press('Escape');

  await button(page.getByRole('navigation'), 'Officials').press('Enter');
  await expect(heading(page, /^Officials$/)).toBeFocused();
  await button(page, /Inès/).press('Enter');
  await expect(heading(page, 'Edit')).toBeFocused();
  await button(page, 'Save').press('Enter');
  await expect(page.locator('[aria-live]').getByRole('status')).toContainText('Saved');
  await expect(button(page, /Inès/)).toBeFocused();
});
