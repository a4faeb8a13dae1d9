import { listDefibrillators } from '@belfry/core/defibrillators/api';
import { staffDefibrillators } from '@belfry/core/defibrillators/staffApi';
import { button, shown, textbox } from './support/controls';
import { cutOffApi, storedBy } from './support/device';
import { expect, test } from './support/fixtures';

const sites = [
  { name: 'Library', lat: 43.6151, lng: 3.8811 },
  { name: 'Station', lat: 43.6121, lng: 3.8811 },
  { name: 'Arena', lat: 43.6131, lng: 3.8811 },
];
const addSites = (town) =>
  Promise.all(sites.map((body) => town.staff.call(staffDefibrillators.create, { body })));

/** Pins have these names too, but no text. */
const rows = (page) => page.getByRole('button').filter({ hasText: /Library|Station|Arena/ });
const map = (page) => page.getByRole('group', { name: 'Map of the defibrillators' });

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [Math.round(x + width / 2), Math.round(y + height / 2)];
}

test('4. Nearest defibrillators', async ({ open, town }) => {
  await addSites(town);
  const page = await open('/', {
    permissions: ['geolocation'],
    geolocation: { latitude: 43.6111, longitude: 3.8811 },
  });
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await button(page, 'Defibrillators').click();
  await expect(rows(page)).toHaveText([/Station111\sm/, /Arena222\sm/, /Library445\sm/]);
  await expect(button(page, /call\s112/)).toBeInViewport();
  expect(sent.join()).not.toContain('43.61');

  await button(map(page), '2 close together').click();
  await expect(button(map(page), 'Station, Working')).toBeVisible();

  // After a restart, with the server out of reach and a GPS that never answers.
  await expect.poll(() => storedBy(page)).toContain('Library');
  await cutOffApi(page);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => undefined));
  await page.clock.setSystemTime(Date.now() + 3.5 * 3_600_000);
  await page.reload();
  await expect(rows(page)).toHaveText([/Arena/, /Library/, /Station/]);
  await expect(shown(page, 'This list was saved 3 h ago')).toBeVisible();
});

test('5. Location refused', async ({ open, town }) => {
  await addSites(town);
  const page = await open('/defibrillators', { permissions: [] });
  await expect(shown(page, 'Location is off. To use it, allow location')).toBeVisible();
  const townHall = map(page).getByRole('img', { name: 'Town hall' });
  await expect(townHall).toBeVisible();
  expect(await middleOf(townHall)).toEqual(await middleOf(map(page)));
  await expect(rows(page)).toHaveText([/Arena/, /Library/, /Station/]);
});

test('6. Faulty defibrillator', async ({ open, town }) => {
  const staff = await open('/staff/defibrillators/new', { as: 'staff' });
  await textbox(staff, 'Name').fill('Library');
  await textbox(staff, 'Where exactly').fill('Behind the loans desk');
  await textbox(staff, 'Latitude').fill('43,6105');
  await textbox(staff, 'Longitude').fill('3.8768');
  await button(staff, 'Save').click();
  await expect(rows(staff)).toContainText('Working');

  const page = await open('/defibrillators');
  await button(map(page), 'Library, Working').click();
  await expect(shown(page, 'Behind the loans desk')).toBeVisible();
  await button(page, 'Report faulty').click();
  await page.getByRole('radio', { name: 'Battery' }).click();
  await textbox(page, 'Comment').fill('It beeps every minute');
  await button(page, 'Send').click();
  await expect(shown(page, 'Under check')).toBeVisible();
  expect((await town.guest().call(listDefibrillators)).items).toMatchObject([
    { status: 'under_check', lat: 43.6105 },
  ]);

  await rows(staff).click();
  await expect(staff.getByRole('group', { name: 'Status' })).toContainText('BatteryIt beeps every minute');
  await button(staff, 'Mark as out of order').click();
  await expect(rows(staff)).toContainText('Out of order');

  await button(page, 'Back').click();
  await rows(page).click();
  await expect(shown(page, 'This defibrillator is out of order')).toBeVisible();
  await button(page, 'Report faulty').click();
  await page.getByRole('radio', { name: 'Missing' }).click();
  await button(page, 'Send').click();
  await expect(shown(page, 'already reported this defibrillator in the last 24 hours')).toBeVisible();
});
