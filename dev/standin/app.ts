import { API_PREFIX } from '@belfry/core/api/endpoint';
import { requireAccess, requireFeature } from '@belfry/core/api/guards';
import { notFound } from '@belfry/core/api/refusal';
import type { User } from '@belfry/core/auth/api';
import { deviceIdOf } from '@belfry/server/http/caller';
import { languageOf, refuse, toRefusal } from '@belfry/server/http/errors';
import { readInput, sizeLimitOf } from '@belfry/server/http/input';
import { patternOf } from '@belfry/server/http/route';
import type { PaymentProcessor } from '@belfry/server/payments/processor';
import { Hono, type Context } from 'hono';
import type { SendMail } from './codes';
import type { Content } from './content';
import { familyRoutes } from './family';
import { messageRoutes } from './messages';
import { pollRoutes } from './polls';
import { publishedRoutes } from './published';
import { reportRoutes } from './reports';
import type { Call, Route } from './route';
import { createSignIn } from './signIn';

interface Dependencies {
  content: Content;
  sendMail: SendMail;
  payments: PaymentProcessor;
}

async function answer(
  { endpoint, handler }: Route,
  http: Context,
  user: User | null,
  { town, features }: Content,
): Promise<Response> {
  const [now, role] = [new Date(), user?.role ?? null];
  const deviceId = deviceIdOf(http.req.header('x-device-id'));
  requireAccess(endpoint.access, role, deviceId !== null);
  requireFeature(endpoint, http.req.param('feature'), features, { now, role });
  const caller = { user, deviceId, language: languageOf(http) ?? town.language, request: http.req.raw };
  const input = await readInput(endpoint, http.req);
  const result: unknown = await handler({ ...input, ...caller, now, town, features } as Call);
  return endpoint.response === 'download' ? (result as Response) : http.json(endpoint.response.parse(result));
}

/**
 * Sign-in and the resident routes of a new town's nine tiles, in memory.
 * It has no staff routes, rate limits or replay of an Idempotency-Key.
 */
export function createStandIn({ content, sendMail, payments }: Dependencies): Hono {
  const signIn = createSignIn(content, sendMail);
  const app = new Hono();
  for (const route of [
    ...signIn.routes,
    ...publishedRoutes(content),
    ...reportRoutes(content),
    ...messageRoutes(content, sendMail),
    ...pollRoutes(content),
    ...familyRoutes(content, payments),
  ]) {
    const { method } = route.endpoint;
    app.on(method, patternOf(route.endpoint), sizeLimitOf(route.endpoint), (http) =>
      answer(route, http, signIn.userOf(http.req.raw), content),
    );
  }
  app.use(`${API_PREFIX}/staff/*`, (http, next) => {
    requireAccess('staff', signIn.userOf(http.req.raw)?.role ?? null, false);
    return next();
  });
  app.notFound((http) => refuse(http, notFound()));
  app.onError((error, http) => {
    const refusal = toRefusal(error);
    if (refusal !== error) console.error(error);
    return refuse(http, refusal);
  });
  return app;
}
