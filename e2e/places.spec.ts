import { manifestOf } from '@belfry/core/catalogue/catalogue';
import { staffPlaces } from '@belfry/core/places/staffApi';
import { button, checkbox, heading, radio, shown, textbox, toggle } from './support/controls';
import { API, cutOffApi } from './support/device';
import { expect, test } from './support/fixtures';
import { returnToForeground } from './support/home';

/** 10:00 on a Tuesday in the town, and still Monday on a phone in Honolulu. */
const NOW = '2030-01-08T09:00Z';
const AT_THE_TOWN_HALL = {
  geolocation: { latitude: 43.6085, longitude: 3.8797 },
  permissions: ['geolocation'],
};

const row = (page, name) => button(page, new RegExp(`^${name}`));

async function addHours(page, number, days, opens, closes) {
  await button(page, 'Add hours').click();
  const hours = page.getByRole('group', { name: `Hours ${number}` });
  for (const day of days) await checkbox(hours, day).click();
  await hours.getByLabel('Opens').fill(opens);
  await hours.getByLabel('Closes').fill(closes);
}

async function expectOnly(page, filter, name) {
  await expect(row(page, 'Another')).toBeVisible();
  await checkbox(page, filter).click();
  await expect(row(page, 'Another')).toHaveCount(0);
  await expect(row(page, name)).toBeVisible();
}

async function goHome(page) {
  while (new URL(page.url()).pathname !== '/') {
    const from = page.url();
    await button(page, 'Back').click();
    await expect(page).not.toHaveURL(from);
  }
}

/** For each feature: a place that is there already, what staff fill in for a new one, and what a resident then does. */
const stories = {
  facilities: {
    job: 'finds what is step-free, and warns of a closure even offline',
    another: { attributes: { kind: 'culture', stepFree: false } },
    name: 'Town pool',
    async fill(page) {
      await radio(page, 'Pool').click();
      await radio(page, 'Yes').click();
      await addHours(page, 1, ['Tue', 'Fri'], '09:00', '18:00');
      await button(page, 'Add a closure').click();
      await page.getByLabel('First day closed').fill('2030-01-07');
      await page.getByLabel('Last day closed').fill('2030-01-09');
      await textbox(page, 'Reason').fill('Draining');
    },
    async visit(page) {
      await expectOnly(page, 'Step-free', 'Town pool');
      await cutOffApi(page);
      await row(page, 'Town pool').click();
      await expect(shown(page, 'Closed from 7 January 2030 to 9 January 2030 · Draining')).toBeVisible();
      await expect(shown(page, 'Closed · opens Friday at 09:00')).toBeVisible();
      await page.unroute(API);
    },
  },
  shops: {
    job: "tells what is open by the town's clock, and does not call unknown hours closed",
    name: 'Au Bon Pain',
    async fill(page) {
      await button(page, /^Trade/).click();
      await radio(page, 'Bakery').click();
      await addHours(page, 1, ['Tue'], '09:30', '12:30');
      await addHours(page, 2, [], '16:00', '01:00');
    },
    async visit(page) {
      await expect(row(page, 'Au Bon Pain')).toContainText('Open until 12:30');
      await expect(row(page, 'Another')).not.toContainText('Closed');
      await expectOnly(page, 'Open now', 'Au Bon Pain');
      await row(page, 'Au Bon Pain').click();
      await expect(shown(page, '16:00–01:00')).toBeVisible();
      await expect(shown(page, 'Trade: Bakery')).toBeVisible();
    },
  },
  associations: {
    job: 'finds a club by audience under its theme, though it has no address',
    another: { attributes: { theme: 'sport', audience: ['children'] } },
    name: 'Belfry Choir',
    address: '',
    async fill(page) {
      await radio(page, 'Culture').click();
      await checkbox(page, 'Seniors').click();
      await textbox(page, 'E-mail').fill('choir@clubs.example');
    },
    async visit(page) {
      await expectOnly(page, 'Seniors', 'Belfry Choir');
      await expect(heading(page, 'Culture')).toBeVisible();
      await expect(button(page, 'Write: Belfry Choir')).toBeVisible();
    },
  },
  health: {
    job: 'finds who takes new patients, one tap from a call',
    another: { attributes: { speciality: 'doctor', newPatients: false } },
    name: 'Dr Rousseau',
    async fill(page) {
      await radio(page, 'Yes').click();
      await button(page, /^Speciality/).click();
      await radio(page, 'Family doctor').click();
      await textbox(page, 'Phone').fill('01 99 00 23 10');
    },
    async visit(page) {
      await page.getByLabel('A name or a speciality').fill('family doctor');
      await expect(row(page, 'Another')).toContainText('No new patients');
      await expectOnly(page, 'Takes new patients', 'Dr Rousseau');
      await expect(button(page, 'Call: Dr Rousseau')).toBeVisible();
    },
  },
  schools: {
    job: 'lists a school under its level, and leads to its menu once the town has menus',
    name: 'Pierre & Marie Curie',
    fill: (page) => radio(page, 'Primary').click(),
    async visit(page, town) {
      await expect(heading(page, 'Primary')).toBeVisible();
      await expect(button(page, /^Canteen menu/)).toHaveCount(0);
      await town.setFeature('canteen', 'on');
      await returnToForeground(page);
      await button(page, 'Canteen menu: Pierre & Marie Curie').click();
      await expect(page).toHaveURL(
        (url) => url.pathname === '/canteen' && url.searchParams.get('school') === 'Pierre & Marie Curie',
      );
    },
  },
  parking: {
    job: 'puts the nearest first with its figures, and finds charging bays',
    another: { lat: 43.62, lng: 3.8797, attributes: { chargingBays: 0 } },
    name: 'Station',
    async fill(page) {
      const figures = {
        Spaces: '320',
        'Charging bays': '12',
        'Height limit': '1,9',
        Latitude: '43.6094',
        Longitude: '3.8797',
      };
      for (const [field, value] of Object.entries(figures)) await textbox(page, field).fill(value);
      await toggle(page, 'Free').click();
    },
    async visit(page) {
      await expect(button(page, /rue Haute/)).toContainText([
        /Station.*100\sm.*Spaces: 320.*Height limit: 1.9\sm.*Free/,
        /Another.*1.3\skm/,
      ]);
      await button(page, 'Hide map').click();
      await expectOnly(page, 'Charging bays', 'Station');
    },
  },
  recycling: {
    job: 'narrows the map and the list to one material',
    another: { lat: 43.6075, lng: 3.877, attributes: { materials: ['paper'] } },
    name: 'Market square',
    async fill(page) {
      await checkbox(page, 'Glass').click();
      await checkbox(page, 'Paper').click();
      await textbox(page, 'Latitude').fill('43.609');
      await textbox(page, 'Longitude').fill('3.881');
    },
    async visit(page) {
      await expect(button(page, /rue Haute/)).toHaveCount(2);
      await checkbox(page, 'Glass').click();
      await expect(row(page, 'Another')).toHaveCount(0);
      await button(page.getByRole('group', { name: 'Map: Recycling' }), 'Market square').click();
      await expect(shown(page, 'Materials: Glass, Paper')).toBeVisible();
    },
  },
  markets: {
    job: 'gives the next market day, soonest first',
    another: { hours: [{ weekdays: [3], monthWeek: 1, opens: '08:00', closes: '13:00' }] },
    name: 'Saturday market',
    fill: (page) => addHours(page, 1, ['Sat'], '08:00', '13:00'),
    async visit(page) {
      await expect(page.getByRole('group', { name: 'Coming next' })).toContainText(/Saturday,? 12 January/);
      await expect(button(page, /rue Haute/)).toContainText([/12 January, 08:00–13:00/, /6 February/]);
    },
  },
};

// One town and two pages serve all eight, since loading the app costs more than any of the stories.
test('each places feature is switched on, filled in its editor and used by a resident', async ({
  open,
  town,
}) => {
  test.slow();
  for (const [feature, { another }] of Object.entries(stories)) {
    await town.setFeature(feature, 'on');
    await town.staff.call(staffPlaces.create, {
      params: { feature },
      body: { name: 'Another', address: '1 rue Haute', ...another },
    });
  }
  const desk = await open('/staff', { as: 'staff' });
  const phone = await open('/', { now: NOW, timezoneId: 'Pacific/Honolulu', ...AT_THE_TOWN_HALL });

  for (const [feature, { job, name, address = '2 rue Haute', fill, visit }] of Object.entries(stories)) {
    await test.step(`${feature}: ${job}`, async () => {
      const label = manifestOf(feature).name.en;
      await row(desk.getByRole('navigation'), label).click();
      await expect(heading(desk, label)).toBeVisible();
      await button(desk, 'Add').click();
      await textbox(desk, 'Name').fill(name);
      await textbox(desk, 'Address').fill(address);
      await fill(desk);
      await button(desk, 'Save').click();
      await expect(row(desk, name)).toBeVisible();

      await row(phone, label).click();
      await visit(phone, town);
      await goHome(phone);
    });
  }
});
