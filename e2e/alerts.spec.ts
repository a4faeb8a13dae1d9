import { getAlertReach } from '@belfry/core/alerts/staffApi';
import { button, dialog, heading, shown, tab, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { expectNotified, notification, tapNotification } from './support/notifications';

test('10. Alert by topic', async ({ open, town }) => {
  const [subscribed, unsubscribed, staff] = await Promise.all([
    open('/updates'),
    open('/settings'),
    open('/staff/alerts', { as: 'staff' }),
  ]);
  await expect(heading(subscribed, 'No updates yet')).toBeVisible();
  const topics = unsubscribed.getByRole('group', { name: 'Alerts' });
  await expect(topics.getByRole('switch', { checked: true })).toHaveCount(3);
  await topics.getByRole('switch', { name: 'Weather' }).click();
  await expect
    .poll(async () => (await town.staff.call(getAlertReach)).devices)
    .toEqual({ weather: 2, roadworks: 3, events: 3 });

  await staff.getByRole('radio', { name: 'Weather' }).click();
  await textbox(staff, 'Title').fill('Strong winds from 4 pm');
  await textbox(staff, 'Message').fill('Parks close early this evening.');
  await button(staff, 'Send alert').click();
  await expect(dialog(staff)).toContainText('pushed to 2 devices');
  expect(town.push.sent).toEqual([]);
  await button(staff, 'Send now').click();

  await expectNotified(subscribed, 'Strong winds from 4 pm');
  await expect(button(subscribed, /Strong winds.*Weather alert/)).toBeVisible();
  await tapNotification(subscribed);
  await expect(heading(subscribed, 'Strong winds from 4 pm')).toBeVisible();

  expect(town.push.sent.flatMap(({ tokens }) => tokens)).toHaveLength(2);
  await tab(unsubscribed, 'Updates').click();
  await expect(heading(unsubscribed, 'No updates yet')).toBeVisible();
  await tab(unsubscribed, 'Home').click();
  await expect(button(unsubscribed, /Weather alert.*Strong winds/)).toBeVisible();
  await expect(notification(unsubscribed)).toHaveCount(0);

  await button(staff, 'Withdraw').click();
  await button(dialog(staff), 'Withdraw').click();
  await expect(shown(staff, 'Withdrawn')).toBeVisible();
  await button(unsubscribed, /Strong winds/).click();
  await expect(shown(unsubscribed, 'The town hall has withdrawn this alert.')).toBeVisible();
});
