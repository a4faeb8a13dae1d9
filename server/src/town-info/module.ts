import { found } from '@belfry/core/api/refusal';
import { DONE } from '@belfry/core/api/shapes';
import { getInfoPage, listInfoPages } from '@belfry/core/town-info/api';
import { orderInfoPages, staffInfoPages } from '@belfry/core/town-info/staffApi';
import { tableReadiness } from '../config/readiness';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { infoPagesExporter } from './exporter';
import {
  deleteInfoPage,
  findInfoPage,
  insertInfoPage,
  saveOrder,
  selectInfoPages,
  updateInfoPage,
} from './queries';

const cached = { cachedFrom: ['info_pages'] };

export const townInfoModule: ServerModule = {
  routes: [
    route(listInfoPages, ({ db, query }) => selectInfoPages(db, query), cached),
    route(getInfoPage, async ({ db, params }) => found(await findInfoPage(db, params.id)), cached),
    ...resourceRoutes(staffInfoPages, {
      list: ({ db, query }) => selectInfoPages(db, query),
      find: ({ db, params }) => findInfoPage(db, params.id),
      create: ({ db, body }) => insertInfoPage(db, body),
      update: ({ db, params, body }) => updateInfoPage(db, params.id, body),
      remove: ({ db, params }) => deleteInfoPage(db, params.id),
    }),
    route(orderInfoPages, ({ db, body }) => saveOrder(db, body.ids).then(() => DONE)),
  ],
  exporters: [infoPagesExporter],
  readiness: async ({ db }) => ({ 'town-info': await tableReadiness(db, 'info_pages') }),
};
