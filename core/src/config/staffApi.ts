import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done, page, pageQuery } from '../api/shapes';
import { instant } from '../validation/fields';
import { config } from './api';
import { draft } from './changes';
import { town, townChanges } from './town';

export const MOST_LINK_TILES = 20;
export const OPENS_DAYS = 30;

const base = { access: 'staff', feature: null } as const;
const revision = draft.pick({ revision: true });

export const updateTown = endpoint({
  ...base,
  method: 'patch',
  path: '/staff/town',
  summary: "Change any of the town's details",
  body: townChanges,
  response: town,
});

export const listTimeZones = endpoint({
  ...base,
  method: 'get',
  path: '/staff/town/time-zones',
  summary: 'The time zones to choose from, which a phone cannot list by itself',
  response: page(z.string()),
});

export const listFeatures = endpoint({
  ...base,
  method: 'get',
  path: '/staff/features',
  summary: 'The whole catalogue and the link tiles, as the town has set them',
  response: revision.extend({
    featuresRevision: z.number().int(),
    town,
    items: config.shape.features,
    nextCursor: z.null(),
  }),
});

export const publishFeatures = endpoint({
  ...base,
  method: 'patch',
  path: '/staff/features',
  summary: 'Apply changes as one revision. Answers 409 when they could overwrite one later than `revision`.',
  body: draft,
  response: revision,
});

export const getDraft = endpoint({
  ...base,
  method: 'get',
  path: '/staff/features/draft',
  summary: "The caller's unpublished changes",
  response: z.object({ draft: draft.nullable() }),
});

export const saveDraft = endpoint({
  ...base,
  method: 'put',
  path: '/staff/features/draft',
  summary: "Keep the caller's unpublished changes, until they publish these same ones",
  body: draft,
  response: done,
});

const insight = z.object({
  key: z.string(),
  /** Null when the feature needs no content. */
  contentCount: z.number().nullable(),
  missing: z.array(z.string()),
  openWork: z.array(z.string()),
  opens: z.number(),
});
export type Insight = z.infer<typeof insight>;

export const listInsights = endpoint({
  ...base,
  method: 'get',
  path: '/staff/features/insights',
  summary: `Whether each feature is ready, what work is open in it, and its opens in ${OPENS_DAYS} days`,
  response: page(insight),
});

const differences = z.array(z.object({ key: z.string(), subject: z.string(), details: z.array(z.string()) }));

const historyEntry = revision.extend({
  /** Null for the first revision, and once the author's account is deleted. */
  author: z.string().nullable(),
  publishedAt: instant,
  restoredFrom: z.number().nullable(),
  changed: differences,
  /** What restoring it now would change. */
  restoring: differences,
});
export type HistoryEntry = z.infer<typeof historyEntry>;

export const listRevisions = endpoint({
  ...base,
  method: 'get',
  path: '/staff/features/revisions',
  summary: 'Who changed what and when, the latest first',
  query: pageQuery,
  response: page(historyEntry),
});

export const restoreRevision = endpoint({
  ...base,
  method: 'post',
  path: '/staff/features/revisions',
  summary: 'Publish an earlier revision again. Answers 409 when `revision` is not the latest.',
  body: revision.extend({ restore: z.int32().min(0) }),
  response: revision,
});

export const getWorkload = endpoint({
  ...base,
  method: 'get',
  path: '/staff/workload',
  summary: 'How many items wait for staff, by feature',
  response: z.object({ waiting: z.record(z.string(), z.number()) }),
});
