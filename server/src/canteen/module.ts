import { getCanteen } from '@belfry/core/canteen/api';
import { staffMenus } from '@belfry/core/canteen/staffApi';
import { todayIn } from '@belfry/core/time/days';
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
    route(getCanteen, (call) => selectCanteen(call.db, todayIn(call), call.query.school), {
      cachedFrom: ['canteen_menus'],
    }),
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
  async readiness(context) {
    const { all, upcoming } = await countMenus(context.db, todayIn(context));
    return { canteen: { contentCount: all, missing: all > 0 && upcoming === 0 ? [nothingAhead] : [] } };
  },
};
