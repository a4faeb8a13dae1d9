import { staffEvents } from '@belfry/core/events/staffApi';
import { button, heading, shown, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { expectNotified, notification, tapNotification } from './support/notifications';

// The town's clocks go forward in the night before Sunday 31 March.
const NOW = '2030-03-27T12:00:00+01:00';

const remindMe = (page) => page.getByRole('switch', { name: /Remind me/ });

/** Sets the phone's clock, then lets its timers of the next minute fire. */
async function moveClock(page, time) {
  await page.clock.setSystemTime(time);
  await page.clock.fastForward('01:00');
}

async function phoneAbroad(open, town) {
  await town.setFeature('events', 'on');
  const page = await open('/healthz', { timezoneId: 'Pacific/Auckland' });
  await page.clock.install({ time: NOW });
  await page.goto('/events');
  return page;
}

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
  await button(staff, 'Save').click();
  await expect(button(staff, /Book fair/)).toBeVisible();

  const page = await phoneAbroad(open, town);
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
  const page = await phoneAbroad(open, town);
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

  await moveClock(page, '2030-03-30T16:55:00+01:00');
  await expect(heading(page, 'Sunday 31 March')).toBeVisible();
  await expect(notification(page)).toHaveCount(0);
  await moveClock(page, '2030-03-30T16:59:01+01:00');
  await expectNotified(page, /Concert.*Sunday 31 March, 18:00 · Park/);
  await tapNotification(page);
  await expect(heading(page, 'Concert')).toBeVisible();
});
