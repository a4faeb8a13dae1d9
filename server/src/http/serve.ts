import type { Endpoint } from '@belfry/core/api/endpoint';
import { requireAccess, requireFeature } from '@belfry/core/api/guards';
import { MINUTE } from '@belfry/core/time/days';
import type { Handler, Context as HonoContext } from 'hono';
import { findSessionUser } from '../auth/sessions';
import { configurationAtHand, inTransaction, openContext, type Runtime } from '../context';
import { prepareSharedAnswer, privateAnswer, sendSharedAnswer, type SharedAnswer } from './answers';
import { appVersionOf, bearerTokenOf, deviceIdOf, networkOf } from './caller';
import { languageOf, refuse, toRefusal } from './errors';
import { findResult, lostToTwin, requestHashOf, saveResult } from './idempotency';
import { readInput } from './input';
import { uncount, type Counted, type Limit, type Limiter } from './limits';
import type { Call, Route } from './route';

/** For residents' writes that name no limit of their own. */
const writesPerNetwork: Limit = { name: 'writes', most: 1200, per: MINUTE };

type Caller = Omit<Call<Endpoint>, 'params' | 'query' | 'body' | 'file'>;

async function identify(runtime: Runtime, http: HonoContext): Promise<Caller> {
  const context = await openContext(runtime);
  const token = bearerTokenOf(http.req.header('authorization'));
  return Object.assign(context, {
    user: token ? await findSessionUser(context, token) : null,
    deviceId: deviceIdOf(http.req.header('x-device-id')),
    language: languageOf(http) ?? context.town.language,
    appVersion: appVersionOf(http),
    network: () => networkOf(http, runtime.settings.TRUSTED_PROXY_HOPS),
    request: http.req.raw,
  });
}

/** Parsing the result drops whatever the endpoint does not declare, so no stray column can leak. */
async function resultOf({ endpoint, handler }: Route, call: Call<Endpoint>): Promise<unknown> {
  const result: unknown = await handler(call);
  return endpoint.response === 'download' ? result : endpoint.response.parse(result);
}

const sharedKeyOf = (http: HonoContext, revision: number): string =>
  `${revision} ${languageOf(http)} ${http.req.url}`;

const secondOf = (now: Date): number => Math.floor(now.getTime() / 1000);

/** A guest who asks what another was answered within the same second gets that answer, with no waiting. */
function answerAtOnce(
  { endpoint, cachedFrom }: Route,
  runtime: Runtime,
  http: HonoContext,
): Response | undefined {
  if (!cachedFrom || endpoint.access !== 'public' || http.req.header('authorization')) return undefined;
  const configuration = configurationAtHand(runtime);
  if (!configuration) return undefined;
  const guest = { now: runtime.clock(), role: null, appVersion: appVersionOf(http) };
  const key = sharedKeyOf(http, configuration.revision);
  const shared = runtime.db.cache.ready<SharedAnswer>(key, cachedFrom, secondOf(guest.now));
  if (!shared) return undefined;
  requireFeature(endpoint, http.req.param('feature'), configuration.features, guest);
  return sendSharedAnswer(shared, http.req);
}

async function perform(
  route: Route,
  caller: Caller,
  http: HonoContext,
  limiter: Limiter,
  requestHash?: string,
): Promise<Response> {
  const { endpoint, cachedFrom } = route;
  const { features, now, user, appVersion } = caller;
  requireFeature(endpoint, http.req.param('feature'), features, {
    now,
    role: user?.role ?? null,
    appVersion,
  });
  const readCall = async (): Promise<Call<Endpoint>> =>
    Object.assign(caller, await readInput(endpoint, http.req), { requestHash }) as Call<Endpoint>;

  // Staff also get what is in preview, which must reach neither the shared cache nor their browser's.
  if (cachedFrom && caller.user?.role !== 'staff') {
    const key = sharedKeyOf(http, caller.revision);
    const prepare = async (): Promise<SharedAnswer> =>
      prepareSharedAnswer(await resultOf(route, await readCall()));
    return sendSharedAnswer(await caller.cache.get(key, cachedFrom, prepare, secondOf(caller.now)), http.req);
  }

  const call = await readCall();
  const writes = endpoint.method !== 'get';
  const usualLimits = writes && endpoint.access !== 'staff' ? [writesPerNetwork] : [];
  const limits = route.limits?.(call) ?? usualLimits.map((limit): Counted => [limit, call.network()]);
  await limiter(limits);

  const run = async (within: Call<Endpoint>): Promise<unknown> => {
    const result = await resultOf(route, within);
    if (requestHash && !route.savesOwnResult) await saveResult(within, endpoint, result);
    return result;
  };
  const result = await (writes && route.transaction !== false ? inTransaction(call, run) : run(call)).catch(
    async (error: unknown) => {
      // Of two tries that overlap, the one that is rolled back uses up no allowance.
      if (lostToTwin(error) && (route.transaction !== false || route.savesOwnResult))
        await uncount(call, limits);
      throw error;
    },
  );
  return endpoint.response === 'download' ? (result as Response) : privateAnswer(result);
}

async function answer(
  route: Route,
  runtime: Runtime,
  http: HonoContext,
  limiter: Limiter,
): Promise<Response> {
  const { access } = route.endpoint;
  const caller = await identify(runtime, http);
  requireAccess(access, caller.user?.role ?? null, caller.deviceId !== null);

  // A public route's result is never kept: that of signing in holds a session token.
  // What a device sends stays the device's, even when someone signs in between two tries.
  const requestHash =
    access === 'public'
      ? undefined
      : requestHashOf(http.req, caller.deviceId, access === 'device' ? undefined : caller.user?.id);
  if (!requestHash) return perform(route, caller, http, limiter);

  const earlier = await findResult(caller.db, requestHash);
  if (earlier) return privateAnswer(earlier.result);
  try {
    return await perform(route, caller, http, limiter, requestHash);
  } catch (error) {
    const twin = await findResult(caller.db, requestHash);
    if (!twin) throw error;
    return privateAnswer(twin.result);
  }
}

/** Takes a request through its route's guards: access, replay, feature, validation and limits, in that order. */
export function serveRoute(route: Route, runtime: Runtime, limiter: Limiter): Handler {
  // The pattern is logged and never the URL, which can hold a token or a search.
  const name = `${route.endpoint.method.toUpperCase()} ${route.endpoint.path}`;
  const level = route.endpoint.method === 'get' ? 'debug' : 'info';
  const answerInFull = async (http: HonoContext): Promise<Response> => {
    const startedAt = performance.now();
    const response = await answer(route, runtime, http, limiter).catch((err: unknown) => {
      const refusal = toRefusal(err);
      if (refusal !== err)
        runtime.log[refusal.status >= 500 ? 'error' : 'warn']({ err, route: name }, 'request failed');
      return refuse(http, refusal);
    });
    runtime.log[level](
      { route: name, status: response.status, ms: Math.round(performance.now() - startedAt) },
      'request',
    );
    return response;
  };
  return (http) => answerAtOnce(route, runtime, http) ?? answerInFull(http);
}
