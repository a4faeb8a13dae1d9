import { allergenNames, courseKeys, courseNames, type Course } from '@belfry/core/canteen/menu';
import { dishInput, menuHeading, type MenuInput } from '@belfry/core/canteen/staffApi';
import type { Language } from '@belfry/core/i18n/language';
import { keyword } from '../imports/cells/text';
import { column, required, usualColumns, type Column } from '../imports/table/columns';
import type { Row } from '../imports/table/row';

const courseColumn = (course: Course, names: string): Column =>
  column(courseNames[course].en, courseNames[course].fr, names);

/** A file has a row for each dish, or a row for each day with a column for each course. menuPlatNom and the like are France's open-data standard. */
export const columns = {
  day: required(column('Date', 'Date', 'date, menu date, date*, jour, day')),
  school: column(
    'School',
    'École',
    'école, menu restaurant nom, établissement, nom école, restaurant, cantine, site, secteur',
  ),
  course: column('Course', 'Type de plat', 'menu plat type, composante, catégorie, type'),
  name: required(
    column(
      'Dish',
      'Plat',
      'plat, menu plat nom, nom plat, libellé plat, plat principal, main course, main, menu, libellé, repas, plat*',
    ),
  ),
  allergens: column('Allergens', 'Allergènes', '*allerg*'),
  note: column('Note', 'Remarque', `${usualColumns.description.names}`),
  rank: column('Order', 'Rang', 'ordre, rank, position'),
  meal: column('Meal', 'Type de repas', 'menu repas type'),
  starter: courseColumn('starter', 'entrée*, hors d’œuvre'),
  side: courseColumn('side', 'accompagnement*, garniture*, légume*, side dish'),
  dairy: courseColumn('dairy', 'produit* laitier, fromage*, laitage*, cheese'),
  dessert: courseColumn('dessert', 'dessert*, pudding'),
  snack: courseColumn('snack', 'goûter*'),
};

export type MenuRow = MenuInput & { rank: number | null };

const singular = (word: string): string => keyword(word).replace(/s$/, '');

const allergenKeys = new Map(
  [...allergenNames].flatMap(([key, { en, fr }]) => [en, fr].map((name) => [singular(name), key] as const)),
);
const NO_ALLERGEN = /^(aucun|none|neant)/;

/** "Plat protidique" is a main course, and "Pain" has none. */
const courseWords: Record<Course, RegExp> = {
  starter: /^(entree|hors|starter)/,
  main: /^(plat|main)/,
  side: /^(accomp|garniture|legume|side)/,
  dairy: /lait|^(fromage|dairy|cheese)/,
  dessert: /^(dessert|fruit|pudding)/,
  snack: /^(gouter|collation|snack)/,
};

const courseIn = (text: string): Course | undefined =>
  courseKeys.find((course) => courseWords[course].test(keyword(text)));

export function readMenuRow(row: Row<keyof typeof columns>, language: Language): MenuRow | null {
  const byCourse = courseKeys.some((course) => course !== 'main' && row.has(course));
  const name = row.isBlank('name') ? '' : row.text('name');
  const allergens = row.list('allergens').filter((allergen) => !NO_ALLERGEN.test(keyword(allergen)));
  const dishes = byCourse
    ? courseKeys.map((course) => ({ course, name: course === 'main' ? name : row.text(course) }))
    : [
        {
          name,
          course: courseIn(row.text('meal')) === 'snack' ? 'snack' : courseIn(row.text('course')),
          allergens: [
            ...new Set(allergens.map((allergen) => allergenKeys.get(singular(allergen)) ?? allergen)),
          ],
        },
      ];
  const served = dishes.filter((dish) => dish.name);
  if (served.length === 0) return null;

  // A day's row does not say which dish holds which allergen.
  const lead = { en: 'Allergens: ', fr: 'Allergènes : ' }[language];
  const notes = [row.text('note'), byCourse && allergens.length > 0 && lead + allergens.join(', ')];
  return {
    rank: row.integer('rank'),
    ...row.valid(menuHeading, {
      day: row.day('day'),
      school: row.text('school'),
      note: notes.filter(Boolean).join(' · '),
    }),
    dishes: served.map((dish) => row.valid(dishInput, dish)),
  };
}
