import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { createApp, routes } from './app';

const endpoints = routes.map((route) => route.endpoint);
const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;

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

    expect((await guest.attempt(endpoint)).status, nameOf(endpoint)).toBe(401);
    expect((await parent.attempt(endpoint)).status, nameOf(endpoint)).toBe(403);
  }
});
