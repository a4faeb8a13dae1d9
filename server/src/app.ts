import { API_PREFIX } from '@belfry/core/api/endpoint';
import { notFound } from '@belfry/core/api/refusal';
import { Hono } from 'hono';
import type { Dependencies, Runtime } from './context';
import { refuse, toRefusal } from './http/errors';
import { sizeLimitOf } from './http/input';
import { createLimiter } from './http/limits';
import { patternOf, type Route } from './http/route';
import { serveRoute } from './http/serve';
import { modules } from './modules';

export const runtimeOf = (dependencies: Dependencies): Runtime => ({ ...dependencies, modules });

const parameterCount = ({ endpoint }: Route): number => endpoint.path.split('{').length;

/** Every route, those with fewer parameters first, so that /messages/figures is not taken for /messages/{id}. */
export const routes: readonly Route[] = modules
  .flatMap((module) => module.routes ?? [])
  .sort((one, other) => parameterCount(one) - parameterCount(other));

/** The API and the health check. */
export function createApp(dependencies: Dependencies): Hono {
  const runtime = runtimeOf(dependencies);
  const limiter = createLimiter(runtime);
  const app = new Hono();

  for (const route of routes) {
    const { method } = route.endpoint;
    const pattern = patternOf(route.endpoint);
    if (method !== 'get') app.on(method, pattern, sizeLimitOf(route.endpoint));
    app.on(method, pattern, serveRoute(route, runtime, limiter));
  }

  let document: object | undefined;
  app.get(`${API_PREFIX}/openapi.json`, async (http) => {
    const { openApiDocument } = await import('./http/openapi');
    return http.json((document ??= openApiDocument(routes.map((route) => route.endpoint))));
  });
  app.get('/healthz', (http) =>
    runtime.db.run('select').then(
      () => http.json({ ok: true }),
      () => http.json({ ok: false }, 503),
    ),
  );
  app.notFound((http) => refuse(http, notFound()));
  app.onError((error, http) => refuse(http, toRefusal(error)));
  return app;
}
