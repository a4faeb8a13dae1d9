import { z } from 'zod';
import { staffResource } from '../api/resource';
import { day, line, optional, says } from '../validation/fields';
import { menu } from './api';
import { courseKeys, inServingOrder } from './menu';

export const MOST_DISHES = 30;

export const dishInput = z.object({
  /** A dish left blank is dropped. */
  name: line(0, 200),
  course: optional(z.enum(courseKeys)),
  allergens: z.array(line(1, 200)).max(30).default([]),
});

export const menuHeading = z.object({ day, school: optional(line(1, 200)), note: optional(line(1, 1000)) });

export const menuInput = menuHeading.extend({
  dishes: z
    .array(dishInput)
    .max(MOST_DISHES)
    .refine(
      (dishes) => dishes.some(({ name }) => name),
      says({ en: 'Give at least one dish.', fr: 'Indiquez au moins un plat.' }, 0, 'name'),
    )
    .transform((dishes) => inServingOrder(dishes.filter(({ name }) => name))),
});
export type MenuInput = z.infer<typeof menuInput>;

export const staffMenus = staffResource({
  path: '/staff/canteen',
  feature: 'canteen',
  plural: 'menus',
  input: menuInput,
  item: menu,
});
