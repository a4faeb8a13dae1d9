import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { MINUTE } from '@belfry/core/time/days';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { runtimeOf } from './app';
import type { Dependencies } from './context';
import { startJobs } from './jobs/runner';
import { OperatorError } from './settings';

const SHUTDOWN_GRACE = 10_000;
/** A reader who stalls would otherwise keep a socket, and an export's room on disk, for ever. */
const LONGEST_STALL = 5 * MINUTE;
const API_PATHS = /^\/(api\/|healthz)/;

export async function listen(port: number, host: string, setting = 'PORT'): Promise<Server> {
  const server = createServer({ keepAliveTimeout: 65_000 }).setTimeout(LONGEST_STALL).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken: stop what is using it, or set ${setting} to a free one.`
        : `Cannot listen on ${host}:${port} (${error.code}): check HOST and ${setting}.`,
    );
  });
  return server;
}

export interface Sites {
  api: Hono;
  /** Everything outside /api and /healthz. */
  web: Hono;
}

/** Answers requests and runs the jobs. The function that it returns finishes what is under way, then closes all. */
export async function runServer(
  server: Server,
  sites: Sites,
  dependencies: Dependencies,
): Promise<() => Promise<void>> {
  const api = getRequestListener(sites.api.fetch);
  const web = getRequestListener(sites.web.fetch);
  server.on(
    'request',
    (request, response) => void (API_PATHS.test(request.url ?? '') ? api : web)(request, response),
  );

  const runtime = runtimeOf(dependencies);
  const stops = [
    await startJobs(runtime),
    ...runtime.modules.flatMap((module) => module.start?.(runtime) ?? []),
  ];

  return async () => {
    const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
    const closeAll = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
    await Promise.all([once(server.close(), 'close'), ...stops.map((stop) => stop())]);
    clearInterval(closeIdle);
    clearTimeout(closeAll);
    dependencies.mailer.close();
    await dependencies.db.close();
  };
}
