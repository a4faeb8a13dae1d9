import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

const BUILT_FILES = /^\/(_expo|assets)\//;

/** Serves an exported web app: its files, and its one page at every other path. */
export function createWebApp(root: string): Hono {
  return new Hono()
    .use(
      secureHeaders({
        contentSecurityPolicy: {
          defaultSrc: ["'self'"],
          // React Native for Web writes its style sheets at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'blob:', 'data:'],
          connectSrc: ["'self'", 'blob:', 'data:', 'https://notify.bugsnag.com'],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      }),
    )
    .use(async (http, next) => {
      await next();
      // A built file's name holds the hash of its content.
      const immutable = http.res.ok && BUILT_FILES.test(http.req.path);
      http.header('Cache-Control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', async (http, next) => (BUILT_FILES.test(http.req.path) ? http.notFound() : next()))
    .get('*', serveStatic({ root, path: 'index.html' }));
}
