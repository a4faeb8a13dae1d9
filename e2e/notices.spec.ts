import { addDays, dayOf } from '@belfry/core/time/days';
import { button, heading, save, shown, textbox } from './support/controls';
import { choosePicture } from './support/files';
import { expect, test } from './support/fixtures';

const inDays = (count) => addDays(dayOf(new Date(), 'Europe/Paris'), count);

async function openEditor({ open, town }, feature, whenEmpty) {
  await town.setFeature(feature, 'on');
  const staff = await open(`/staff/${feature}/new`, { as: 'staff' });
  await expect(heading(staff, whenEmpty)).toBeVisible();
  return staff;
}

test('roadworks: planned works reach residents by an alert, on the map and in the list', async ({
  open,
  town,
}) => {
  const staff = await openEditor({ open, town }, 'roadworks', 'No roadworks now or planned');
  await textbox(staff, 'Title').fill('New water main');
  await textbox(staff, 'Street').fill('Rue Haute');
  await staff.getByLabel('First day').fill(inDays(3));
  await staff.getByLabel('Last day').fill(inDays(9));
  await staff.getByRole('radio', { name: 'Road closed' }).click();
  await button(staff, 'Put the pin in the middle of the map').press('Enter');
  await expect(textbox(staff, 'Latitude')).toHaveValue('43.6085');
  await staff.getByRole('switch', { name: 'Alert residents' }).click();
  await save(staff, /New water main/);

  const page = await open('/');
  await expect(shown(page, /Rue Haute · .* · Road closed/)).toBeVisible();
  await button(page, /^Roadworks(?! alert)/).click();
  await expect(heading(page, 'Planned')).toBeVisible();
  await button(page, 'New water main, Planned').click();
  await expect(shown(page, 'Effect on traffic: Road closed')).toBeVisible();
});

test('jobs: a vacancy gives its contract, deadline and how to apply, and goes when it expires', async ({
  open,
  town,
}) => {
  const staff = await openEditor({ open, town }, 'jobs', 'No vacancies at the moment');
  await textbox(staff, 'Job title').fill('Gardener');
  await staff.getByLabel('Deadline').fill(inDays(20));
  await textbox(staff, 'How to apply').fill('Send a CV');
  await button(staff, 'Save').click();
  await expect(shown(staff, 'Choose one of the options.')).toBeVisible();
  await staff.getByRole('radio', { name: 'Seasonal' }).click();
  await save(staff, /Gardener/);

  const page = await open('/jobs');
  await button(page, /Gardener Apply by .* Seasonal/).click();
  await expect(shown(page, 'How to apply: Send a CV')).toBeVisible();
  await page.clock.setSystemTime(inDays(22));
  await page.reload();
  await expect(heading(page, 'This notice has expired or was removed')).toBeVisible();
});

test('lost and found: an item shows its photo and where to collect it, then that it was returned', async ({
  open,
  town,
}) => {
  const staff = await openEditor({ open, town }, 'lost-found', 'Nothing has been handed in');
  await textbox(staff, 'What was found').fill('Framed picture');
  await textbox(staff, 'Where to collect').fill('Front desk');
  await choosePicture(staff);
  await expect(button(staff, 'Remove')).toBeVisible();
  await save(staff, /Framed picture/);

  const page = await open('/lost-found');
  await button(page, /Framed picture/).click();
  await expect(page.getByRole('img', { name: 'Framed picture' })).toBeVisible();
  await expect(shown(page, 'Where to collect: Front desk')).toBeVisible();

  await button(staff, /Framed picture/).click();
  await staff.getByRole('switch', { name: 'Returned' }).click();
  await save(staff, /Framed picture.*Closed/);
  await page.reload();
  await expect(shown(page, 'Returned')).toBeVisible();
});
