import { getCanteen } from '@belfry/core/canteen/api';
import { staffMenus } from '@belfry/core/canteen/staffApi';
import { exportList, importFile } from '@belfry/core/imports/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';

const params = { featureKey: 'canteen' };
const send = (town, csv, query = {}) =>
  town.staff.call(importFile, { params, query, file: new File([csv], 'menus.csv') });
const menusIn = async (town) => (await town.staff.call(staffMenus.list)).items;
const dishesOf = (menus) => menus.map(({ dishes }) => dishes.map(({ name }) => name).join());

test("a school gets its own menu or else the common one, from the town's today on", async ({ town }) => {
  await town.setTime('2031-03-03T23:30:00Z');
  await town.setFeature('canteen', 'on');
  await send(
    town,
    'Date;École;Plat\n2031-03-03;;Past\n2031-03-04;;Stew\n2031-03-05;;Pie\n2031-03-05;Jean-Moulin;Fish',
  );
  const seenBy = async (school) =>
    dishesOf((await town.guest().call(getCanteen, { query: { school } })).menus);
  expect(await seenBy('École Jean Moulin')).toEqual(['Stew', 'Fish']);
  expect(await seenBy('Jean Jaurès')).toEqual(['Stew', 'Pie']);

  const second = await town.staff.attempt(staffMenus.create, {
    body: { day: '2031-03-05', school: 'JEAN MOULIN', dishes: [{ name: 'Rice' }] },
  });
  expect(second.body.error.fields.day).toContain('already has a menu');
});

test('rows of dishes make menus by rank, and the allergens that staff add outlast another import', async ({
  town,
}) => {
  const csv = 'Date,Rang,Plat\n01/09/2031,6,Flan\n01/09/2031,1,Melon\n01/09/2031,5, -\n15/09/2031,2,Stew';
  expect(await send(town, csv)).toMatchObject({ created: 2, problems: [] });
  const [, first] = await menusIn(town);
  expect([first.day, ...dishesOf([first])]).toEqual(['2031-09-01', 'Melon,Flan']);

  first.dishes[1].allergens = ['eggs'];
  await town.staff.call(staffMenus.update, { params: first, body: first });
  expect(await send(town, csv)).toMatchObject({ created: 0, updated: 2 });
  expect((await menusIn(town))[1]).toEqual(first);
});

test('dates that could be either way round are read day first, with a warning and a choice', async ({
  town,
}) => {
  const csv = 'Jour;Entrée;Plat;Dessert;Allergènes\n03/04/2031;Radis;Colin;Poire;poisson';
  const preview = await send(town, csv, { dryRun: true });
  expect(preview.problems).toMatchObject([{ line: 2, message: expect.stringContaining('is 3 April 2031') }]);
  expect(preview.questions[0].choices.map(({ label }) => label)).toEqual(['3 April 2031', '4 March 2031']);

  expect((await send(town, csv, { answers: '{"dates":"month-first"}' })).problems).toEqual([]);
  expect(await menusIn(town)).toMatchObject([
    {
      day: '2031-03-04',
      note: expect.stringContaining('poisson'),
      dishes: [{ course: 'starter' }, { name: 'Colin', course: 'main' }, { course: 'dessert' }],
    },
  ]);
});

test('no allergen is dropped, and an export imports back as it was', async ({ town }) => {
  await send(
    town,
    'menuDate,menuRestaurantNom,menuPlatType,menuPlatNom,menuPlatAllergene\n2031-03-04,Lys,dessert,Flan,"Oeuf;LAIT;kiwi"\n2031-03-04,Lys,entrée,Radis,Aucun',
  );
  const [{ id, ...menu }] = await menusIn(town);
  expect(menu.dishes).toEqual([
    { name: 'Radis', course: 'starter', allergens: [] },
    { name: 'Flan', course: 'dessert', allergens: ['eggs', 'milk', 'kiwi'] },
  ]);

  const csv = await town.staff.call(exportList, { params });
  await town.staff.call(staffMenus.remove, { params: { id } });
  await send(town, csv);
  expect(await menusIn(town)).toMatchObject([menu]);
});
