import { staffMenus } from '@belfry/core/canteen/staffApi';
import { weekdayOf } from '@belfry/core/time/days';
import type { Demo } from './demo';

const COURSES = ['starter', 'main', 'side', 'dessert'] as const;

/** Each dish is followed by its allergens. */
const MEALS = [
  ['Grated carrots:mustard', 'Roast chicken', 'Potato gratin:milk', 'Apple compote'],
  ['Leek soup:celery', 'Hake with lemon:fish', 'Camargue rice', 'Plain yoghurt:milk'],
  ['Beetroot salad', 'Lentil and squash curry', 'Semolina:gluten', 'Chocolate cake:gluten:milk:eggs'],
  ['Cucumber with mint:milk', 'Beef stew:celery', 'Green beans', 'Clementines'],
  ['Tabbouleh:gluten', 'Cheese omelette:milk:eggs', 'Green salad:mustard', 'Pear'],
];

export async function fillCanteen(demo: Demo): Promise<void> {
  const add = (offset: number, school: string | null, meal: number): Promise<unknown> => {
    const dishes = (MEALS[meal % MEALS.length] ?? []).map((dish, index) => {
      const [name = '', ...allergens] = dish.split(':');
      return { name, allergens, course: COURSES[index] };
    });
    return demo.staff.call(staffMenus.create, { body: { day: demo.day(offset), school, dishes } });
  };
  for (let offset = 0; offset < 14; offset += 1) {
    if (weekdayOf(demo.day(offset)) > 5) continue;
    await add(offset, null, offset);
    if (offset % 2 === 1) await add(offset, 'Les Tilleuls', offset + 2);
  }
}
