import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, pageQuery } from '../api/shapes';
import { topic } from '../notifications/api';
import { id, idParams, instant, line, optional, text } from '../validation/fields';
import { alert } from './api';

/** With these, a push stays under the 4 KB that Apple and Google carry. */
export const ALERT_TITLE_MAX = 120;
export const ALERT_BODY_MAX = 500;

export const alertInput = z.object({
  topic,
  title: line(1, ALERT_TITLE_MAX),
  body: text(1, ALERT_BODY_MAX),
  /** When it leaves Home: by default, after 24 hours. */
  endsAt: optional(instant),
});

/** `sentBy` is null once that account is removed. */
const sentAlert = alert.extend({ sentBy: id.nullable() });
export type SentAlert = z.infer<typeof sentAlert>;

const forStaff = { access: 'staff', feature: null } as const;

export const listSentAlerts = endpoint({
  ...forStaff,
  method: 'get',
  path: '/staff/alerts',
  summary: 'Every alert sent, the latest first',
  query: pageQuery,
  response: page(sentAlert),
});

export const getAlertReach = endpoint({
  ...forStaff,
  method: 'get',
  path: '/staff/alerts/reach',
  summary: 'How many devices an alert on each topic would be pushed to',
  response: z.object({ pushConfigured: z.boolean(), devices: z.record(topic, z.number()) }),
});

export const createAlert = endpoint({
  ...forStaff,
  method: 'post',
  path: '/staff/alerts',
  summary: 'Show an alert on Home, and push it to the devices subscribed to its topic',
  body: alertInput,
  response: sentAlert,
});

export const withdrawAlert = endpoint({
  ...forStaff,
  method: 'post',
  path: '/staff/alerts/{id}/withdrawal',
  summary: 'Take an alert off Home and Updates, and stop pushing it',
  params: idParams,
  response: sentAlert,
});
