import { staffNews } from '@belfry/core/news/staffApi';
import { button, heading, save, shown, textbox } from './support/controls';
import { API, cutOffApi } from './support/device';
import { choosePicture } from './support/files';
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
  await choosePicture(staff);
  await expect(button(staff, 'Replace')).toBeVisible();
  await expect(button(staff, 'Save')).not.toHaveAttribute('aria-busy', 'true');
  await save(staff, /The path is open/);

  await button(page, 'Back').click();
  await button(page, /^News/).click();
  const card = button(page, /The path is open/);
  await expect(card.locator('img')).toHaveAttribute('src', /size=thumbnail/);
  await card.click();
  await button(page, 'Share').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await staff.goto(link.slice(0, -4));
  await expect(heading(staff, 'This could not be found')).toBeVisible();

  await cutOffApi(page);
  await page.goto(link);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(heading(page, 'The path is open')).toBeVisible();
  await expect(shown(page, 'Walk from the <b>mill</b> to Les Prés.')).toBeVisible();
});

test('a server error or 15 seconds of silence shows Retry, and never takes away what is being read', async ({
  open,
  town,
}) => {
  await town.staff.call(staffNews.create, { body: { title: 'The path is open', body: 'Walk to the mill.' } });
  const page = await open('/');
  const answerWith = (handler) => page.route(/api\/v1\/news/, handler);
  await answerWith((route) => route.fulfill({ status: 500 }));
  await button(page, /^News/).click();
  await expect(shown(page, 'Something went wrong on our side. Please try again.')).toBeVisible();
  await answerWith((route) => route.continue());
  await button(page, 'Retry').click();
  await expect(button(page, /The path is open/)).toBeVisible();

  await answerWith((route) => route.fulfill({ status: 500 }));
  await button(page, /The path is open/).click();
  await expect(shown(page, 'This could not be refreshed')).toBeVisible();
  await expect(heading(page, 'The path is open')).toBeVisible();

  // A request's time limit does not follow the page's clock, so it is shortened instead.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (this.timeout === 15_000) this.timeout = 100;
      send.call(this, body);
    };
  });
  await page.route(API, () => undefined);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, /^Polls/).click();
  await expect(shown(page, 'The town hall is slow to answer. Please try again.')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
});
