import { group } from './controls';

/** Drags one row of a DragList by its handle, to where another row is. */
export async function dragRow(page, name, onto) {
  const boxOf = (row) => group(page, row).boundingBox();
  await group(page, name).hover({ position: { x: 22, y: 28 } });
  const [from, to] = [await boxOf(name), await boxOf(onto)];
  await page.mouse.down();
  // The first move only starts the drag.
  await page.mouse.move(from.x + 22, from.y + 32);
  await page.mouse.move(from.x + 22, to.y + 28, { steps: 10 });
  await page.mouse.up();
}
