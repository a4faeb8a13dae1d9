import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { button, shown } from './support/controls';
import { chooseFile, download } from './support/files';
import { expect, test } from './support/fixtures';

const FILE = `Annuaire de la mairie;;
;;
Qui;Poste;Ligne directe
Accueil;201;01 99 00 10 00
Police municipale;202;à venir
État civil;203;01 99 00 10 20`;

test('a clerk corrects the columns, previews, imports and exports', async ({ town, open }) => {
  await town.setFeature('numbers', 'on');
  const page = await open('/staff/numbers', { as: 'staff' });
  await chooseFile(page, 'Import', { name: 'annuaire.csv', mimeType: 'text/csv', buffer: Buffer.from(FILE) });

  async function choose(field, column) {
    await button(page, new RegExp(`^${field}: `)).click();
    await page.getByRole('radio', { name: column }).click();
  }
  await choose('Name', 'Qui');
  await choose('Phone', 'Poste');
  await expect(shown(page, 'Accueil · 201')).toBeVisible();

  await button(page, 'Change the columns').click();
  await choose('Phone', 'Ligne directe');
  await expect(shown(page, 'Line 5 Phone: “à venir” is not a phone number.')).toBeVisible();
  expect((await new AxeBuilder({ page }).include('[role=dialog]').analyze()).violations).toEqual([]);
  expect(await town.db.run('select from useful_numbers')).toBe(0);

  await button(page, 'Import 2 items').click();
  await button(page, 'Done').click();
  await expect(button(page, /État civil 01 99 00 10 20/)).toBeVisible();

  const exported = await download(page, 'Export');
  expect(await readFile(await exported.path(), 'utf8')).toContain('Accueil,01 99 00 10 00,,,no');
});
