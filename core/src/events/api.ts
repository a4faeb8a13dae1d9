import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { page, wholeListQuery } from '../api/shapes';
import { id, idParams, instant } from '../validation/fields';

export const townEvent = z.object({
  id,
  title: z.string(),
  description: z.string(),
  place: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  startsAt: instant,
  endsAt: instant,
  category: z.string(),
});
export type TownEvent = z.infer<typeof townEvent>;

const outline = townEvent.pick({ id: true, title: true, place: true, startsAt: true });
/** What a reminder needs to know of an event. */
export type EventOutline = z.infer<typeof outline>;

/** As many ids as fit in an address. */
export const MOST_LOOKED_UP = 100;

const events = { method: 'get', access: 'public', feature: 'events' } as const;

export const listEvents = endpoint({
  ...events,
  path: '/events',
  summary: "The events of one of the town's months (YYYY-MM); without one, those that have not ended",
  query: wholeListQuery.extend({
    month: z
      .string()
      .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/)
      .optional(),
  }),
  response: page(townEvent),
});

export const lookUpEvents = endpoint({
  ...events,
  path: '/events/outlines',
  summary: 'Those of these events (ids separated by commas) that still exist and have not started',
  query: z.object({
    ids: z
      .string()
      .transform((ids) => ids.split(','))
      .pipe(z.array(id).max(MOST_LOOKED_UP)),
  }),
  response: page(outline),
});

export const getEvent = endpoint({
  ...events,
  path: '/events/{id}',
  summary: 'An event',
  params: idParams,
  response: townEvent,
});
