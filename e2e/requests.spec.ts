import { addDays, dayOf } from '@belfry/core/time/days';
import { button, save, shown, tab, textbox } from './support/controls';
import { API, cutOffApi } from './support/device';
import { expect, test } from './support/fixtures';

const EMAIL = 'camille@home.example';
const nextMonth = addDays(dayOf(new Date(), 'Europe/Paris'), 30);

async function addOffer(desk, fields) {
  for (const [label, value] of Object.entries(fields)) await textbox(desk, label).fill(value);
  await save(desk, fields.Name);
}

async function pick(page, label, time) {
  await page.getByLabel(`${label}, date`).fill(nextMonth);
  await page.getByLabel(`${label}, time`).fill(time);
}

async function send(page) {
  await textbox(page, 'Your name').fill('Camille Roy');
  await textbox(page, 'Your e-mail').fill(EMAIL);
  await button(page, 'Send the request').click();
}

async function openAtDesk(page, desk) {
  await expect(shown(page, 'Your request has been sent')).toBeVisible();
  await tab(desk, 'Requests').click();
  await button(desk, /Camille Roy/).click();
}

test('appointments: staff fix one of the times that a resident offers, who can cancel with the feature off', async ({
  open,
  town,
}) => {
  await town.setFeature('appointments', 'on');
  const desk = await open('/staff/appointments/offers/new', { as: 'staff' });
  await addOffer(desk, { Name: 'Passport', 'What to bring': 'A recent photo' });

  const page = await open('/appointments', { timezoneId: 'America/Montreal' });
  await button(page, 'Passport').click();
  await pick(page, 'Preferred time', '09:30');
  await button(page, 'Add another time that suits you').click();
  await pick(page, 'Choice 2', '15:00');
  await send(page);

  await openAtDesk(page, desk);
  await desk.getByRole('radio', { name: /15:00/ }).click();
  await button(desk, 'Accept and tell the resident').click();
  await expect(shown(desk, /^Accepted$/)).toBeVisible();
  expect((await town.mailsTo(EMAIL))[0].text).toMatch(/15:00.*A recent photo/s);

  await town.setFeature('appointments', 'off');
  await page.goto('/settings');
  await button(page, /My requests/).click();
  const accepted = button(page, /Passport.*15:00.*Accepted/);
  await expect(accepted).toBeVisible();
  await cutOffApi(page);
  await accepted.click();
  await expect(shown(page, 'A recent photo')).toBeVisible();
  await expect(shown(page, /^Accepted$/)).toBeVisible();
  await page.unroute(API);
  await button(page, 'Cancel this request').click();
  await button(page, 'Yes, give it up').click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
});

test('rooms: a request within the hall’s capacity is accepted, and its time then shows as taken', async ({
  open,
  town,
}) => {
  await town.setFeature('rooms', 'on');
  const desk = await open('/staff/rooms/offers/new', { as: 'staff' });
  await addOffer(desk, { Name: 'Village hall', Capacity: '80' });

  const page = await open('/rooms');
  await button(page, /Village hall.*Up to 80 people/).click();
  await pick(page, 'From', '14:00');
  await page.getByLabel('Until, time').fill('19:30');
  await textbox(page, 'Number of people').fill('120');
  await send(page);
  await expect(shown(page, 'There is room for at most 80.')).toBeVisible();
  await textbox(page, 'Number of people').fill('60');
  await button(page, 'Send the request').click();

  await openAtDesk(page, desk);
  await button(desk, 'Accept and tell the resident').click();
  await expect(shown(desk, /^Accepted$/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Village hall/).click();
  await expect(textbox(page, 'Your name')).toBeEmpty();
  await expect(shown(page, '14:00 – 19:30')).toBeVisible();
});
