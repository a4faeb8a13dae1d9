import { expect } from '@playwright/test';

// Controls by role and name. Screens below the open one are hidden, so these never find theirs.

const byWholeName = (role) => (page, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
const byPartOfName = (role) => (page, name) => page.getByRole(role, { name });

export const button = byWholeName('button');
export const checkbox = byWholeName('checkbox');
export const group = byWholeName('group');
export const radio = byWholeName('radio');
export const toggle = byWholeName('switch');

export const heading = byPartOfName('heading');
export const tab = byPartOfName('tab');
export const textbox = byPartOfName('textbox');

/** The topmost sheet. */
export const dialog = (page) => page.getByRole('dialog').last();

/** Text on the open screen. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Saves an editor's form, and waits for the item's row in its list. */
export async function save(page, row) {
  await button(page, 'Save').click();
  await expect(button(page, row)).toBeVisible();
}
