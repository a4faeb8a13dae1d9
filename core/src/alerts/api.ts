import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, pageQuery } from '../api/shapes';
import { topic } from '../notifications/api';
import { millis } from '../time/days';
import { id, idParams, instant } from '../validation/fields';

export const alert = z.object({
  id,
  topic,
  title: z.string(),
  body: z.string(),
  /** The app's screen that tells more. */
  link: z.string(),
  sentAt: instant,
  endsAt: instant,
  withdrawn: z.boolean(),
});
export type Alert = z.infer<typeof alert>;

export function alertStatus({ withdrawn, endsAt }: Alert, now: Date): 'current' | 'ended' | 'withdrawn' {
  if (withdrawn) return 'withdrawn';
  return now.getTime() < millis(endsAt) ? 'current' : 'ended';
}

const forAll = { method: 'get', access: 'public', feature: null } as const;

export const listCurrentAlerts = endpoint({
  ...forAll,
  path: '/alerts',
  summary: 'The alerts that have not ended or been withdrawn, the latest first',
  query: pageQuery,
  response: page(alert),
});

export const getAlert = endpoint({
  ...forAll,
  path: '/alerts/{id}',
  summary: 'An alert',
  params: idParams,
  response: alert,
});
