import { getCanteen } from '@belfry/core/canteen/api';
import { staffMenus } from '@belfry/core/canteen/staffApi';
import { dayOf } from '@belfry/core/time/days';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import {
  countMenus,
  deleteMenu,
  findMenu,
  insertMenu,
  selectCanteen,
  selectMenus,
  updateMenu,
} from './queries';
import { menusExporter, menusImporter } from './transfer';

const nothingAhead = { en: 'All its menus are in the past', fr: 'Tous ses menus sont passés' };

export const canteenModule: ServerModule = {
  routes: [
    route(
      getCanteen,
      ({ db, now, town, query }) => selectCanteen(db, dayOf(now, town.timeZone), query.school),
      {
        cachedFrom: ['canteen_menus'],
      },
    ),
    ...resourceRoutes(staffMenus, {
      list: ({ db, query }) => selectMenus(db, query),
      find: ({ db, params }) => findMenu(db, params.id),
      create: ({ db, body }) => insertMenu(db, body),
      update: ({ db, params, body }) => updateMenu(db, params.id, body),
      remove: ({ db, params }) => deleteMenu(db, params.id),
    }),
  ],
  importers: [menusImporter],
  exporters: [menusExporter],
  async readiness({ db, now, town }) {
    const { all, upcoming } = await countMenus(db, dayOf(now, town.timeZone));
    return { canteen: { contentCount: all, missing: all > 0 && upcoming === 0 ? [nothingAhead] : [] } };
  },
};
