import { staffEvents } from '@belfry/core/events/staffApi';
import { button, heading, save, shown, textbox } from './support/controls';
import { expectAt } from './support/device';
import { expect, test } from './support/fixtures';
import { notification, tapNotification } from './support/notifications';

// The town's clocks go forward in the night before Sunday 31 March.
const NOW = '2030-03-27T12:00:00+01:00';
const ABROAD = { now: NOW, timezoneId: 'Pacific/Auckland' };

const remindMe = (page) => page.getByRole('switch', { name: /Remind me/ });

test('staff add an event; a phone abroad shows it on each of its days, on the town’s clocks', async ({
  open,
  town,
}) => {
  await town.setTime(NOW);
  const tonight = { startsAt: '2030-03-27T20:00:00+01:00', endsAt: '2030-03-27T22:00:00+01:00' };
  await town.staff.call(staffEvents.create, { body: { title: 'Night run', category: 'Sport', ...tonight } });
  const staff = await open('/staff/events/new', { as: 'staff' });
  await textbox(staff, 'Title').fill('Book fair');
  await staff.getByLabel('Start, date').fill('2030-03-30');
  await staff.getByLabel('Start, time').fill('15:00');
  await staff.getByLabel('End, date').fill('2030-03-31');
  await textbox(staff, 'Place').fill('Covered market');
  await textbox(staff, 'Category').fill('Culture');
  await save(staff, /Book fair/);

  const page = await open('/events', ABROAD);
  await expect(heading(page, /day \d+ March/)).toHaveText([
    'Today, Wednesday 27 March',
    'Saturday 30 March',
    'Sunday 31 March',
  ]);
  await expect(button(page, /Book fair/)).toContainText(['From 15:00', 'Until 18:00']);
  await page.getByRole('radio', { name: 'Sport' }).click();
  await expect(button(page, /Book fair/)).toHaveCount(0);

  await button(page, /Night run 20:00 – 22:00/).click();
  await expect(remindMe(page)).toBeDisabled();
  await expect(shown(page, 'It starts in less than 24 hours')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Next month').click();
  await expect(heading(page, 'No events this month')).toBeVisible();
});

test('a reminder fires 24 hours before the start, moves with its event, and goes when that is deleted', async ({
  open,
  town,
}) => {
  await town.setTime(NOW);
  const times = { startsAt: '2030-03-31T10:00:00+02:00', endsAt: '2030-03-31T20:00:00+02:00' };
  const [concert, picnic] = await Promise.all(
    ['Concert', 'Picnic'].map((title) =>
      town.staff.call(staffEvents.create, { body: { title, place: 'Park', ...times } }),
    ),
  );
  const page = await open('/events', ABROAD);
  for (const title of [/Concert/, /Picnic/]) {
    await button(page, title).click();
    await expect(remindMe(page)).toContainText('Saturday 30 March, 09:00');
    await remindMe(page).click();
    await expect(shown(page, 'only while this page is open')).toBeVisible();
    await button(page, 'Back').click();
  }

  const body = { ...concert, startsAt: '2030-03-31T18:00:00+02:00' };
  await town.staff.call(staffEvents.update, { params: concert, body });
  await town.staff.call(staffEvents.remove, { params: picnic });
  await expect(async () => {
    await page.clock.fastForward('01:00');
    expect(await page.evaluate(() => localStorage['belfry.reminders'])).not.toContain('Picnic');
  }).toPass();

  await expectAt('2030-03-30T16:55:00+01:00', heading(page, /day \d+ March/), 'Sunday 31 March');
  await expect(notification(page)).toHaveCount(0);
  await expectAt('2030-03-30T16:59:01+01:00', notification(page), /Concert.*Sunday 31 March, 18:00 · Park/);
  await tapNotification(page);
  await expect(heading(page, 'Concert')).toBeVisible();
});
