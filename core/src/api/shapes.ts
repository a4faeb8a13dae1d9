import { z } from 'zod';
import { line } from '../validation/fields';

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBody>;

/** The answer of a route that has nothing to tell. */
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const LARGEST_PAGE = 1000;

const cursor = z.string().max(1000).optional();
const limit = z.coerce.number().int().min(1).max(LARGEST_PAGE);

export const pageQuery = z.object({ cursor, limit: limit.default(30) });
export type PageQuery = z.infer<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ q: line(0, 200).optional() });
export type SearchQuery = z.infer<typeof searchQuery>;

/** For lists of small items, which most towns can give in one page. */
export const wholeListQuery = z.object({ cursor, limit: limit.default(200) });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const onlyPage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const page = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
