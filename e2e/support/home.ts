import { listFeatures, publishFeatures } from '@belfry/core/config/staffApi';

/** What a screen reader calls each tile of Home, in order. */
export const tilesOf = (page) =>
  page
    .getByRole('list', { name: /Your services|Vos services/, includeHidden: true })
    .filter({ visible: true })
    .locator('[aria-label]')
    .evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));

export const returnToForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

export async function publish(staff, changes, rest) {
  const { revision } = await staff.call(listFeatures);
  await staff.call(publishFeatures, { body: { revision, changes, ...rest } });
}
