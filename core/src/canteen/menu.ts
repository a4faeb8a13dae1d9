import type { Language, Localized } from '../i18n/language';

/** In the order that they are served. */
export const courseKeys = ['starter', 'main', 'side', 'dairy', 'dessert', 'snack'] as const;
export type Course = (typeof courseKeys)[number];

export const courseNames: Record<Course, Localized> = {
  starter: { en: 'Starter', fr: 'Entrée' },
  main: { en: 'Main course', fr: 'Plat principal' },
  side: { en: 'Side', fr: 'Accompagnement' },
  dairy: { en: 'Dairy', fr: 'Laitage' },
  dessert: { en: 'Dessert', fr: 'Dessert' },
  snack: { en: 'Snack', fr: 'Goûter' },
};

/** The fourteen that European canteens must declare. */
export const allergenNames = new Map<string, Localized>([
  ['gluten', { en: 'Gluten', fr: 'Gluten' }],
  ['milk', { en: 'Milk', fr: 'Lait' }],
  ['eggs', { en: 'Eggs', fr: 'Œufs' }],
  ['fish', { en: 'Fish', fr: 'Poisson' }],
  ['crustaceans', { en: 'Crustaceans', fr: 'Crustacés' }],
  ['molluscs', { en: 'Molluscs', fr: 'Mollusques' }],
  ['peanuts', { en: 'Peanuts', fr: 'Arachides' }],
  ['nuts', { en: 'Nuts', fr: 'Fruits à coque' }],
  ['soya', { en: 'Soya', fr: 'Soja' }],
  ['celery', { en: 'Celery', fr: 'Céleri' }],
  ['mustard', { en: 'Mustard', fr: 'Moutarde' }],
  ['sesame', { en: 'Sesame', fr: 'Sésame' }],
  ['sulphites', { en: 'Sulphites', fr: 'Sulfites' }],
  ['lupin', { en: 'Lupin', fr: 'Lupin' }],
]);

/** One that a caterer's file words otherwise is shown as written, and never dropped. */
export const allergenName = (allergen: string, language: Language): string =>
  allergenNames.get(allergen)?.[language] ?? allergen;

/** By course. Dishes with no course come last, and ties stay as they are. */
export function inServingOrder<Dish extends { course: Course | null }>(dishes: readonly Dish[]): Dish[] {
  const placeOf = ({ course }: Dish): number => (course ? courseKeys.indexOf(course) : courseKeys.length);
  return [...dishes].sort((a, b) => placeOf(a) - placeOf(b));
}
