import { randomUUID } from 'node:crypto';
import { featureKeys } from '@belfry/core/catalogue/catalogue';
import { listFeatures, publishFeatures } from '@belfry/core/config/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { createApp, routes } from './app';

const endpoints = routes.map((route) => route.endpoint);
const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

/** One request for each feature that the route serves, with made-up values for its other parameters. */
function requestsTo(endpoint) {
  const params = Object.fromEntries(
    [...endpoint.path.matchAll(/\{(\w+)\}/g)].map(([, name]) => [name, randomUUID()]),
  );
  if (endpoint.feature !== '{feature}') return [{ params }];
  const served = featureKeys.filter((key) => endpoint.params.shape.feature.safeParse(key).success);
  expect(served, nameOf(endpoint)).not.toEqual([]);
  return served.map((feature) => ({ params: { ...params, feature } }));
}

test('the server answers no route but those declared, and documents them all', async ({ town }) => {
  const served = createApp(town.runtime).routes.map(
    ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`,
  );
  const { body } = await town.guest().fetch('/api/v1/openapi.json');
  const documented = Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => nameOf({ method, path })),
  );
  expect(documented).toHaveLength(endpoints.length);
  expect(new Set(served)).toEqual(new Set([...documented, 'GET /healthz', 'GET /api/v1/openapi.json']));
});

test('every staff route is under /staff, and refuses guests with 401 and parents with 403', async ({
  town,
}) => {
  const [guest, parent] = [town.guest(), await town.signedIn('parent')];
  for (const endpoint of endpoints) {
    expect(endpoint.access === 'staff', nameOf(endpoint)).toBe(endpoint.path.startsWith('/staff/'));
    if (endpoint.access !== 'staff') continue;
    const [request] = requestsTo(endpoint);
    expect((await guest.attempt(endpoint, request)).status, nameOf(endpoint)).toBe(401);
    expect((await parent.attempt(endpoint, request)).status, nameOf(endpoint)).toBe(403);
  }
});

test("a feature's routes refuse when it is off, but for staff, links, webhooks and one's own items", async ({
  town,
}) => {
  const { revision } = await town.staff.call(listFeatures);
  await town.staff.call(publishFeatures, {
    body: { revision, changes: featureKeys.map((key) => ({ key, state: 'off' })) },
  });
  const parent = await town.signedIn('parent');
  for (const endpoint of endpoints.filter(({ feature }) => feature !== null)) {
    const exempt = endpoint.access === 'staff' || endpoint.access === 'secret' || endpoint.ownItems === true;
    expect(endpoint.ownItems && endpoint.access === 'public', nameOf(endpoint)).toBeFalsy();
    for (const request of requestsTo(endpoint)) {
      const { status, body } = await (endpoint.access === 'staff' ? town.staff : parent).attempt(
        endpoint,
        request,
      );
      expect(status === 404 && body.error.code === 'feature_off', nameOf(endpoint)).toBe(!exempt);
    }
  }
});
