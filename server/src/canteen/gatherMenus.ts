import type { Dish } from '@belfry/core/canteen/api';
import { inServingOrder } from '@belfry/core/canteen/menu';
import { MOST_DISHES } from '@belfry/core/canteen/staffApi';
import { fold } from '@belfry/core/text/search';
import { indexesByKey } from '../imports/keyIndex';
import type { Lined } from '../imports/readEach';
import type { Session } from '../imports/session';
import type { List, Spool } from '../imports/spool';
import { inTurns } from '../imports/turns';
import type { MenuRow } from './readRow';

type Listed = Lined<MenuRow>;

/** A dish that is listed twice, as for two age groups, is served once and keeps every allergen. */
async function distinctDishes(rows: Spool<Listed>, indexes: readonly number[]): Promise<Dish[]> {
  const dishes = new Map<string, Dish>();
  for await (const index of inTurns(indexes)) {
    for (const dish of rows.at(index).dishes) {
      const key = `${dish.course} ${fold(dish.name)}`;
      const first = dishes.get(key) ?? dish;
      first.allergens = [...new Set([...first.allergens, ...dish.allergens])];
      dishes.set(key, first);
    }
    if (dishes.size > MOST_DISHES) break;
  }
  return [...dishes.values()];
}

async function menuOf(rows: Spool<Listed>, menu: Listed, indexes: readonly number[]): Promise<Listed> {
  const ranks = new Map<number, number>();
  for await (const index of inTurns(indexes)) {
    const { rank, note } = rows.at(index);
    if (rank !== null) ranks.set(index, rank);
    menu.note ||= note;
  }
  const byRank = (one: number, other: number): number => Number(ranks.get(one)) - Number(ranks.get(other));
  const ranked = ranks.size === indexes.length ? indexes.toSorted(byRank) : indexes;
  menu.dishes = inServingOrder(await distinctDishes(rows, ranked));
  return menu;
}

/** One menu for each day and school, wherever its rows stand in the file. */
export async function gatherMenus(rows: Spool<Listed>, session: Session): Promise<List<Listed>> {
  const menus = session.newSpool<Listed>();
  const alike = await indexesByKey(rows, ({ day, school }) => day + (school ?? ''));
  for await (const indexes of inTurns(alike.values())) {
    const menu = await menuOf(rows, rows.at(indexes[0]), indexes);
    if (menu.dishes.length <= MOST_DISHES) menus.push(menu);
    else {
      session.leaveOut(menu.line, {
        en: `This day has more than ${MOST_DISHES} dishes. If the file covers several schools, choose the column that names them.`,
        fr: `Ce jour compte plus de ${MOST_DISHES} plats. Si le fichier couvre plusieurs écoles, choisissez la colonne qui les nomme.`,
      });
    }
  }
  return menus;
}
