import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { contentPolicy } from './contentPolicy';

const BUILT_FILES = /^\/(_expo|assets)\//;
/** Their names hold the hash of their content. The icon font's does not, since the build trims it. */
const IMMUTABLE_FILES = /^\/_expo\//;

/** Serves an exported web app: its files, and its one page at every other path. */
export function createWebApp(root: string, hasMap = false): Hono {
  return new Hono()
    .use(
      secureHeaders({
        contentSecurityPolicy: contentPolicy(hasMap),
        // A Maps key is restricted by origin. Paths, which can hold a mailed link's token, are never sent.
        referrerPolicy: 'strict-origin',
        strictTransportSecurity: 'max-age=15552000',
      }),
    )
    .use(async (http, next) => {
      await next();
      const immutable = http.res.ok && IMMUTABLE_FILES.test(http.req.path);
      http.header('Cache-Control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', async (http, next) => (BUILT_FILES.test(http.req.path) ? http.notFound() : next()))
    .get('*', serveStatic({ root, path: 'index.html' }));
}
