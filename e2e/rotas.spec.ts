import { staffRotas, staffZones } from '@belfry/core/rotas/staffApi';
import { button, checkbox, group, heading, radio, save, shown, tab, textbox } from './support/controls';
import { cutOffApi, expectAt } from './support/device';
import { expect, test } from './support/fixtures';
import { notification } from './support/notifications';

const FAR_AWAY = { timezoneId: 'Pacific/Auckland' };

test('waste: a resident picks their zone once, sees the next dates and, even offline, is reminded the evening before', async ({
  open,
  town,
}) => {
  const mondayAfternoon = '2030-01-07T16:00Z';
  const params = { feature: 'waste' };
  await town.setTime(mondayAfternoon);
  await town.setFeature('waste', 'on');
  const { id: zoneId } = await town.staff.call(staffZones.create, { params, body: { name: 'Riverside' } });
  await town.staff.call(staffRotas.create, {
    params,
    body: { name: 'Green bin', zoneId, repeats: 'weekly', weekdays: [2] },
  });

  const desk = await open('/staff/waste/zones/new', { as: 'staff' });
  await textbox(desk, 'Name').fill('Old Town');
  await textbox(desk, 'Streets').fill('Rue Haute\nRue des Écoles');
  await save(desk, /^Old Town/);
  await tab(desk, 'Collections').click();
  await button(desk, 'Add').click();
  await textbox(desk, 'Bin').fill('Yellow bin');
  await radio(desk, 'Old Town').click();
  await radio(desk, 'Every 2 weeks or more').click();
  await checkbox(desk, 'Tue').click();
  await desk.getByLabel('First day').fill('2029-12-25');
  await save(desk, /^Yellow bin/);
  await tab(desk, 'Moved days').click();
  await button(desk, 'Add').click();
  await desk.getByLabel('Usual day').fill('2030-01-22');
  await desk.getByLabel('Moved to').fill('2030-01-23');
  await save(desk, /^22 January 2030/);

  const phone = await open('/', { now: mondayAfternoon, ...FAR_AWAY });
  await button(phone, /Choose your zone/).click();
  await phone.getByLabel('Your street or your zone').fill('ecoles');
  await expect(button(phone, /^Riverside/)).toHaveCount(0);
  await button(phone, /^Old Town/).click();
  await expect(group(phone, 'Yellow bin')).toContainText(
    /Tue 8 Jan.*Wed 23 Jan.*Tue 5 Feb.*22 January is moved/,
  );
  await expect(group(phone, 'Green bin')).toHaveCount(0);
  await phone.getByRole('switch', { name: 'Remind me the evening before' }).click();

  await button(phone, 'Back').click();
  await expect(button(phone, /Next collection/)).toContainText(/Tomorrow.*Yellow bin/);
  await cutOffApi(phone);
  await button(phone, /Next collection/).click();
  await expect(group(phone, 'Yellow bin')).toContainText('Tue 8 Jan');
  await expectAt('2030-01-07T19:00+01:00', notification(phone), 'Tomorrow: Yellow bin');
});

test("duty-pharmacy: after midnight it is still last evening's pharmacy, and then the next one's turn", async ({
  open,
  town,
}) => {
  const sundayAtThree = '2030-01-13T02:00Z';
  await town.setTime(sundayAtThree);
  await town.setFeature('duty-pharmacy', 'on');
  await town.staff.call(staffRotas.create, {
    params: { feature: 'duty-pharmacy' },
    body: {
      name: 'Pharmacie de la Gare',
      repeats: 'weekly',
      weekdays: [7],
      startTime: '08:00',
      endTime: '20:00',
    },
  });

  const desk = await open('/staff/duty-pharmacy/rotas/new', { as: 'staff' });
  await textbox(desk, 'Pharmacy').fill('Pharmacie du Beffroi');
  await textbox(desk, 'Phone').fill('01 99 00 31 10');
  await radio(desk, 'On given dates').click();
  await desk.getByLabel('Date to add').fill('2030-01-12');
  await button(desk, 'Add this date').click();
  await save(desk, /^Pharmacie du Beffroi/);

  const phone = await open('/duty-pharmacy', { now: sundayAtThree, ...FAR_AWAY });
  await expect(group(phone, 'On duty now')).toContainText(/Pharmacie du Beffroi.*Until today at 08:00/);
  await expect(button(phone, 'Call')).toBeVisible();
  await expect(heading(phone, 'Today')).toBeVisible();
  await expect(shown(phone, 'From 08:00 to 20:00')).toBeVisible();
  await expectAt('2030-01-13T08:00+01:00', group(phone, 'On duty now'), /de la Gare.*Until today at 20:00/);
});
