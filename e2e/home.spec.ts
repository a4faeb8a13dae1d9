import { button, dialog, heading, shown, tab, textbox } from './support/controls';
import { API } from './support/device';
import { dragRow } from './support/drag';
import { expect, test } from './support/fixtures';
import { publish, returnToForeground, tilesOf } from './support/home';

const USUAL = [
  'News',
  'Events',
  'Town info',
  'Report',
  'Defibrillators',
  'Family',
  'Officials',
  'Polls',
  'Settings',
];

const rowsOf = (page) => page.getByRole('group').evaluateAll((rows) => rows.map((row) => row.ariaLabel));

test('1. Arrange home', async ({ open }) => {
  const page = await open('/');
  await button(page, 'Events').hover();
  await page.mouse.down();
  await expect(heading(page, 'Arrange home')).toBeVisible();
  await page.mouse.up();

  await dragRow(page, 'Family', 'News');
  await expect(page.getByRole('group').first()).toHaveAccessibleName('Family');

  // Rows land where they are dropped in a list that has scrolled, too.
  await page.setViewportSize({ width: 390, height: 440 });
  await page
    .getByRole('group', { name: 'Report' })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await dragRow(page, 'Report', 'Town info');
  await expect(page.getByRole('group').nth(3)).toHaveAccessibleName('Report');
  await button(page, 'Move Settings up').click();
  await dragRow(page, 'Settings', 'Defibrillators');
  const arranged = [
    ...['Family', 'News', 'Events', 'Report', 'Town info'],
    ...['Settings', 'Defibrillators', 'Officials', 'Polls'],
  ];
  await expect.poll(() => rowsOf(page)).toEqual(arranged);

  await page.goto('/');
  await expect.poll(() => tilesOf(page)).toEqual(arranged);

  // An arrow is disabled at the end of the list, and leaves the focus to its row.
  await button(page, 'Arrange').click();
  await button(page, 'Move News up').press('Enter');
  await expect(page.getByRole('group', { name: 'News' })).toBeFocused();
  await button(page, 'Move Officials down').press('Enter');
  await expect(page.getByRole('group', { name: 'Officials' })).toBeFocused();
});

test('a resident’s order and hidden tiles outlast new names, a new order and a new language', async ({
  open,
  town,
}) => {
  const page = await open('/');
  await expect.poll(() => tilesOf(page)).toEqual(USUAL);
  const off = ['town-info', 'reports', 'defibrillators', 'family'].map((key) => ({ key, state: 'off' }));
  await publish(town.staff, off, { order: ['polls', 'news'] });
  await returnToForeground(page);
  await expect.poll(() => tilesOf(page)).toEqual(['Polls', 'Events', 'Officials', 'News', 'Settings']);

  await button(page, 'Arrange').click();
  await button(page, 'Move News up').press('Enter');
  await expect(page.locator('[aria-live]', { hasText: 'News' })).toHaveText('News is now in position 3 of 5');
  await expect(button(page, 'Move News up')).toBeFocused();
  await page.getByRole('switch', { name: 'Show Events' }).click();
  await button(page, 'Back').click();
  const changes = [
    { key: 'news', names: { en: 'Gazette', fr: 'La Gazette' } },
    { key: 'numbers', state: 'on' },
    { key: 'link-pool', names: { en: 'Pool', fr: 'Piscine' }, url: 'https://pool.example/' },
  ];
  await publish(town.staff, changes, { order: ['numbers', 'officials', 'events', 'news', 'polls'] });
  await returnToForeground(page);
  await expect
    .poll(() => tilesOf(page))
    .toEqual(['Polls', 'Gazette', 'Officials', 'Settings', 'Useful numbers, New', 'Pool, New']);
  await page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await page.getByRole('link', { name: 'Pool' }).click();
  expect(await page.evaluate(() => window.opened)).toBe('https://pool.example/');
  await button(page, 'Useful numbers, New').click();
  await button(page, 'Back').click();

  await tab(page, 'Services').click();
  await page.getByRole('searchbox').fill('CALENDAR');
  await expect(button(page, /^Events.*Hidden from Home/)).toBeVisible();
  await expect(button(page, /^Polls/)).toHaveCount(0);
  await tab(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await tab(page, 'Accueil').click();
  await expect
    .poll(() => tilesOf(page))
    .toEqual(['Sondages', 'La Gazette', 'Élus', 'Réglages', 'Numéros utiles', 'Piscine']);

  await button(page, 'Organiser').click();
  await button(page, 'Réinitialiser').click();
  await button(dialog(page), 'Réinitialiser').click();
  await button(page, 'Retour').click();
  await expect
    .poll(() => tilesOf(page))
    .toEqual(['Numéros utiles', 'Élus', 'Agenda', 'La Gazette', 'Sondages', 'Piscine', 'Réglages']);
});

test('a first start needs the network once; then Home opens without it, and a bad answer changes nothing', async ({
  open,
}) => {
  const page = await open('/healthz');
  const answerWith = (handler) => page.route('**/api/v1/config*', handler);
  await answerWith((route) => route.abort());
  await page.goto('/');
  await expect(heading(page, 'Connect once to get started')).toBeVisible();
  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Retry').click()]);
  await answerWith((route) => route.continue());
  await returnToForeground(page);
  await expect.poll(() => tilesOf(page)).toEqual(USUAL);

  const good = await (await page.request.get('/api/v1/config')).json();
  const [news, events, ...others] = good.features;
  const fromNewerServer = [
    { ...news, key: 'drones' },
    { ...news, state: 'archived' },
    { ...events, names: { en: 'Diary', fr: 'Agenda' } },
  ];
  const withDiary = USUAL.map((name) => name.replace('Events', 'Diary'));
  for (const answer of [
    { json: { ...good, features: [...fromNewerServer, ...others] } },
    { json: { ...good, features: [] } },
    { body: '<h1>Sign in to the Wi-Fi</h1>' },
  ]) {
    await answerWith((route) => route.fulfill(answer));
    await expect(() =>
      Promise.all([page.waitForResponse('**/config*', { timeout: 1000 }), returnToForeground(page)]),
    ).toPass();
    await expect.poll(() => tilesOf(page)).toEqual(withDiary);
  }

  await page.route(API, () => undefined);
  await page.reload();
  await expect.poll(() => tilesOf(page)).toEqual(withDiary);
});

test('a pause keeps what someone is typing, and a closed feature says why', async ({ open, town }) => {
  const page = await open('/');
  await button(page, 'Report').click();
  await textbox(page, 'Description').fill('The lamp outside the sch');
  await publish(town.staff, [{ key: 'reports', state: 'paused', pauseReason: 'The team is away.' }]);
  await returnToForeground(page);
  await expect(shown(page, 'What you typed is still here. The team is away.')).toBeVisible();
  await page.keyboard.type('ool');
  await expect(textbox(page, 'Description')).toHaveValue('The lamp outside the school');

  await button(page, 'Back').click();
  const pause = {
    pauseReason: 'Election period.',
    pauseLink: '01 99 00 12 34',
    endsAt: '2131-06-01T07:00:00Z',
  };
  await publish(town.staff, [{ key: 'news', state: 'paused', ...pause }]);
  await button(page, /^News/).click();
  await expect(shown(page, 'Back on Friday 1 June at 09:00')).toBeVisible();
  await expect(shown(page, 'Election period.')).toBeVisible();
  await expect(button(page, 'Call 01 99 00 12 34')).toBeVisible();

  const json = await (await page.request.get('/api/v1/config')).json();
  json.features[0].sinceAppVersion = '99.0.0';
  await page.route('**/api/v1/config*', (route) => route.fulfill({ json }));
  await returnToForeground(page);
  await expect(heading(page, 'Update the app to use this service')).toBeVisible();
});
