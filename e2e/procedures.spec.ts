import { button, heading, save, shown, textbox } from './support/controls';
import { cutOffApi } from './support/device';
import { expect, test } from './support/fixtures';

test('procedures: one is found by life situation, and its checklist remembers after a restart offline', async ({
  open,
  town,
}) => {
  await town.setFeature('procedures', 'on');
  const desk = await open('/staff/procedures/new', { as: 'staff' });
  await textbox(desk, 'Title').fill('Renew a passport');
  await button(desk, /Life situation/).click();
  await desk.getByRole('radio', { name: 'Identity papers' }).click();
  await textbox(desk, 'To do and bring').fill('- A photo\n- Proof of address');
  await desk.getByRole('switch', { name: 'By appointment' }).click();
  await save(desk, /Renew a passport/);

  const page = await open('/procedures');
  await expect(heading(page, 'Identity papers')).toBeVisible();
  await button(page, /Renew a passport/).click();
  await page.getByRole('checkbox', { name: 'Proof of address' }).click();
  await expect(shown(page, '1 of 2')).toBeVisible();
  await expect(button(page, 'Ask for an appointment')).toHaveCount(0);

  await cutOffApi(page);
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Proof of address');
});
