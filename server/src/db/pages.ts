import { invalidField } from '@belfry/core/api/refusal';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import { z } from 'zod';
import type { Db } from './database';

export interface Listing {
  /** A select with no order or limit of its own. */
  sql: string;
  values?: readonly unknown[];
  /** Columns of that select, never null, that together are unique. Give them an index. */
  orderBy: readonly string[];
  descending?: boolean;
}

export const NEWEST_FIRST = { orderBy: ['created_at', 'id'], descending: true };

function readCursor(cursor: string, length: number): string[] {
  try {
    return z
      .array(z.string())
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', {
      en: 'This cursor does not belong to this list.',
      fr: 'Ce curseur ne correspond pas à cette liste.',
    });
  }
}

/** One page of a list, found by key and not by offset, so that its cost does not grow with the table. */
export async function selectPage<Item>(
  db: Db,
  listing: Listing,
  { cursor, limit }: PageQuery,
): Promise<Page<Item>> {
  const { sql, values = [], orderBy, descending = false } = listing;
  const start = cursor ? readCursor(cursor, orderBy.length) : [];
  const placeholders = start.map((_, index) => `$${values.length + index + 2}`);
  const rows = await db.rows<Item & { pageCursor: string[] }>(
    `select *, array[${orderBy.map((column) => `${column}::text`).join()}] as page_cursor
     from (${sql}) as listed
     ${cursor ? `where (${orderBy.join()}) ${descending ? '<' : '>'} (${placeholders.join()})` : ''}
     order by ${orderBy.map((column) => `${column} ${descending ? 'desc' : 'asc'}`).join()}
     limit $${values.length + 1}`,
    [...values, limit + 1, ...start],
  );
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(last.pageCursor)).toString('base64url') : null,
  };
}
