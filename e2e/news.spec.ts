import { drawPicture } from '@belfry/dev/demo/pictures';
import { button, heading, shown, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('staff publish news; a resident shares it, and reads it again offline after a restart', async ({
  open,
  town,
}) => {
  await town.setFeature('news', 'on');
  const [page, staff] = await Promise.all([
    open('/news', { permissions: ['clipboard-read', 'clipboard-write'] }),
    open('/staff/news/new', { as: 'staff' }),
  ]);
  await expect(heading(page, 'No news yet')).toBeVisible();

  await textbox(staff, 'Title').fill('The path is open');
  await textbox(staff, 'Text').fill('Walk from the <b>mill</b> to Les Prés.');
  const choosing = staff.waitForEvent('filechooser');
  await button(staff, 'Choose a picture').click();
  const buffer = Buffer.from(await (await drawPicture(1)).arrayBuffer());
  await (await choosing).setFiles({ name: 'path.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(staff, 'Replace')).toBeVisible();
  await expect(button(staff, 'Save')).not.toHaveAttribute('aria-busy', 'true');
  await button(staff, 'Save').click();
  await expect(button(staff, /The path is open/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^News/).click();
  const card = button(page, /The path is open/);
  await expect(card.locator('img')).toHaveAttribute('src', /size=thumbnail/);
  await card.click();
  await button(page, 'Share').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  await page.route('**/api/**', (route) => route.abort());
  await page.goto(link);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(heading(page, 'The path is open')).toBeVisible();
  await expect(shown(page, 'Walk from the <b>mill</b> to Les Prés.')).toBeVisible();
});
