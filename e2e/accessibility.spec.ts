import { addOfficial, writeTo } from '@belfry/dev/testing/messages';
import { loadAxe, overflowsOf, violationsOf } from './support/audit';
import { button, heading, textbox } from './support/controls';
import { residentAddresses, walkConsole } from './support/everyScreen';
import { expect, test } from './support/fixtures';
import { dialog, fillMessage, SUBJECT } from './support/officials';
import { fillDemoTown, startWalk } from './support/walk';

const NARROWEST = { width: 320, height: 900 };

/** What stands in for a screen that did not open, and would pass in its place. */
const STAND_INS =
  /^(Something went wrong|Un problème est survenu|This could not be loaded|Chargement impossible)$/;

/** A change of scheme draws everything again, so each lasts a few screens. */
const SCREENS_PER_SCHEME = 4;

/** Checks each screen that it is given, in light and in dark by turns. */
function auditor(page) {
  let visits = 0;
  return async (path) => {
    const turn = Math.floor(visits / SCREENS_PER_SCHEME);
    const startsTurn = visits % SCREENS_PER_SCHEME === 0;
    const colorScheme = turn % 2 ? 'dark' : 'light';
    if (visits++ === 0) await loadAxe(page);
    if (startsTurn) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    }
    // The console's menu is the same beside every section, so once in each scheme is enough.
    const violations = await violationsOf(page, startsTurn && turn < 2 ? [] : ['nav']);
    const standIns = await page.locator('h2').filter({ hasText: STAND_INS }).allTextContents();
    expect
      .soft([...standIns, ...(await overflowsOf(page)), ...violations], `${path}, ${colorScheme}`)
      .toEqual([]);
  };
}

async function audit(page, addresses) {
  const { goTo, visit } = await startWalk(page, auditor(page));
  for (const address of addresses) {
    await goTo(address);
    await visit();
  }
}

test('every resident’s and mailed-link screen meets WCAG 2.2 AA, in French at 320 px', async ({
  town,
  open,
}) => {
  test.slow();
  const demo = await fillDemoTown(town);
  const addresses = await residentAddresses(town, demo);
  const page = await open('/', { as: 'parent', device: demo.parent, viewport: NARROWEST, locale: 'fr-FR' });
  await audit(page, addresses);

  const guest = await open('/sign-in', { viewport: NARROWEST });
  await (
    await guest.context().newCDPSession(guest)
  ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await guest.reload();
  // At 200% text, these items' e-mail addresses are wider than the window.
  await audit(guest, ['/sign-in', ...addresses.filter((path) => /^\/(jobs|associations)\//.test(path))]);
});

test('every section of the console meets WCAG 2.2 AA, with its form or an item open', async ({
  town,
  open,
}) => {
  test.slow();
  await fillDemoTown(town);
  const page = await open('/staff/team', { as: 'staff' });
  const walk = await startWalk(page, auditor(page));
  await walkConsole(walk);

  await page.setViewportSize(NARROWEST);
  await expect(page.getByRole('navigation')).toBeHidden();
  await walk.goTo('/staff');
  await walk.visit();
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

  await button(page.getByRole('navigation'), 'Officials').press('Enter');
  await expect(heading(page, /^Officials$/)).toBeFocused();
  await button(page, /Inès/).press('Enter');
  await expect(heading(page, 'Edit')).toBeFocused();
  await button(page, 'Save').press('Enter');
  await expect(page.locator('[aria-live]').getByRole('status')).toContainText('Saved');
  await expect(button(page, /Inès/)).toBeFocused();
});
