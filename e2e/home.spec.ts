import { button, heading } from './support/controls';
import { dragRow } from './support/drag';
import { expect, test } from './support/fixtures';
import { tilesOf } from './support/home';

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
  await page.setViewportSize({ width: 390, height: 520 });
  await button(page, 'Move Settings up').click();
  await dragRow(page, 'Settings', 'Defibrillators');
  const arranged = [
    ...['Family', 'News', 'Events', 'Town info', 'Report'],
    ...['Settings', 'Defibrillators', 'Officials', 'Polls'],
  ];
  await expect.poll(() => rowsOf(page)).toEqual(arranged);

  await page.goto('/');
  await expect.poll(() => tilesOf(page)).toEqual(arranged);
});
