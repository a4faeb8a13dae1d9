import { button, heading, tab } from './support/controls';
import { expect, test } from './support/fixtures';

test('a new town is empty, and each of a resident’s lists says so', async ({ open }) => {
  const page = await open('/', { as: 'parent' });
  const says = (message) => expect(heading(page, message)).toBeVisible();
  for (const [tile, message] of [
    ['News', 'No news yet'],
    ['Events', 'No events this month'],
    ['Town info', 'No information yet'],
    ['Defibrillators', 'No defibrillators listed yet'],
    ['Officials', 'No officials yet'],
    ['Polls', 'No open polls'],
  ]) {
    await button(page, tile).click();
    await says(message);
    await button(page, 'Back').click();
  }

  await button(page, 'Family').click();
  await says('No children yet');
  await tab(page, 'Bookings').click();
  await says('No bookings');
  await tab(page, 'Invoices').click();
  await says('No invoices yet');
  await button(page, 'Back').click();

  await button(page, 'Report').click();
  await button(page, /^My reports/).click();
  await says('No reports yet');
});

test('each of the console’s lists says that it is empty', async ({ open }) => {
  const page = await open('/staff/team', { as: 'staff' });
  for (const [section, message] of [
    ['Messages', 'Nothing to answer'],
    ['Reports', 'No reports to handle'],
    ['Defibrillators', 'No defibrillators yet'],
    ['Alerts', 'No alerts yet'],
    ['News', 'No news yet'],
    ['Events', 'No events yet'],
    ['Polls', 'No polls yet'],
    ['Town info', 'No information yet'],
    ['Family', 'No invoices yet'],
  ]) {
    await button(page.getByRole('navigation'), section).click();
    await expect(heading(page, message)).toBeVisible();
  }
  for (const list of ['Children', 'Bookings']) {
    await tab(page, list).click();
    await expect(heading(page, `No ${list.toLowerCase()}`)).toBeVisible();
  }
});
