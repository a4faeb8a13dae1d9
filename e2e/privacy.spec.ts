import { button, dialog, heading, shown, tab, textbox } from './support/controls';
import { storedBy } from './support/device';
import { expect, test } from './support/fixtures';

const DRAFT = 'The lamp outside my house at number 14';

test('the privacy page lists what is on, erases this device’s data and deletes the account', async ({
  open,
  town,
}) => {
  await town.setFeature('officials', 'off');
  const page = await open('/reports', { as: 'parent' });
  const text = textbox(page, 'Description');
  const storage = () => storedBy(page);
  const confirmed = async (action) => {
    await button(page, action).click();
    await button(dialog(page), action).click();
  };
  await page.getByRole('radio', { name: 'Road' }).click();
  await text.fill('A pothole in front of my gate.');
  await textbox(page, /mail/).fill('camille@home.example');
  await button(page, 'Send report').click();
  await expect(shown(page, /R-\d{4}-0001/)).toBeVisible();
  await button(page, 'Make another report').click();
  await text.fill(DRAFT);
  await expect.poll(storage).toContain(DRAFT);
  await expect.poll(storage).toContain('pothole');

  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await button(page, /^Privacy/).click();
  await expect(heading(page, 'What is collected, and why')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Report' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Officials' })).toHaveCount(0);

  await confirmed('Erase my data');
  await expect(shown(page, 'Your data has been erased')).toBeVisible();
  expect(await storage()).not.toMatch(/pothole|camille@|number 14/);
  expect(await town.db.rows(`select device_id, contact_email from reports`)).toEqual([
    { deviceId: null, contactEmail: null },
  ]);

  await confirmed('Delete my account');
  await expect(button(page, 'Delete my account')).toHaveCount(0);
  expect(await town.db.rows(`select role from users`)).toEqual([{ role: 'staff' }]);
});
