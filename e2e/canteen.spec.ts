import { staffMenus } from '@belfry/core/canteen/staffApi';
import { button, save, shown, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

const MONDAY_MORNING = '2031-03-03T08:00:00Z';

test("canteen: the chosen school is remembered, and Home shows today's menu", async ({ town, open }) => {
  await town.setTime(MONDAY_MORNING);
  await town.setFeature('canteen', 'on');
  await town.staff.call(staffMenus.create, {
    body: { day: '2031-03-04', school: 'Les Tilleuls', dishes: [{ name: 'Leek pie' }] },
  });

  const staff = await open('/staff/canteen/new', { as: 'staff' });
  await staff.getByLabel('Day', { exact: true }).fill('2031-03-03');
  await textbox(staff, 'School').fill('Jean Moulin');
  await button(staff, 'Save').click();
  await expect(shown(staff, 'Give at least one dish.')).toBeVisible();
  await textbox(staff, 'Main course').fill('Hake with lemon');
  await button(staff, 'Allergens: Main course').click();
  await staff.getByRole('checkbox', { name: 'Fish' }).click();
  await button(staff, 'Done').click();
  await save(staff, /Hake with lemon/);

  const resident = await open('/canteen?school=École des Tilleuls', { now: MONDAY_MORNING });
  await expect(shown(resident, 'Leek pie')).toBeVisible();
  await resident.getByRole('radio', { name: 'Jean Moulin' }).click();
  await expect(shown(resident, 'Today')).toBeVisible();
  await expect(shown(resident, 'Allergens: fish')).toBeVisible();

  await resident.goto('/');
  await expect(shown(resident, 'Today’s menu')).toBeVisible();
  await shown(resident, 'Hake with lemon').click();
  await expect(resident.getByRole('radio', { name: 'Jean Moulin' })).toBeChecked();
});
