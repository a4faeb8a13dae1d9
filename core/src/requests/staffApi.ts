import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { staffResource } from '../api/resource';
import { done, page, searchQuery } from '../api/shapes';
import { instant, line, optional, says, text } from '../validation/fields';
import { featureParams, headcount, itemParams, offer, townRequest } from './api';

const offerInput = z.object({
  name: line(1, 120),
  description: text(0, 2000).default(''),
  place: line(0, 200).default(''),
  hours: line(0, 200).default(''),
  price: line(0, 200).default(''),
  instructions: text(0, 2000).default(''),
  capacity: optional(headcount),
});
export type OfferInput = z.infer<typeof offerInput>;

export const staffOffers = staffResource({
  path: '/staff/requests/{feature}/offers',
  feature: '{feature}',
  scope: featureParams.shape,
  plural: 'services or halls',
  input: offerInput,
  item: offer,
});

/** The sender's details are null once they have been erased. */
const staffRequest = townRequest.extend({
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** The reference of an accepted hire that stands in this one's way. */
  clashesWith: z.string().nullable(),
});
export type StaffRequest = z.infer<typeof staffRequest>;

export const requestFilters = ['toAnswer', 'upcoming', 'all'] as const;
const requestsQuery = searchQuery.extend({ filter: z.enum(requestFilters).default('all') });
export type RequestsQuery = z.infer<typeof requestsQuery>;

const staff = { access: 'staff', feature: '{feature}' } as const;

export const listRequests = endpoint({
  ...staff,
  method: 'get',
  path: '/staff/requests/{feature}',
  summary: "List or search residents' requests",
  params: featureParams,
  query: requestsQuery,
  response: page(staffRequest),
});

export const getRequest = endpoint({
  ...staff,
  method: 'get',
  path: '/staff/requests/{feature}/{id}',
  summary: 'A request, with who sent it',
  params: itemParams,
  response: staffRequest,
});

const decision = z
  .object({
    status: townRequest.shape.status.exclude(['pending']),
    /** The time of an appointment. By default, the resident's first choice. */
    startsAt: optional(instant),
    answer: text(0, 2000).default(''),
  })
  .refine(
    ({ status, answer }) => status === 'accepted' || answer !== '',
    says({ en: 'Tell the resident why.', fr: 'Indiquez la raison à l’habitant.' }, 'answer'),
  );
export type Decision = z.infer<typeof decision>;

export const decideRequest = endpoint({
  ...staff,
  method: 'post',
  path: '/staff/requests/{feature}/{id}/decision',
  summary: 'Accept, decline or cancel a request. The resident is told in the app and by mail.',
  params: itemParams,
  body: decision,
  response: done,
});
