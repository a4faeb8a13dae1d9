import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { done, page, pageQuery, wholeListQuery } from '../api/shapes';
import { email, id, idParams, instant, line, optional, phone, text } from '../validation/fields';
import { requestsKeys } from './features';

export const featureParams = z.object({ feature: z.enum(requestsKeys) });
export const itemParams = featureParams.extend({ id });

export const headcount = z.number().int().min(1).max(100_000);

export const offer = z.object({
  id,
  name: z.string(),
  description: z.string(),
  place: z.string(),
  hours: z.string(),
  price: z.string(),
  /** What to bring, or the conditions of hire. */
  instructions: z.string(),
  capacity: z.number().nullable(),
});
export type Offer = z.infer<typeof offer>;

const period = z.object({ startsAt: instant, endsAt: instant });
export type Period = z.infer<typeof period>;

export const MOST_OTHER_TIMES = 2;

export const requestInput = z.object({
  /** An appointment's first choice, or the start of a hire. */
  startsAt: instant,
  otherTimes: z.array(optional(instant)).max(MOST_OTHER_TIMES).default([]),
  endsAt: optional(instant),
  attendees: optional(headcount),
  note: text(0, 1000).default(''),
  name: line(2, 80),
  email,
  phone: optional(phone),
});
export type RequestInput = z.infer<typeof requestInput>;

export const townRequest = z.object({
  id,
  ref: z.string(),
  feature: featureParams.shape.feature,
  offer: offer.pick({ id: true, name: true, place: true, instructions: true }),
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled']),
  cancelledBy: z.enum(['resident', 'town']).nullable(),
  /** Once an appointment is accepted, the time that staff fixed. */
  startsAt: instant,
  otherTimes: z.array(instant),
  endsAt: instant.nullable(),
  attendees: z.number().nullable(),
  note: z.string(),
  answer: z.string(),
  createdAt: instant,
});
export type TownRequest = z.infer<typeof townRequest>;

export const listOffers = endpoint({
  method: 'get',
  path: '/requests/{feature}/offers',
  summary: 'The services or halls that residents can ask for',
  access: 'public',
  feature: '{feature}',
  params: featureParams,
  query: wholeListQuery,
  response: page(offer),
});

export const listTakenTimes = endpoint({
  method: 'get',
  path: '/requests/{feature}/offers/{id}/taken',
  summary: 'When a hall is already taken, soonest first, without saying by whom',
  access: 'public',
  feature: '{feature}',
  params: itemParams,
  query: wholeListQuery,
  response: page(period),
});

export const sendRequest = endpoint({
  method: 'post',
  path: '/requests/{feature}/offers/{id}/requests',
  summary: 'Ask for an appointment or a hall. A hall needs `endsAt`.',
  access: 'device',
  feature: '{feature}',
  params: itemParams,
  body: requestInput,
  response: townRequest.pick({ id: true, ref: true }),
});

// One list holds a device's requests to all of the engine's features, so these belong to none of them.
const own = { access: 'device', feature: null, ownItems: true } as const;

export const listMyRequests = endpoint({
  ...own,
  method: 'get',
  path: '/my-requests',
  summary: "This device's requests, latest first",
  query: pageQuery,
  response: page(townRequest),
});

export const getMyRequest = endpoint({
  ...own,
  method: 'get',
  path: '/my-requests/{id}',
  summary: "One of this device's requests",
  params: idParams,
  response: townRequest,
});

export const cancelMyRequest = endpoint({
  ...own,
  method: 'post',
  path: '/my-requests/{id}/cancel',
  summary: 'Cancel a request that is waiting, or accepted and not yet over',
  params: idParams,
  response: done,
});
