import { listInfoPages } from '@belfry/core/town-info/api';
import { button, heading, save, shown, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('staff write and order the town’s pages; a resident reads them and can call', async ({ open, town }) => {
  await town.setFeature('town-info', 'on');
  const staff = await open('/staff/town-info', { as: 'staff' });
  await expect(heading(staff, 'No information yet')).toBeVisible();
  for (const [title, phone] of [
    ['New in town', ''],
    ['Opening hours', '01 99 00 10 00'],
  ]) {
    await button(staff, 'Add').click();
    await textbox(staff, 'Title').fill(title);
    await textbox(staff, 'Text').fill(`All about: ${title}`);
    await textbox(staff, 'Phone number').fill(phone);
    await save(staff, new RegExp(title));
  }
  await button(staff, 'Change the order').click();
  await button(staff, 'Move Opening hours up').click();
  await expect
    .poll(async () => (await town.guest().call(listInfoPages)).items[0].title)
    .toBe('Opening hours');

  const page = await open('/town-info');
  await expect(button(page, /Opening hours|New in town/)).toContainText(['Opening hours', 'New in town']);
  await button(page, /Opening hours/).click();
  await expect(button(page, 'Call 01 99 00 10 00')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /New in town/).click();
  await expect(shown(page, 'All about: New in town')).toBeVisible();
  await expect(button(page, /^Call/)).toHaveCount(0);
});
