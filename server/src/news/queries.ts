import type { Page, PageQuery, SearchQuery } from '@belfry/core/api/shapes';
import type { NewsItem } from '@belfry/core/news/api';
import type { NewsInput, StaffNewsItem } from '@belfry/core/news/staffApi';
import { cursor } from '../db/cursor';
import type { Db } from '../db/database';
import { selectPage } from '../db/pages';

const COLUMNS = 'id, title, body, file_url(image_id) as image_url, published_at, author_id';
const PUBLISHED = `select ${COLUMNS} from news_items where published_at <= $1`;
const latestFirst = { orderBy: ['published_at', 'id'], descending: true };

export const selectPublished = (db: Db, now: Date, query: PageQuery): Promise<Page<NewsItem>> =>
  selectPage(db, { sql: PUBLISHED, values: [now], ...latestFirst }, query);

export const findPublished = (db: Db, now: Date, id: string): Promise<NewsItem | undefined> =>
  db.first(`${PUBLISHED} and id = $2`, [now, id]);

export const searchNews = (db: Db, query: SearchQuery): Promise<Page<StaffNewsItem>> =>
  selectPage(
    db,
    {
      sql: `select ${COLUMNS} from news_items where contains_search(title, $1)`,
      values: [query.q],
      ...latestFirst,
    },
    query,
  );

export const allNews = (db: Db): AsyncIterable<StaffNewsItem> =>
  cursor(db, `select ${COLUMNS} from news_items order by published_at, id`);

export const findNewsItem = (db: Db, id: string): Promise<StaffNewsItem | undefined> =>
  db.first(`select ${COLUMNS} from news_items where id = $1`, [id]);

export const insertNewsItem = (
  db: Db,
  item: NewsInput,
  authorId: string,
  now: Date,
): Promise<StaffNewsItem> =>
  db.one(
    `insert into news_items (title, body, image_id, published_at, author_id)
     values ($1, $2, file_id($3), $4, $5) returning ${COLUMNS}`,
    [item.title, item.body, item.imageUrl, item.publishedAt ?? now, authorId],
  );

export const updateNewsItem = (db: Db, id: string, item: NewsInput): Promise<StaffNewsItem | undefined> =>
  db.first(
    `update news_items set title = $2, body = $3, image_id = file_id($4), published_at = coalesce($5, published_at)
     where id = $1 returning ${COLUMNS}`,
    [id, item.title, item.body, item.imageUrl, item.publishedAt],
  );

export const deleteNewsItem = (db: Db, id: string): Promise<number> =>
  db.run(`delete from news_items where id = $1`, [id]);
