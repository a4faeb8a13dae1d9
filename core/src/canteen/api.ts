import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { day, id, line } from '../validation/fields';
import { courseKeys } from './menu';

const dish = z.object({
  name: z.string(),
  course: z.enum(courseKeys).nullable(),
  allergens: z.array(z.string()),
});
export type Dish = z.infer<typeof dish>;

export const menu = z.object({
  id,
  day,
  /** Null for the menu of every school that has none of its own that day. */
  school: z.string().nullable(),
  dishes: z.array(dish),
  note: z.string().nullable(),
});
export type Menu = z.infer<typeof menu>;

const canteenView = z.object({
  /** Those with menus of their own from today. */
  schools: z.array(z.string()),
  /** Which of them the menus are for. */
  school: z.string().nullable(),
  /** Whether any menu from today is for every school. */
  hasCommonMenus: z.boolean(),
  menus: z.array(menu),
});
export type CanteenView = z.infer<typeof canteenView>;

export const getCanteen = endpoint({
  method: 'get',
  path: '/canteen',
  summary: "A school's next menus, today's first",
  access: 'public',
  feature: 'canteen',
  query: z.object({ school: line(0, 200).optional() }),
  response: canteenView,
});
