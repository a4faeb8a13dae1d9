import type { Dish } from '@belfry/core/canteen/api';
import { allergenName, courseNames, inServingOrder } from '@belfry/core/canteen/menu';
import { MOST_DISHES } from '@belfry/core/canteen/staffApi';
import { fold } from '@belfry/core/text/search';
import { csvExporter } from '../imports/exporter';
import { groupBy, type Lined } from '../imports/identity';
import type { Session } from '../imports/session';
import { tableImporter } from '../imports/table/tableImporter';
import { upsertById } from '../imports/upsert';
import { allMenus, schoolsFrom } from './queries';
import { columns, readMenuRow, type MenuRow } from './readRow';
import { speller } from './schools';

/** A dish that is listed twice, as for two age groups, is served once and keeps every allergen. */
const distinct = (dishes: Dish[]): Dish[] =>
  [...groupBy(dishes, ({ name, course }) => `${course} ${fold(name)}`).values()].map((same) => ({
    ...same[0],
    allergens: [...new Set(same.flatMap(({ allergens }) => allergens))],
  }));

function gatherMenus(rows: Lined<MenuRow>[], session: Session): Lined<MenuRow>[] {
  return [...groupBy(rows, ({ day, school }) => day + (school ?? '')).values()].flatMap((ofMenu) => {
    const [first] = ofMenu;
    const ranked = ofMenu.every(({ rank }) => rank !== null)
      ? ofMenu.toSorted((a, b) => Number(a.rank) - Number(b.rank))
      : ofMenu;
    const dishes = inServingOrder(distinct(ranked.flatMap((row) => row.dishes)));
    if (dishes.length <= MOST_DISHES)
      return { ...first, dishes, note: ofMenu.find(({ note }) => note)?.note ?? null };
    session.leaveOut(first.line, {
      en: `This day has more than ${MOST_DISHES} dishes. If the file covers several schools, choose the column that names them.`,
      fr: `Ce jour compte plus de ${MOST_DISHES} plats. Si le fichier couvre plusieurs écoles, choisissez la colonne qui les nomme.`,
    });
    return [];
  });
}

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
  rows: async ({ db, language }) =>
    (await allMenus(db)).flatMap(({ day, school, note, dishes }) =>
      dishes.map(({ name, course, allergens }) => ({
        day,
        school,
        note,
        name,
        course: course && courseNames[course][language],
        allergens: allergens.map((allergen) => allergenName(allergen, language)),
      })),
    ),
});
