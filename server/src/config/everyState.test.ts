import { randomUUID } from 'node:crypto';
import { featureKeys } from '@belfry/core/catalogue/catalogue';
import { countOpen, getConfig } from '@belfry/core/config/api';
import { listFeatures, publishFeatures } from '@belfry/core/config/staffApi';
import { test } from '@belfry/dev/testing/vitest';
import { expect } from 'vitest';
import { routes } from '../app';

const STATES = ['off', 'preview', 'on', 'paused'];
const REFUSALS = { off: '404 feature_off', paused: '423 feature_paused' };

const serves = (endpoint, key) =>
  endpoint.feature === key ||
  (endpoint.feature === '{feature}' && endpoint.params.shape.feature.safeParse(key).success);
const endpointsOf = (key) =>
  routes.map((route) => route.endpoint).filter((endpoint) => serves(endpoint, key));
const mayCall = (role, { access }) =>
  access === 'staff' ? role === 'staff' : access !== 'user' || role !== 'guest';
const isExempt = ({ access, ownItems }) => access === 'staff' || access === 'secret' || ownItems;

/** Past the feature's guard, the made-up ids and the missing body get refusals of their own. */
async function featureRefusalOf(client, endpoint, feature) {
  const names = [...endpoint.path.matchAll(/\{(\w+)\}/g)].map(([, name]) => [name, randomUUID()]);
  const { status, body } = await client.attempt(endpoint, {
    params: { ...Object.fromEntries(names), feature },
  });
  return status >= 500 || body.error?.code.startsWith('feature_')
    ? `${status} ${body.error.code}`
    : undefined;
}

test('every feature has a route of its own that obeys its state', () => {
  const obeys = (endpoint) => endpoint !== countOpen && !isExempt(endpoint);
  expect(featureKeys.filter((key) => !endpointsOf(key).some(obeys))).toEqual([]);
});

test("every engine's route serves some feature, and no public route is exempt as one's own items", () => {
  const endpoints = routes.map((route) => route.endpoint).filter(({ feature }) => feature !== null);
  expect(endpoints.filter((endpoint) => !featureKeys.some((key) => serves(endpoint, key)))).toEqual([]);
  expect(endpoints.filter(({ access, ownItems }) => access === 'public' && ownItems)).toEqual([]);
});

test('every route of every feature obeys every state, for guests, parents and staff', async ({ town }) => {
  const clients = { guest: town.guest(), parent: await town.signedIn('parent'), staff: town.staff };
  for (const round of STATES.keys()) {
    // Neighbours are in different states, so that a route that obeys the wrong feature shows.
    const changes = featureKeys.map((key, index) => ({
      key,
      state: STATES[(index + round) % STATES.length],
    }));
    const { revision } = await town.staff.call(listFeatures);
    await town.staff.call(publishFeatures, { body: { revision, changes } });

    for (const [role, client] of Object.entries(clients)) {
      const { features } = await client.call(getConfig);
      for (const { key, state } of changes) {
        const seen = state === 'preview' && role !== 'staff' ? 'off' : state;
        const entry = features.find((feature) => feature.key === key);
        expect(entry).toMatchObject({ key, state: seen, enabled: state === 'on' || state === 'paused' });

        const callable = endpointsOf(key).filter((endpoint) => mayCall(role, endpoint));
        const refusals = await Promise.all(
          callable.map((endpoint) => featureRefusalOf(client, endpoint, key)),
        );
        callable.forEach((endpoint, index) =>
          expect(refusals[index], `${endpoint.method} ${endpoint.path}, ${key} ${state}, ${role}`).toBe(
            isExempt(endpoint) ? undefined : REFUSALS[seen],
          ),
        );
      }
    }
  }
});
