import { z } from 'zod';
import { id } from '../validation/fields';
import type { Endpoint } from './endpoint';
import { done, page, searchQuery } from './shapes';

type Staff<Parts> = Pick<Endpoint, 'method' | 'path' | 'summary' | 'feature'> & { access: 'staff' } & Parts;
type ItemParams<Scope extends z.ZodRawShape> = z.ZodObject<Scope & { id: typeof id }>;

/** The five routes through which staff keep one kind of content. */
export interface StaffResource<
  Input extends z.ZodType = z.ZodType,
  Item extends z.ZodType = z.ZodType,
  Scope extends z.ZodRawShape = z.ZodRawShape,
> {
  list: Staff<{
    params: z.ZodObject<Scope>;
    query: typeof searchQuery;
    response: ReturnType<typeof page<Item>>;
  }>;
  find: Staff<{ params: ItemParams<Scope>; response: Item }>;
  create: Staff<{ params: z.ZodObject<Scope>; body: Input; response: Item }>;
  update: Staff<{ params: ItemParams<Scope>; body: Input; response: Item }>;
  remove: Staff<{ params: ItemParams<Scope>; response: typeof done }>;
}

interface Declaration<Input, Item, Scope> extends Pick<Endpoint, 'path' | 'feature'> {
  /** For the API's documentation: "news items". */
  plural: string;
  input: Input;
  item: Item;
  /** The path's own parameters, such as an engine's `{feature}`. */
  scope?: Scope;
}

export function staffResource<
  Input extends z.ZodType,
  Item extends z.ZodType,
  Scope extends z.ZodRawShape = Record<never, never>,
>(declaration: Declaration<Input, Item, Scope>): StaffResource<Input, Item, Scope> {
  const { path, feature, plural, input, item, scope = {} as Scope } = declaration;
  const all = { access: 'staff', feature, path, params: z.object(scope) as z.ZodObject<Scope> } as const;
  const one = { ...all, path: `${path}/{id}`, params: z.object({ ...scope, id }) as ItemParams<Scope> };
  return {
    list: {
      ...all,
      method: 'get',
      summary: `List or search the ${plural}`,
      query: searchQuery,
      response: page(item),
    },
    find: { ...one, method: 'get', summary: `Read one of the ${plural}`, response: item },
    create: { ...all, method: 'post', summary: `Add to the ${plural}`, body: input, response: item },
    update: { ...one, method: 'put', summary: `Rewrite one of the ${plural}`, body: input, response: item },
    remove: { ...one, method: 'delete', summary: `Delete one of the ${plural}`, response: done },
  };
}
