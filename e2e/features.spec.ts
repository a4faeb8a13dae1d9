import { featuresIn } from '@belfry/core/catalogue/catalogue';
import { getConfig } from '@belfry/core/config/api';
import { getDraft } from '@belfry/core/config/staffApi';
import { sendReport } from '@belfry/core/reports/api';
import { loadAxe, violationsOf } from './support/audit';
import { button, dialog, group, heading, radio, shown, textbox, toggle } from './support/controls';
import { storedBy } from './support/device';
import { choosePicture } from './support/files';
import { expect, test } from './support/fixtures';
import { publish, tilesOf } from './support/home';

const enabledIn = async (town) =>
  (await town.guest().call(getConfig)).features.filter(({ enabled }) => enabled).map(({ key }) => key);

async function review(page) {
  await button(page, 'Review and publish').click();
  return dialog(page);
}

async function publishFrom(sheet) {
  await button(sheet, 'Publish').click();
  await expect(sheet).toBeHidden();
}

test.describe('a new town', () => {
  test.use({ townOptions: { setUp: false } });

  test('sets itself up, and keeps its first draft when a colleague publishes first', async ({
    open,
    town,
  }) => {
    const page = await open('/staff', { as: 'staff' });
    const village = featuresIn('village').map(({ key }) => key);

    await test.step('the set-up', async () => {
      await textbox(page, 'Latitude').fill('-21,1');
      await button(page, 'Finish the set-up').click();
      await expect(shown(page, 'Fill this in.')).toBeVisible();
      await loadAxe(page);
      expect(await violationsOf(page, 'html')).toEqual([]);
      await textbox(page, 'Town name').fill('Cilaos');
      await textbox(page, 'Longitude').fill('55.47');
      await button(page, /^Time zone/).click();
      await page.getByRole('searchbox').fill('réunion');
      await radio(page, 'Indian/Reunion').click();
      await textbox(page, 'Months that personal data is kept').fill('12');
      await radio(page, /^Village/).click();
      await button(page, 'Finish the set-up').click();

      await expect(page.getByRole('searchbox', { name: 'Search features' })).toBeVisible();
      const details = {
        name: 'Cilaos',
        timeZone: 'Indian/Reunion',
        lat: -21.1,
        lng: 55.47,
        retentionMonths: 12,
      };
      expect(await town.guest().call(getConfig)).toMatchObject({ revision: 1, town: details });
      expect(await enabledIn(town)).toEqual(village);
    });

    await test.step('a colleague publishes first', async () => {
      await toggle(page, 'Markets').click();
      const sheet = await review(page);
      const noor = await town.signedIn('staff', 'noor@town.example');
      await page.route('**/api/v1/staff/features', async (route) => {
        if (route.request().method() === 'PATCH' && (await enabledIn(town)).includes('polls'))
          await publish(noor, [{ key: 'polls', state: 'off' }]);
        await route.continue();
      });
      await button(sheet, 'Publish').click();

      await expect(sheet).toContainText(
        /A colleague published first.*noor@town.example.*Polls: switched off.*Markets/,
      );
      expect(await enabledIn(town)).not.toContain('markets');
      await button(sheet, 'Keep my changes and review again').click();
      await publishFrom(sheet);
      expect(await enabledIn(town)).toEqual([...village.filter((key) => key !== 'polls'), 'markets']);
    });

    await test.step('a draft is discarded', async () => {
      await button(page, 'Settings of Officials').click();
      await textbox(page, 'Answer time').fill('5');
      await button(page, 'Discard').click();
      await button(dialog(page), 'Discard').click();
      await expect(textbox(page, 'Answer time')).toHaveValue('10');
      await expect(button(page, 'Review and publish')).toBeHidden();
    });

    await test.step('an empty feature leads to its editor', async () => {
      await button(page, 'Back').click();
      await button(page, /^Canteen menus: No content yet/).click();
      await expect(heading(page, 'Canteen menus')).toBeVisible();
    });
  });
});

test('a draft shows in the preview, survives a reload, is published as one revision and restored', async ({
  open,
  town,
}) => {
  await town
    .guest()
    .call(sendReport, { body: { kind: 'problem', category: 'road', text: 'A deep pothole.' } });
  const before = await town.guest().call(getConfig);
  const page = await open('/staff/features', { as: 'staff' });
  await toggle(page, 'Report').click();
  await page.getByRole('searchbox').fill('bin days');
  await toggle(page, 'Waste').click();
  await expect(group(page, 'Waste')).toContainText('On after publishing');
  await button(page, 'Settings of Waste').click();
  await textbox(page, 'Name in English').fill('Bins');
  await expect.poll(async () => (await tilesOf(page)).slice(-2)).toEqual(['Settings', 'Bins, New']);
  await button(page, 'Back').click();

  await button(page, 'Link tile').click();
  await textbox(page, 'Name in English').fill('Pool');
  await textbox(page, 'Name in French').fill('Piscine');
  await textbox(page, 'Address or phone number').fill('http://pool.example');
  await button(page, 'Add to the draft').click();
  await expect(shown(page, 'Enter an address that starts with https://')).toBeVisible();
  await textbox(page, 'Address or phone number').fill('https://pool.example/');
  await button(page, 'Add to the draft').click();
  await button(page, 'Order').click();
  await button(page, 'Move Events up').click();

  await button(page, 'Town').click();
  await choosePicture(page);
  await expect(page.getByRole('img', { name: 'Crest' })).toBeVisible();
  await textbox(page, 'Colour code').fill('#ffe066');
  await expect(shown(page, 'This colour is too pale to read')).toBeVisible();
  await expect.poll(async () => (await town.staff.call(getDraft)).draft.town?.colour).toBe('#FFE066');
  expect(await town.guest().call(getConfig)).toEqual(before);
  expect(await storedBy(page)).not.toMatch(/Bins|pool\.example/);

  await page.reload();
  const tiles = ['Events', 'News', 'Town info', 'Defibrillators', 'Family', 'Officials', 'Polls'];
  await expect.poll(() => tilesOf(page)).toEqual([...tiles, 'Bins, New', 'Pool, New', 'Settings']);
  const sheet = await review(page);
  await expect(sheet).toContainText(/Switched off.*Reports still open: 1/);
  await expect(sheet).toContainText(/Renamed “Bins”.*It has no content yet/);
  await publishFrom(sheet);
  await expect(page.locator('h1:focus')).toBeVisible();
  expect(await town.staff.call(getDraft)).toEqual({ draft: null });
  expect((await enabledIn(town)).join(' ')).toMatch(
    /^events news town-info defibrillators family officials polls waste link-\S+$/,
  );

  await button(page, 'Features').click();
  await button(page, 'History').click();
  await expect(group(page, `Revision ${before.revision + 1}`)).toContainText(
    /clerk@town.*Current.*Town: new crest, colour #FFE066/,
  );
  await button(group(page, `Revision ${before.revision}`), 'Restore').click();
  await button(dialog(page), 'Restore').click();
  await expect(shown(page, `Restored revision ${before.revision}`)).toBeVisible();
  await expect(heading(page, /^History$/)).toBeFocused();
  expect(await town.guest().call(getConfig)).toEqual({ ...before, revision: before.revision + 2 });
});

test('a schedule set in the town’s time starts and ends by itself in an open app', async ({ open, town }) => {
  const page = await open('/staff/features/parking', { as: 'staff', timezoneId: 'America/New_York' });
  await radio(page, /^On/).click();
  await page.getByLabel('From, date').fill('2131-06-01');
  await page.getByLabel('Until, date').fill('2131-05-01');
  await expect(shown(page, 'The end must come after the start.')).toBeVisible();
  await expect(button(await review(page), 'Publish')).toBeDisabled();
  await button(page, 'Close').click();
  await page.getByLabel('Until, date').fill('2131-06-02');
  expect(await tilesOf(page)).not.toContain('Parking, New');
  await button(page, /^Preview date/).click();
  await radio(page, '1 June 2131, 09:00').click();
  await expect.poll(() => tilesOf(page)).toContain('Parking, New');
  const sheet = await review(page);
  await expect(sheet).toContainText('Switched on from 1 June 2131, 09:00 until 2 June 2131, 09:00');
  await publishFrom(sheet);
  await expect(shown(page, 'Starts 1 Jun')).toBeVisible();

  await town.setTime('2131-06-01T06:50Z');
  const resident = await open('/parking', { now: '2131-06-01T06:50Z' });
  await expect(shown(resident, 'Opens on Friday 1 June at 09:00')).toBeVisible();
  await button(resident, 'Go to Home').click();
  await expect(button(resident, 'Polls')).toBeVisible();

  await town.setFeature('polls', 'off');
  await resident.clock.fastForward('00:59');
  await expect(button(resident, 'Polls')).toBeHidden();
  await expect(button(resident, /^Parking/)).toBeHidden();

  await resident.context().setOffline(true);
  await resident.clock.fastForward('10:00');
  await expect(button(resident, 'Parking, New')).toBeVisible();
  await resident.clock.fastForward('24:00:00');
  await expect(button(resident, /^Parking/)).toBeHidden();
});
