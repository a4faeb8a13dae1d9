import { z } from 'zod';
import { staffResource } from '../api/resource';
import { fileUrl } from '../files/api';
import { id, instant, line, optional, text } from '../validation/fields';
import { newsItem } from './api';

const newsInput = z.object({
  title: line(1, 200),
  body: text(1, 20_000),
  imageUrl: optional(fileUrl),
  /** By default, now. Residents see nothing before then. */
  publishedAt: optional(instant),
});
export type NewsInput = z.infer<typeof newsInput>;

/** `authorId` is null once that account is removed. */
const staffNewsItem = newsItem.extend({ authorId: id.nullable() });
export type StaffNewsItem = z.infer<typeof staffNewsItem>;

export const staffNews = staffResource({
  path: '/staff/news',
  feature: 'news',
  plural: 'news items',
  input: newsInput,
  item: staffNewsItem,
});
