import type { Dish } from '@belfry/core/canteen/api';
import { allergenName, courseNames } from '@belfry/core/canteen/menu';
import { fold } from '@belfry/core/text/search';
import { csvExporter } from '../imports/exporter';
import { tableImporter } from '../imports/table/tableImporter';
import { upsertById } from '../imports/upsert';
import { gatherMenus } from './gatherMenus';
import { allMenus, schoolsFrom } from './queries';
import { columns, readMenuRow } from './readRow';
import { speller } from './schools';

/** What staff added to a dish stays when the file is silent about it. */
function completed(dish: Dish, before: readonly Dish[] = []): Dish {
  const known = before.find(({ name }) => fold(name) === fold(dish.name)) ?? dish;
  return {
    ...dish,
    course: dish.course ?? known.course,
    allergens: dish.allergens.length > 0 ? dish.allergens : known.allergens,
  };
}

export const menusImporter = tableImporter({
  feature: 'canteen',
  columns,
  prepare: async (_rows, { db }) => speller(await schoolsFrom(db)),
  read(row, spell, { town }) {
    const menu = readMenuRow(row, town.language);
    return menu && { ...menu, school: spell(menu.school) };
  },
  combine: gatherMenus,
  stored: ({ db }) => allMenus(db),
  identities: [({ day, school }) => [day, school]],
  describe: ({ day, school, dishes }, { formats }) =>
    [formats.day(day), school, dishes.map(({ name }) => name).join(', ')].filter(Boolean).join(' · '),
  save: ({ db }, menus) =>
    upsertById(
      db,
      'canteen_menus',
      ['day', 'school', 'dishes', 'note'],
      menus.map((menu) => ({
        ...menu,
        dishes: menu.dishes.map((dish) => completed(dish, menu.before?.dishes)),
      })),
    ),
});

export const menusExporter = csvExporter({
  feature: 'canteen',
  columns,
  async *items({ db }) {
    for await (const { day, school, note, dishes } of allMenus(db))
      yield* dishes.map((dish) => ({ day, school, note, ...dish }));
  },
  cells: ({ course, allergens }, { language }) => ({
    course: course && courseNames[course][language],
    allergens: allergens.map((allergen) => allergenName(allergen, language)),
  }),
});
