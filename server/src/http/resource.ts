import type { Endpoint, ResponseOf } from '@belfry/core/api/endpoint';
import { found, notFound } from '@belfry/core/api/refusal';
import { DONE } from '@belfry/core/api/shapes';
import { route, type Answer, type Call, type Route } from './route';

type Resource = Record<'list' | 'find' | 'create' | 'update' | 'remove', Endpoint>;
type Query<E extends Endpoint> = (call: Call<E>) => Promise<ResponseOf<E> | undefined>;

interface Queries<R extends Resource> {
  list: Query<R['list']>;
  find: Query<R['find']>;
  create: Query<R['create']>;
  update: Query<R['update']>;
  /** Gives the number of rows deleted. */
  remove(call: Call<R['remove']>): Promise<number>;
}

/** The routes of a `staffResource`. A query that finds nothing answers 404. */
export function resourceRoutes<R extends Resource>(resource: R, queries: Queries<R>): Route[] {
  const orNotFound = <E extends Endpoint>(endpoint: E, query: Query<E>): Route =>
    route(endpoint, async (call) => found(await query(call)) as Answer<E>);
  return [
    orNotFound<R['list']>(resource.list, queries.list),
    orNotFound<R['find']>(resource.find, queries.find),
    orNotFound<R['create']>(resource.create, queries.create),
    orNotFound<R['update']>(resource.update, queries.update),
    route<R['remove']>(resource.remove, async (call) => {
      if ((await queries.remove(call)) === 0) throw notFound();
      return DONE as Answer<R['remove']>;
    }),
  ];
}
