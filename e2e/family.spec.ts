import { staffInvoices } from '@belfry/core/family/staffApi';
import { testLogins } from '@belfry/dev/logins';
import { testCards } from '@belfry/dev/payments/testCards';
import { button, dialog, heading, save, shown, tab, textbox } from './support/controls';
import { storedBy } from './support/device';
import { expect, test } from './support/fixtures';
import { signInByMail } from './support/signIn';

const PAY = 'Pay €12.50';

const bill = (town) =>
  town.staff.call(staffInvoices.create, {
    body: { parentEmail: testLogins.parent, period: 'May 2026', amountCents: 1250 },
  });

async function giveCard(page, number) {
  await textbox(page, 'Card number').fill(number);
  await button(dialog(page), PAY).click();
  await expect(dialog(page)).toBeHidden();
}

test('8. Successful payment', async ({ open, town }) => {
  const desk = await open('/staff/family/new', { as: 'staff' });
  await textbox(desk, 'Parent’s e-mail address').fill(testLogins.parent);
  await textbox(desk, 'Amount').fill('12,50');
  await textbox(desk, 'Period').fill('May 2026');
  await save(desk, /€12\.50.*Unpaid/);

  const page = await open('/family/invoices', { as: 'parent' });
  await button(page, /€12\.50.*Unpaid/).click();
  await button(page, PAY).evaluate((pay) => [pay.click(), pay.click()]);
  await giveCard(page, testCards.succeeding);
  await expect(heading(page, 'Receipt')).toBeVisible();
  expect(await town.db.rows('select state from payment_attempts')).toEqual([{ state: 'succeeded' }]);

  await page.addInitScript(() => (window.print = () => (window.top.printed = document.body.innerText)));
  await button(page, 'Print or save as PDF').click();
  await expect.poll(() => page.evaluate(() => window.printed)).toMatch(/Valmont-sur-Aure.*€12\.50.*By card/s);

  await button(page, 'Back').click();
  await expect(button(page, /€12\.50.*Paid on \d+ \w+ \d{4} Paid$/)).toBeVisible();
});

test('9. Declined payment', async ({ open, town }) => {
  const page = await open(`/invoices/${(await bill(town)).id}`, { as: 'parent' });
  await button(page, PAY).click();
  await button(dialog(page), 'Close').click();
  await expect
    .poll(() => town.db.rows('select state from payment_attempts'))
    .toEqual([{ state: 'cancelled' }]);

  await expect(button(page, PAY)).toHaveAttribute('aria-busy', 'false');
  await button(page, PAY).click();
  await giveCard(page, testCards.declining);
  await expect(shown(page, /^Failed$/)).toBeVisible();
  await expect(shown(page, 'The card has insufficient funds.')).toBeVisible();

  await button(page, PAY).click();
  await expect(dialog(page)).toBeVisible();
  await town.setFeature('family', 'off');
  await giveCard(page, testCards.succeeding);
  await page.goto('/settings');
  await button(page, /My invoices/).click();
  await expect(button(page, /€12\.50.*Paid$/)).toBeVisible();
});

test('the family space asks to sign in, keeps its tab when the session ends, and is cleared by signing out', async ({
  open,
  town,
}) => {
  await bill(town);
  const desk = await open('/staff/family/children/new', { as: 'staff' });
  await textbox(desk, 'First name').fill('Léa');
  await textbox(desk, 'Parent’s e-mail address').fill(testLogins.parent);
  await save(desk, /Léa/);
  await tab(desk, 'Bookings').click();
  await button(desk, 'Add').click();
  await desk.getByRole('radio', { name: 'Léa' }).click();
  await desk.getByLabel('Date', { exact: true }).fill('2090-03-06');
  await save(desk, /Léa.*Canteen/);
  await tab(desk, 'Invoices').click();
  await button(desk, /€12\.50/).click();
  await button(desk, 'Record a counter payment').click();
  await button(desk, 'Record').click();
  await expect(shown(desk, 'Paid to the town hall on')).toBeVisible();

  const page = await open('/family');
  await signInByMail(page, town, testLogins.parent);
  await expect(shown(page, 'Léa')).toBeVisible();
  await tab(page, 'Invoices').click();
  await expect(button(page, /May 2026.*Paid$/)).toBeVisible();

  await town.db.run('delete from sessions');
  await tab(page, 'Bookings').click();
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await signInByMail(page, town, testLogins.parent);
  await expect(heading(page, 'Monday 6 March')).toBeVisible();
  await expect(page).toHaveURL('/family/bookings');

  const onDisk = () => storedBy(page);
  await expect.poll(onDisk).toContain('Léa');
  await tab(page, 'Children').click();
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(onDisk).not.toMatch(/Léa|May 2026|parent@home/);
});
