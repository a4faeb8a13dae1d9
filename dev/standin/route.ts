import type { Endpoint } from '@belfry/core/api/endpoint';
import { found } from '@belfry/core/api/refusal';
import type { Page, PageQuery } from '@belfry/core/api/shapes';
import { todayIn } from '@belfry/core/time/days';
import type { Answer, Call as ServerCall } from '@belfry/server/http/route';

/** What the real server gives a handler, without its database and services. */
export type Call<E extends Endpoint = Endpoint> = Pick<
  ServerCall<E>,
  | 'params'
  | 'query'
  | 'body'
  | 'file'
  | 'user'
  | 'deviceId'
  | 'language'
  | 'request'
  | 'now'
  | 'town'
  | 'features'
>;

export interface Route<E extends Endpoint = Endpoint> {
  endpoint: E;
  handler(call: Call<E>): Answer<E> | Promise<Answer<E>>;
}

export const route = <E extends Endpoint>(endpoint: E, handler: Route<E>['handler']): Route =>
  ({ endpoint, handler }) as unknown as Route;

export function pageOf<Item>(items: Item[], { cursor, limit }: PageQuery = { limit: Infinity }): Page<Item> {
  const start = Number(cursor) || 0;
  const end = start + limit;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

export const byId = <Item extends { id: string }>(items: Item[], id: string): Item =>
  found(items.find((item) => item.id === id));

/** One list for each device, so that none can read another's. */
export function listsByDevice<Item>(): (call: { deviceId: string }) => Item[] {
  const lists: Record<string, Item[]> = {};
  return ({ deviceId }) => (lists[deviceId] ??= []);
}

/** Gives R-2027-0001, then R-2027-0002… */
export function references(letter: string): (call: Pick<Call, 'now' | 'town'>) => string {
  let count = 0;
  return (call) => [letter, todayIn(call).slice(0, 4), String(++count).padStart(4, '0')].join('-');
}
