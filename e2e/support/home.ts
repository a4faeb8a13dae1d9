/** What a screen reader calls each tile of Home, in order. */
export const tilesOf = (page) =>
  page
    .getByRole('list', { name: /Your services|Vos services/, includeHidden: true })
    .filter({ visible: true })
    .locator('[aria-label]')
    .evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));

export const returnToForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
