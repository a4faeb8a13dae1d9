import { listReports } from '@belfry/core/reports/staffApi';
import sharp from 'sharp';
import { button, dialog, heading, shown, textbox } from './support/controls';
import { API, cutOffApi } from './support/device';
import { expect, test } from './support/fixtures';
import { expectNotified } from './support/notifications';

const TEXT = 'A deep pothole by the school';

async function describePothole(page) {
  await page.getByRole('radio', { name: 'Road' }).click();
  await textbox(page, 'Description').fill(TEXT);
}

/** Noise does not compress, so this is well over the megabyte that the server takes. */
async function largePhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const buffer = await sharp({ create: { width: 1000, height: 750, channels: 3, noise } })
    .png()
    .toBuffer();
  expect(buffer.length).toBeGreaterThan(1024 * 1024);
  return { name: 'pothole.png', mimeType: 'image/png', buffer };
}

test('2. Report while offline', async ({ open, town }) => {
  const page = await open('/reports');
  await button(page, 'Place a pin').click();
  await page
    .getByRole('group', { name: 'Map: tap to place the pin' })
    .getByRole('application')
    .click({ position: { x: 60, y: 60 } });
  await expect(shown(page, 'Position set')).toBeVisible();

  await page.context().setOffline(true);
  await describePothole(page);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add a photo').click(),
  ]);
  await chooser.setFiles(await largePhoto());
  await expect(button(page, 'Remove pothole.jpg')).toBeVisible();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();

  // It outlives a restart, during which the app loads but the server stays out of reach.
  await cutOffApi(page);
  await page.context().setOffline(false);
  await page.goto('/my-reports');
  await expect(shown(page, 'Waiting to send')).toBeVisible();
  await page.context().setOffline(true);
  await page.unroute(API);

  await page.context().setOffline(false);
  await button(page, /R-\d{4}-0001 Received/).click();
  await expect(button(page, 'Photo 1')).toBeVisible();
  const { items } = await town.staff.call(listReports);
  expect(items).toMatchObject([{ kind: 'problem', category: 'road', text: TEXT, status: 'received' }]);
  expect(items[0]).toMatchObject({ lat: expect.closeTo(43.6103, 3), lng: expect.closeTo(3.8746, 3) });
});

test('3. Report status change', async ({ open, town }) => {
  const page = await open('/reports', {
    permissions: ['geolocation'],
    geolocation: { latitude: 43.611, longitude: 3.881 },
  });
  await describePothole(page);
  await button(page, 'Use my position').click();
  await expect(shown(page, 'Position set')).toBeVisible();
  await button(page, 'Send report').click();
  await expect(shown(page, /^R-\d{4}-0001$/)).toBeVisible();
  await button(page, 'See my reports').click();
  await expect(button(page, /pothole.*Received/)).toBeVisible();

  const staff = await open('/staff/reports', { as: 'staff' });
  await button(staff, /pothole/).click();
  await expect(shown(staff, '43.611, 3.881')).toBeVisible();
  await button(staff, 'Mark as in progress').click();
  await expect(button(staff, 'Mark as resolved')).toBeVisible();
  await textbox(staff, 'Reply note').fill('Filled this morning.');
  await button(staff, 'Mark as resolved').click();
  await button(dialog(staff), 'Mark as resolved').click();

  await expectNotified(page, 'Your report has been resolved.');
  await expect(button(page, /pothole.*Resolved/)).toBeVisible();

  // The report outlasts its feature.
  await town.setFeature('reports', 'off');
  await page.goto('/settings');
  await button(page, /^My reports/).click();
  await button(page, /pothole/).click();
  await expect(heading(page, /^R-/)).toBeVisible();
  await expect(shown(page, 'Filled this morning.')).toBeVisible();
});
