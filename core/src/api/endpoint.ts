import type { z } from 'zod';
import type { FeatureKey } from '../catalogue/catalogue';

export const API_PREFIX = '/api/v1';

/**
 * Who may call a route:
 * - `public`: anyone;
 * - `device`: anyone who sends X-Device-Id;
 * - `user`: a signed-in parent or staff member;
 * - `staff`: staff only;
 * - `secret`: whoever holds the secret that the handler checks (a mailed link's token, a webhook's signature).
 */
export type Access = 'public' | 'device' | 'user' | 'staff' | 'secret';

/** One API route, declared once. The server validates and documents from it; the app calls through it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below API_PREFIX, with parameters in braces: /officials/{id}/messages. */
  path: string;
  summary: string;
  access: Access;
  /** Its feature. `{feature}` means the one that the path names, as on an engine; null, the base app. */
  feature: FeatureKey | '{feature}' | null;
  /** Reads, cancels or erases the caller's own items, and so works in every state of its feature. */
  ownItems?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart, with one `file` of at most this size. */
  upload?: { maxBytes: number };
  /** The shape of the JSON answer, or `download` for a file. */
  response: z.ZodType | 'download';
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

/** Whether a route answers even when its feature is off or paused. */
export const worksInEveryState = (route: Endpoint): boolean =>
  route.feature === null || route.access === 'staff' || route.access === 'secret' || route.ownItems === true;

type Part = 'params' | 'query' | 'body';

/** A part of a request as the caller writes it. */
export type InputOf<E extends Endpoint, P extends Part> =
  E extends Record<P, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

type Given<E extends Endpoint, P extends Part> =
  undefined extends InputOf<E, P>
    ? unknown
    : Record<string, never> extends InputOf<E, P>
      ? Partial<Record<P, InputOf<E, P>>>
      : Record<P, InputOf<E, P>>;

/** What a client gives to call an endpoint: the parts that it declares, and no others. */
export type RequestParts<E extends Endpoint, File> = Given<E, 'params'> &
  Given<E, 'query'> &
  Given<E, 'body'> &
  (E extends { upload: object } ? { file: File } : unknown) & { idempotencyKey?: string };

/** The same for any endpoint, as the code that sends them all takes it. */
export interface LooseParts<File> {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: File;
  idempotencyKey?: string;
}

/** A part of a request once validated. */
export type Validated<E extends Endpoint, P extends Part> =
  E extends Record<P, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

export type ResponseOf<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : never;

export const pathOf = (route: Endpoint, params: Readonly<Record<string, unknown>> = {}): string =>
  route.path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(params[name])));
