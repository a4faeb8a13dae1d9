import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done, page, pageQuery } from '../api/shapes';
import { id, instant, line, localized } from '../validation/fields';

export const topics = ['weather', 'roadworks', 'events'] as const;
export type Topic = (typeof topics)[number];
export const topic = z.enum(topics);

const platform = z.enum(['ios', 'android']);
export type PushPlatform = z.infer<typeof platform>;

/** The app creates this notification channel, and pushes name it. */
export const ANDROID_CHANNEL = 'town';

/** What a phone shows, whether it came by push or from a local reminder. */
export const note = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** The app's screen that a tap opens. Never another site. */
  link: z.string().regex(/^\/(?![/\\])/),
});
export type Note = z.infer<typeof note>;

const update = z.object({
  id,
  topic: topic.nullable(),
  feature: z.string().nullable(),
  title: localized,
  body: localized,
  link: note.shape.link,
  createdAt: instant,
});
export type Update = z.infer<typeof update>;

const ofDevice = { access: 'device', feature: null } as const;
const subscription = z.object({ topics: z.array(topic).max(topics.length) });

export const listUpdates = endpoint({
  ...ofDevice,
  method: 'get',
  path: '/notifications',
  summary: "This device's notifications, and the alerts but for the muted topics (separated by commas)",
  query: pageQuery.extend({ muted: line(0, 100).default('') }),
  response: page(update),
});

export const registerDevice = endpoint({
  ...ofDevice,
  method: 'put',
  path: '/device/push',
  summary: 'Push to this device, in the language of the request',
  body: subscription.extend({ pushToken: z.string().regex(/^[\w:.-]{1,1000}$/), platform }),
  response: done,
});

export const setDeviceTopics = endpoint({
  ...ofDevice,
  method: 'put',
  path: '/device/push/topics',
  summary: 'Choose the alerts that are pushed to this registered device',
  body: subscription,
  response: done,
});

export const unregisterDevice = endpoint({
  ...ofDevice,
  method: 'delete',
  path: '/device/push',
  summary: 'Stop pushing to this device',
  response: done,
});
