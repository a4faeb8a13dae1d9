import { testLogins } from '@belfry/dev/logins';
import { button, dialog, heading, shown, textbox } from './support/controls';
import { storedBy } from './support/device';
import { expect, PHONE, test } from './support/fixtures';
import { signInByMail } from './support/signIn';

const STAFF_CODE = /Console-\w+\.js/;

test('12. Staff console access', async ({ open, town }) => {
  const page = await open('/settings');
  await button(page, /^Sign in/).click();
  await signInByMail(page, town, ' Camille@Home.example ');
  await expect(shown(page, 'Signed in as a parent')).toBeVisible();
  await expect(button(page, /Staff console/)).toHaveCount(0);

  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await page.goto('/staff/team');
  await expect(heading(page, 'Only town staff can open the console')).toBeVisible();
  expect(fetched.join()).not.toMatch(STAFF_CODE);
});

test('staff sign in on a phone, add a colleague and remove them', async ({ open, town }) => {
  const page = await open('/settings', { viewport: PHONE });
  await button(page, /^Sign in/).click();
  await signInByMail(page, town, testLogins.staff);
  await button(page, /Staff console/).click();
  await button(page, 'Team').click();
  await button(page, 'Add').click();
  await textbox(page, 'E-mail address').fill('noor(at)town');
  await textbox(page, 'Name').fill('Noor');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter an e-mail address')).toBeVisible();
  await textbox(page, 'E-mail address').fill('noor@town.example');
  await button(page, 'Save').click();

  await button(page, /Noor/).click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(button(page, /clerk@town/)).toBeVisible();
  await expect(button(page, /Noor/)).toHaveCount(0);
});

test('at a desk, what staff typed survives opening another item and never reaches the disk', async ({
  open,
}) => {
  const page = await open('/staff/team', { as: 'staff' });
  await button(page, 'Add').click();
  await textbox(page, 'Name').fill('Half typed');
  await button(page, /clerk@town/).click();
  await expect(page).toHaveURL(/\/staff\/team\/[\da-f-]{36}$/);
  await button(page, 'Add').click();
  await expect(textbox(page, 'Name')).toHaveValue('Half typed');
  expect(await storedBy(page)).not.toMatch(/Half typed|\/staff\//);
});

test('a session that has ended returns to Sign-in, then to the same place', async ({ open, town }) => {
  const page = await open('/staff/team', { as: 'staff' });
  await expect(button(page, /clerk@town/)).toBeVisible();
  await town.db.run('delete from sessions');
  await button(page, /clerk@town/).click();
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await signInByMail(page, town, testLogins.staff);
  await expect(textbox(page, 'Name')).toBeVisible();
});

test('a screen whose code does not come says so, and Retry opens it', async ({ open }) => {
  const page = await open('/settings', { as: 'staff', viewport: PHONE });
  await page.route(STAFF_CODE, (route) => route.abort(), { times: 1 });
  await button(page, /Staff console/).click();
  await expect(heading(page, 'This could not be loaded')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(button(page, 'Team')).toBeVisible();
});

test('losing the network shows the offline bar until it is back', async ({ open }) => {
  const page = await open('/settings');
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'You are offline')).toBeHidden();
});
