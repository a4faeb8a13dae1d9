import { found } from '@belfry/core/api/refusal';
import { getNewsItem, listNews } from '@belfry/core/news/api';
import { staffNews } from '@belfry/core/news/staffApi';
import { tableReadiness } from '../config/readiness';
import { resourceRoutes } from '../http/resource';
import { route } from '../http/route';
import type { ServerModule } from '../module';
import { newsExporter } from './exporter';
import {
  deleteNewsItem,
  findNewsItem,
  findPublished,
  insertNewsItem,
  searchNews,
  selectPublished,
  updateNewsItem,
} from './queries';

const cached = { cachedFrom: ['news_items'] };

export const newsModule: ServerModule = {
  routes: [
    route(listNews, ({ db, now, query }) => selectPublished(db, now, query), cached),
    route(getNewsItem, async ({ db, now, params }) => found(await findPublished(db, now, params.id)), cached),
    ...resourceRoutes(staffNews, {
      list: ({ db, query }) => searchNews(db, query),
      find: ({ db, params }) => findNewsItem(db, params.id),
      create: ({ db, body, user, now }) => insertNewsItem(db, body, user.id, now),
      update: ({ db, params, body }) => updateNewsItem(db, params.id, body),
      remove: ({ db, params }) => deleteNewsItem(db, params.id),
    }),
  ],
  exporters: [newsExporter],
  readiness: async ({ db }) => ({ news: await tableReadiness(db, 'news_items') }),
};
