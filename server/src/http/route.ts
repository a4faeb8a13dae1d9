import { API_PREFIX, type Endpoint, type ResponseOf, type Validated } from '@belfry/core/api/endpoint';
import type { User } from '@belfry/core/auth/api';
import type { Language } from '@belfry/core/i18n/language';
import type { Context } from '../context';
import type { Counted } from './limits';

/** A file that stays on disk until its request is answered. */
export interface Upload {
  name: string;
  path: string;
  size: number;
}

/** A request that has passed its route's guards, typed from its endpoint. */
export interface Call<E extends Endpoint> extends Context {
  params: Validated<E, 'params'>;
  query: Validated<E, 'query'>;
  body: Validated<E, 'body'>;
  file: E extends { upload: object } ? Upload : undefined;
  user: E['access'] extends 'user' | 'staff' ? User : User | null;
  /** Derived from X-Device-Id by a one-way hash: the secret itself is never stored. */
  deviceId: E['access'] extends 'device' ? string : string | null;
  language: Language;
  appVersion: string | null;
  /** The caller's IPv4 address or IPv6 /64, for rate limits only. */
  network: () => string;
  /** For a route without a `body` that reads the request as it came, such as a signed webhook. */
  request: Request;
  /** Stands for its Idempotency-Key, if it has one. */
  requestHash?: string;
}

export type Answer<E extends Endpoint> = E['response'] extends 'download' ? Response : ResponseOf<E>;

export interface RouteOptions<E extends Endpoint> {
  /** Each limit with whom it counts, the narrowest first, so that one flooder does not use up a shared allowance. */
  limits?(call: Call<E>): readonly Counted[];
  /**
   * For a read that is the same for every caller with that language: the tables that it comes from.
   * The answer is kept, with an ETag, until one of them changes or the clock reaches the next second.
   */
  cachedFrom?: readonly string[];
  /** A write runs in one transaction, unless this is false. */
  transaction?: false;
  /** For a write in one statement that also keeps its result under `call.requestHash`, and so needs no transaction. */
  savesOwnResult?: true;
}

export interface Route<E extends Endpoint = Endpoint> extends RouteOptions<E> {
  endpoint: E;
  handler(call: Call<E>): Promise<Answer<E>> | Answer<E>;
}

export const route = <E extends Endpoint>(
  endpoint: E,
  handler: Route<E>['handler'],
  options: RouteOptions<E> = {},
): Route => ({ endpoint, handler, ...options }) as unknown as Route;

/** An endpoint's address as Hono matches it. */
export const patternOf = ({ path }: Endpoint): string => API_PREFIX + path.replace(/\{(\w+)\}/g, ':$1');
