import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page } from '../api/shapes';
import { featureKeys } from '../catalogue/catalogue';
import { instant, text } from '../validation/fields';
import { featureConfig } from './api';
import { featureState } from './featureSetting';
import { town, townChanges } from './town';

const base = { access: 'staff', feature: null } as const;
const revision = z.number().int().min(0);

export const featureChange = z.object({
  key: z.enum(featureKeys),
  state: featureState.optional(),
  startsAt: instant.nullish(),
  endsAt: instant.nullish(),
  pauseReason: text(0, 300).nullish(),
});
export type FeatureChange = z.infer<typeof featureChange>;

export const updateTown = endpoint({
  ...base,
  method: 'patch',
  path: '/staff/town',
  summary: "Change any of the town's details",
  body: townChanges,
  response: town,
});

export const listFeatures = endpoint({
  ...base,
  method: 'get',
  path: '/staff/features',
  summary: 'The whole catalogue, as the town has set it',
  response: page(featureConfig).extend({ revision }),
});

export const publishFeatures = endpoint({
  ...base,
  method: 'patch',
  path: '/staff/features',
  summary: 'Apply changes as one revision. Answers 409 when `revision` is not the latest.',
  body: z.object({ revision, changes: z.array(featureChange).max(200) }),
  response: z.object({ revision }),
});

export const getWorkload = endpoint({
  ...base,
  method: 'get',
  path: '/staff/workload',
  summary: 'How many items wait for staff, by feature',
  response: z.object({ waiting: z.record(z.string(), z.number()) }),
});
