import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, pageQuery } from '../api/shapes';
import { id, idParams, instant } from '../validation/fields';

export const newsItem = z.object({
  id,
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: instant,
});
export type NewsItem = z.infer<typeof newsItem>;

const news = { method: 'get', access: 'public', feature: 'news' } as const;

export const listNews = endpoint({
  ...news,
  path: '/news',
  summary: 'The news, the latest first',
  query: pageQuery,
  response: page(newsItem),
});

export const getNewsItem = endpoint({
  ...news,
  path: '/news/{id}',
  summary: 'A news item',
  params: idParams,
  response: newsItem,
});
