import { button, heading, save, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('numbers: emergencies come first, and one tap calls', async ({ town, open }) => {
  await town.setFeature('numbers', 'on');
  const staff = await open('/staff/numbers', { as: 'staff' });
  for (const [name, phone] of [
    ['Front desk', '01 99 00 10 00'],
    ['Police', '17'],
  ]) {
    await button(staff, 'Add').click();
    await textbox(staff, 'Name').fill(name);
    await textbox(staff, 'Phone number').fill(phone);
    if (name === 'Police') await staff.getByRole('switch', { name: 'Emergency number' }).click();
    await save(staff, new RegExp(name));
  }

  const resident = await open('/numbers');
  await expect(heading(resident, 'In an emergency')).toBeVisible();
  await expect(button(resident, /^Call /)).toHaveText([/Police/, /Front desk/]);

  // A headless browser has no dialler, so the call is seen as the navigation that the page asks for.
  const devtools = await resident.context().newCDPSession(resident);
  await devtools.send('Page.enable');
  const asked = new Promise((resolve) => devtools.once('Page.frameRequestedNavigation', resolve));
  await button(resident, 'Call Front desk, 01 99 00 10 00').click();
  expect((await asked).url).toBe('tel:0199001000');
});
